import type {Steps} from 'tools/steps';
import {withoutCutCell} from './cutRow';
import {findTable, isWellSampled} from './layout';
import {wholeLines} from './lines';
import {splitEvenRows, splitRows, type Row} from './rows';
import {startTable} from './tableReader';
import type {TextChunk} from './text';
import type {Log, LogOptions} from './types';

/** The table must begin within this many characters. */
const HEAD_LENGTH = 64_000;
const ROWS_BEFORE_LAST = 60;

/** Reads comma, semicolon, tab or bar separated text. None if it has no table with times. */
export function* readDelimited(
  chunks: Iterable<TextChunk>,
  options: LogOptions,
): Steps<Log | undefined> {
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
    return undefined;
  }
  const {delimiter, layout} = found;
  const {builder, width, addRows} = table;
  const mendEnd = (rows: Row[], earlier: Row[]) => {
    const last = rows.pop();
    const before = [...earlier, ...rows]
      .filter(row => row.length > 1)
      .slice(-ROWS_BEFORE_LAST);
    return last ? [...rows, withoutCutCell(last, before)] : rows;
  };
  const isOpen = (text: string) => /[^\r\n]/.test(text.slice(-1));

  const first = found.rows.slice(layout.start);
  yield* addRows(next.done && isOpen(head) ? mendEnd(first, []) : first, 0);
  let {rest} = found;
  let previous = head;
  for (; !next.done; next = pieces.next()) {
    const {progress} = next.value;
    const text = rest + next.value.text;
    const open = isOpen(text);
    const even = open ? undefined : splitEvenRows(text, delimiter, width);
    if (even) {
      rest = '';
      builder.add(even);
    } else {
      const split = splitRows(text, delimiter, open);
      rest = split.rest;
      yield* addRows(
        open
          ? mendEnd(split.rows, splitRows(previous, delimiter, false).rows)
          : split.rows,
        progress,
      );
    }
    previous = text || previous;
    yield progress;
  }
  yield* addRows(splitRows(rest, delimiter, true).rows, 1);
  return yield* builder.finish(options);
}
