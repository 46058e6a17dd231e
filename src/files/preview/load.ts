import {readTable} from 'analysis/logs/table';
import {decodeText} from 'analysis/logs/text';
import type {Disk} from 'platform/contracts';
import {runInSlices, type JobOptions} from 'tools/steps';
import type {LocalFile} from '../state';
import {gridOf, type Grid} from './grid';
import {jsonLines, textLines} from './lines';

/** Several screens of rows. Each later page doubles what has been read. */
const FIRST_PAGE_BYTES = 16 * 1024;
/** Some 25,000 rows of a log. */
const MAX_PREVIEW_BYTES = 1024 * 1024;
/** Fewer would not fill a screen, and so would never scroll to ask for more. */
const FEWEST_ROWS = 60;

type Content = {grid: Grid} | {lines: string[]};

interface Preview {
  content: Content;
  /** What follows: nothing, a page to load, or more than a preview shows. */
  rest: 'none' | 'nextPage' | 'tooLong';
  page: number;
}

export const hasPreview = ({type}: LocalFile) =>
  type === 'csv' || type === 'json' || type === 'txt';

async function contentOf(
  type: LocalFile['type'],
  bytes: Uint8Array,
  partial: boolean,
  job?: JobOptions,
): Promise<Content> {
  if (type === 'csv') {
    return {grid: gridOf(readTable(bytes, {partial}))};
  }
  const text = decodeText(bytes, {partial});
  return {
    lines:
      type === 'json'
        ? await runInSlices(jsonLines(text), job)
        : textLines(text),
  };
}

/** A file from its start to the end of a page, counted from 0. Rejects if it cannot be read. */
export async function loadPreview(
  disk: Pick<Disk, 'read'>,
  file: Pick<LocalFile, 'path' | 'type' | 'sizeBytes'>,
  page: number,
  job?: JobOptions,
): Promise<Preview> {
  const length = Math.min(FIRST_PAGE_BYTES * 2 ** page, MAX_PREVIEW_BYTES);
  const partial = file.sizeBytes > length;
  const bytes = await disk.read(file.path, 0, length);
  const content = await contentOf(file.type, bytes, partial, job);
  if (!partial || length === MAX_PREVIEW_BYTES) {
    return {content, rest: partial ? 'tooLong' : 'none', page};
  }
  const rows = 'grid' in content ? content.grid.rows : content.lines;
  return rows.length < FEWEST_ROWS
    ? loadPreview(disk, file, page + 1, job)
    : {content, rest: 'nextPage', page};
}
