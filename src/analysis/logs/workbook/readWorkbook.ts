import {strings} from 'strings';
import {asPart, type Steps} from 'tools/steps';
import {joinTables} from '../joinTables';
import {Unreadable} from '../limits';
import type {Log, LogOptions} from '../types';
import {writerFor, type CellWriter} from './numberFormats';
import {openWorkbook, parsePart, type Workbook} from './parts';
import {parseCells, readSheet, type Lookups} from './sheet';

const SHEET_LIST = 'xl/workbook.xml';
const MAX_SHEETS = 50;
const STYLE_SECTION = /^(?:numFmts|cellXfs|cellStyleXfs|dxfs)$/;

function* listSheets(workbook: Workbook) {
  const paths = new Map<string | undefined, string>();
  yield* parsePart(workbook, 'xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const {Id, Target = ''} = attributes();
      paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
    },
  });
  const names = new Map<string, string>();
  let startsIn1904 = false;
  yield* parsePart(workbook, SHEET_LIST, {
    open(tag, attributes, decode) {
      const {name = '', state = 'visible', date1904, ...rest} = attributes();
      if (tag === 'sheet' && state === 'visible') {
        const id = Object.entries(rest).find(([key]) => key.endsWith(':id'));
        names.set(paths.get(id?.[1]) ?? '', decode(name));
      }
      startsIn1904 ||= date1904 === '1' || date1904 === 'true';
    },
  });
  if (names.size > MAX_SHEETS) {
    throw new Unreadable('tooLarge', strings.logs.tooManySheets(MAX_SHEETS));
  }
  return {sheets: [...names], startsIn1904};
}

function* readLookups(
  workbook: Workbook,
  startsIn1904: boolean,
): Steps<Lookups> {
  const formats = new Map<number, string>();
  const writers: CellWriter[] = [];
  let section = '';
  const styles = parsePart(workbook, 'xl/styles.xml', {
    open(tag, attributes, decode) {
      const {numFmtId = 0, formatCode = ''} = attributes();
      const id = Number(numFmtId);
      section = STYLE_SECTION.test(tag) ? tag : section;
      if (tag === 'numFmt' && section === 'numFmts') {
        formats.set(id, decode(formatCode).slice(0, 255));
      } else if (tag === 'xf' && section === 'cellXfs') {
        writers.push(writerFor(id, formats.get(id), startsIn1904));
      }
    },
  });
  yield* asPart(styles, 0, 0);
  const texts: string[] = [];
  yield* parseCells(workbook, 'xl/sharedStrings.xml', (tag, content) => {
    if (tag === 'si') {
      texts.push(content);
    }
  });
  return {texts, writers};
}

/** Reads every visible sheet of an .xlsx workbook that holds a log. */
export function* readWorkbook(
  bytes: Uint8Array,
  options: LogOptions,
): Steps<Log> {
  const workbook = openWorkbook(bytes);
  if (!workbook.sizes.has(SHEET_LIST)) {
    throw new Unreadable('notALog', strings.logs.archive);
  }
  const {sheets, startsIn1904} = yield* asPart(listSheets(workbook), 0, 0);
  const lookups = yield* asPart(readLookups(workbook, startsIn1904), 0, 0.1);
  const tables = [];
  const share = 0.9 / sheets.length;
  for (const [at, [path, name]] of sheets.entries()) {
    const start = 0.1 + at * share;
    const steps = readSheet(workbook, path, lookups, options);
    tables.push({name, log: yield* asPart(steps, start, start + share)});
  }
  return yield* joinTables(tables);
}
