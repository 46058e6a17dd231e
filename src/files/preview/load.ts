import {readRows, readTable, type Table} from 'analysis/logs/table';
import {decodeText} from 'analysis/logs/text';
import type {Disk} from 'platform/contracts';
import {throwIfCancelled, type JobOptions} from 'tools/steps';
import type {LocalFile} from '../state';
import {gridOf, widened, type Grid} from './grid';
import {jsonLines, textLines} from './lines';
import {
  isFinished,
  readHead,
  readPage,
  type Cursor,
  type Edge,
  type Source,
  type TextType,
} from './pages';

/** Fewer would not fill a screen, and so would never scroll to ask for more. */
const FEWEST_ROWS = 60;

export type TextFile = Pick<LocalFile, 'path' | 'sizeBytes'> & {type: TextType};

/** The part of a file that has been read, from one of its ends. */
export interface Preview {
  source: Source;
  cursor: Cursor;
  /** A line of text is a row of one cell. */
  rows: string[][];
  table?: Table;
  grid?: Grid;
  /** How deep JSON is nested at the cursor. */
  depth: number;
}

export const hasPreview = (file: LocalFile): file is LocalFile & TextFile =>
  file.type === 'csv' || file.type === 'json' || file.type === 'txt';

export const hasMore = ({source, cursor}: Preview) =>
  !isFinished(source, cursor);

function rowsOf({source, table, depth}: Preview, text: string) {
  if (table) {
    return {rows: readRows(text, table.delimiter), depth};
  }
  const read =
    source.type === 'json'
      ? jsonLines(text, depth, source.from)
      : {lines: textLines(text), depth};
  return {rows: read.lines.map(line => [line]), depth: read.depth};
}

/** Reads on until there is another screenful. Rejects if the file cannot be read. */
export async function readMore(
  before: Preview,
  {signal}: JobOptions = {},
): Promise<Preview> {
  const {source, table} = before;
  const forwards = source.from === 'start';
  let preview = before;
  let added: string[][] = [];
  while (hasMore(preview) && added.length < FEWEST_ROWS) {
    throwIfCancelled(signal);
    const {text, cursor} = await readPage(source, preview.cursor);
    const {rows, depth} = rowsOf(preview, text);
    added = forwards ? added.concat(rows) : rows.concat(added);
    preview = {...preview, cursor, depth};
  }
  if (before.cursor.at === 0 || preview.cursor.at === 0) {
    added = added.slice((table?.header ?? -1) + 1);
  }
  return {
    ...preview,
    rows: forwards ? before.rows.concat(added) : added.concat(before.rows),
    grid: before.grid && widened(before.grid, added),
  };
}

/** The first or last rows of a file. Rejects if it cannot be read. */
export async function openPreview(
  disk: Pick<Disk, 'read'>,
  {path, sizeBytes, ...file}: TextFile,
  from: Edge,
  job?: JobOptions,
): Promise<Preview> {
  const head = await readHead(disk, path);
  const partial = head.length < sizeBytes;
  const type =
    file.type === 'json' && !/^\s*[[{]/.test(decodeText(head, {partial}))
      ? 'txt'
      : file.type;
  const table = type === 'csv' ? readTable(head, {partial}) : undefined;
  return readMore(
    {
      source: {disk, path, type, sizeBytes, head, from},
      cursor: {at: from === 'start' ? 0 : sizeBytes, carry: ''},
      rows: [],
      table,
      grid: table && gridOf(table),
      depth: 0,
    },
    job,
  );
}
