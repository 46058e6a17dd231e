import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {withoutCutCell} from './cutRow';
import {findTable, type Layout} from './layout';
import {Unreadable} from './limits';
import {wholeLines} from './lines';
import {LogBuilder, type Untimed} from './logBuilder';
import {isNumber} from './numbers';
import {makePlan, type Plan} from './plan';
import {isBlank, splitEvenRows, splitRows, toBlock, type Row} from './rows';
import type {TextChunk} from './text';
import type {Log, LogOptions} from './types';

/** The table must begin within this many characters. */
const HEAD_LENGTH = 96 * 1024;
const CELLS_PER_BLOCK = 2048;
const ROWS_BEFORE_LAST = 60;
const NOTES_KEPT = 100;

const tidy = (cell = '') => cell.replace(/\s+/g, ' ').trim();
const filledWidth = (row: Row) =>
  row.map(cell => cell.trim() !== '').lastIndexOf(true) + 1;

/** The header's width, unless most rows go beyond it. */
function widthOf(
  header: Row | undefined,
  sample: Row[],
  delimiter: string,
): number {
  const widths = sample.map(row => row.length).sort((a, b) => a - b);
  if (!header) {
    return widths[widths.length - 1];
  }
  const overflowing = sample.filter(row =>
    row.slice(header.length).some(cell => /^\d+\s*$/.test(cell)),
  );
  if (
    delimiter === ',' &&
    overflowing.length * 4 > sample.length &&
    !sample.some(row => row.some(cell => /^\s*[+-]?\d+\.\d+\s*$/.test(cell)))
  ) {
    throw new Unreadable('ambiguous', strings.logs.commaSplitsNumbers);
  }
  return Math.max(header.length, widths[(widths.length - 1) >> 1]);
}

/** Sorts out rows without a time. A header may repeat, as after a restart, but not change. */
function classifier(plan: Plan, headerRows: Row[], header?: Row) {
  const [time] = plan.time.columns;
  const spell = (row: Row) =>
    row
      .map(cell => tidy(cell))
      .filter(cell => cell && cell !== '\0')
      .join(', ');
  const repeats = new Set(
    ['', ...headerRows.map(spell)].map(line => line.toLowerCase()),
  );
  return (row: Row): Untimed => {
    const line = spell(row);
    if (repeats.has(line.toLowerCase())) {
      return 'nothing';
    }
    const cell = tidy(row[time]);
    if (
      /^\d/.test(cell) ||
      plan.values.some(({index}) => isNumber(row[index]))
    ) {
      return 'data';
    }
    if (
      cell &&
      cell === tidy(header?.[time]) &&
      !spell(header ?? []).startsWith(line) &&
      !/\d:\d/.test(line)
    ) {
      throw new Unreadable(
        'ambiguous',
        strings.logs.headerChanges(line.slice(0, 80)),
      );
    }
    return 'text';
  };
}

/** Reads rows that are already split, by the layout found among them. */
export function* startTable(rows: Row[], layout: Layout, delimiter?: string) {
  const header = rows[layout.header ?? -1] as Row | undefined;
  const units = rows[layout.unitsRow ?? -1] as Row | undefined;
  const width = widthOf(header, layout.sample, delimiter ?? '');
  const above = rows
    .slice(0, layout.header ?? layout.start)
    .filter(row => !isBlank(row));
  const plan = yield* makePlan({
    headings: Array.from({length: width}, (_, column) => ({
      name: (header?.[column] ?? '').replace(/\s*[\r\n]\s*/g, ' ').trim(),
      unit: tidy(units?.[column]).replace(/^[([]?-*[)\]]?$/, ''),
    })),
    rows: layout.sample,
    notes: above
      .filter(
        (_, line) => line < NOTES_KEPT || line >= above.length - NOTES_KEPT,
      )
      .map(row => tidy(row.slice(0, filledWidth(row)).join(' ').slice(0, 120))),
    delimiter,
  });
  if (!plan) {
    return undefined;
  }
  const headerRows = rows.slice(Math.max(0, layout.start - 20), layout.start);
  const builder = new LogBuilder(plan, classifier(plan, headerRows, header));
  function* addRows(more: Row[], progress: number): Steps<void> {
    // Numbers beyond the last column mean that cells have slipped, as when two rows run together.
    const sound = more.filter(
      row => row.length <= width || !row.slice(width).some(isNumber),
    );
    builder.skipped += more.length - sound.length;
    const size = Math.ceil(CELLS_PER_BLOCK / width);
    for (let from = 0; from < sound.length; from += size) {
      builder.add(toBlock(sound.slice(from, from + size), width));
      yield progress;
    }
  }
  return {builder, width, addRows};
}

/** Reads comma, semicolon, tab or bar separated text. None if it has no table with times. */
export function* readDelimited(
  chunks: Iterable<TextChunk>,
  options: LogOptions,
): Steps<Log | undefined> {
  const pieces = wholeLines(chunks);
  let head = '';
  let next = pieces.next();
  for (; !next.done && head.length < HEAD_LENGTH; next = pieces.next()) {
    head += next.value.text;
    yield 0;
  }
  const found = yield* findTable(head, next.done === true);
  const table =
    found && (yield* startTable(found.rows, found.layout, found.delimiter));
  if (!table) {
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
