import type {Steps} from 'tools/steps';
import {withoutCutCell} from './cutRow';
import {explainNoTimes} from './explain';
import {findTable, isWellSampled} from './layout';
import {Unreadable} from './limits';
import {wholeLines} from './lines';
import {splitRows, type Row} from './rows';
import {startTable} from './tableReader';
import type {TextChunk} from './text';
import type {Log, LogOptions} from './types';

/** The table must begin within this many characters. */
const HEAD_LENGTH = 64_000;
const ROWS_BEFORE_LAST = 60;

/** A spreadsheet may save a million empty rows below its table. */
const HAS_CELLS = /[^\s,;|"]/;

const isOpen = (text: string) => /[^\r\n]/.test(text.slice(-1));

/** Text with a quote in it is three times slower to split, and most quotes guard nothing. */
function withoutIdleQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) {
    return text;
  }
  const parts = text.split('"');
  let quoted = '';
  for (let at = 1; at < parts.length; at += 2) {
    quoted += parts[at];
  }
  return quoted.includes(delimiter) || quoted.includes('\n')
    ? text
    : parts.join('');
}

function mendEnd(rows: Row[], earlier: Row[]): Row[] {
  const whole = rows.slice(0, -1);
  const before = [...earlier, ...whole]
    .filter(row => row.length > 1)
    .slice(-ROWS_BEFORE_LAST);
  return [
    ...whole,
    ...rows.slice(-1).map(last => withoutCutCell(last, before)),
  ];
}

/** Reads text whose cells are set apart by commas, semicolons, tabs, bars or spaces. */
export function* readDelimited(
  chunks: Iterable<TextChunk>,
  options: LogOptions,
): Steps<Log> {
  const pieces = wholeLines(chunks);
  let head = '';
  let next = pieces.next();
  let found;
  do {
    for (
      const goal = 2 * head.length;
      !next.done && head.length <= goal;
      next = pieces.next()
    ) {
      head += next.value.text;
    }
    yield 0;
    found = yield* findTable(head, next.done === true);
  } while (
    !next.done &&
    head.length < HEAD_LENGTH &&
    !(found && isWellSampled(found.layout))
  );
  const table =
    found && (yield* startTable(found.rows, found.layout, found.delimiter));
  if (!found || !table) {
    const rows = head.split('\n', 500).map(line => line.split(/[,;\t|]/));
    throw new Unreadable('notALog', explainNoTimes(rows));
  }
  const {delimiter, layout} = found;
  const {addEvenLines, addRows, finish} = table;
  const first = found.rows.slice(layout.start);
  yield* addRows(next.done && isOpen(head) ? mendEnd(first, []) : first, 0);
  let {rest} = found;
  const recent: string[] = [];
  const rowsBefore = () => [
    ...(recent.length < 2 ? first : []),
    ...splitRows(recent.join(''), delimiter, false).rows,
  ];
  for (; !next.done; next = pieces.next()) {
    const {progress} = next.value;
    const text = rest + next.value.text;
    if (rest === '' && !HAS_CELLS.test(text)) {
      yield progress;
      continue;
    }
    const bare = withoutIdleQuotes(text, delimiter);
    rest = '';
    if (!addEvenLines(bare)) {
      const open = isOpen(text);
      const split = splitRows(bare, delimiter, open);
      rest = split.rest;
      yield* addRows(
        open ? mendEnd(split.rows, rowsBefore()) : split.rows,
        progress,
      );
    }
    if (next.value.text && recent.push(next.value.text) > 2) {
      recent.shift();
    }
    yield progress;
  }
  yield* addRows(splitRows(rest, delimiter, true).rows, 1);
  return yield* finish(options);
}
