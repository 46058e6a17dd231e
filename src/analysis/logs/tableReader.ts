import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {checkSize} from './columns';
import {namesTime, opensTable, quantityOf} from './headings';
import type {Layout} from './layout';
import {Unreadable} from './limits';
import {LogBuilder, type Untimed} from './logBuilder';
import {isNumber} from './numbers';
import {makePlan, type Plan} from './plan';
import {isBlank, MAX_TEXT_LENGTH, textAt, toBlock, type Row} from './rows';
import {findTimeSource} from './timeColumns';

const CELLS_PER_BLOCK = 2048;
const NOTES_KEPT = 100;

const SUMMARY =
  /^(?:total|sum|min|max|av[ge]|mean|count|mkt|std|gesamt|mittel)/i;

const tidy = (cell = '') =>
  cell.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim();

/** A header lacks a cell where the time has no name, or has a comma before its clock. */
function aligned(header: Row | undefined, sample: Row[]): Row | undefined {
  if (
    !header ||
    !sample.every(
      row => row.length === header.length + 1 && textAt(row, header.length),
    )
  ) {
    return header;
  }
  const last = findTimeSource(sample, [])?.columns.at(-1);
  return last === undefined || namesTime(textAt(header, last))
    ? header
    : [...header.slice(0, last), '', ...header.slice(last)];
}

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
    const cell = tidy(row[time]);
    if (/^\d/.test(cell)) {
      return 'data';
    }
    const line = spell(row);
    if (repeats.has(line.toLowerCase())) {
      return 'nothing';
    }
    if (SUMMARY.test(line)) {
      return 'text';
    }
    if (plan.values.some(({index}) => isNumber(row[index]))) {
      return 'data';
    }
    const labels = plan.values
      .map(({index}) => tidy(row[index]))
      .filter(Boolean);
    const isHeader =
      cell === tidy(header?.[time])
        ? cell !== '' && !spell(header ?? []).startsWith(line)
        : opensTable(cell) &&
          labels.some(
            label =>
              quantityOf(label).kind !== 'other' ||
              /duration|^m(?:in|ax)/i.test(label),
          );
    if (isHeader && labels.length > 0 && !/\d:\d/.test(line)) {
      return {header: line.slice(0, 80)};
    }
    return 'text';
  };
}

/** Reads rows that are already split, by the layout found among them. */
export function* startTable(rows: Row[], layout: Layout, delimiter?: string) {
  const header = aligned(rows[layout.header ?? -1], layout.sample);
  const units = rows[layout.unitsRow ?? -1] as Row | undefined;
  const width = widthOf(header, layout.sample, delimiter ?? '');
  checkSize(0, width);
  const above = rows
    .slice(0, layout.header ?? layout.start)
    .filter(row => !isBlank(row));
  const plan = yield* makePlan({
    headings: Array.from({length: width}, (_, column) => ({
      name: textAt(header, column).replace(/\s*[\r\n]\s*/g, ' '),
      unit: tidy(units?.[column]).replace(/^[([]?-*[)\]]?$/, ''),
    })),
    rows: layout.sample,
    notes: above
      .filter(
        (_, line) => line < NOTES_KEPT || line >= above.length - NOTES_KEPT,
      )
      .map(row => tidy(row.join(' ').slice(0, 120))),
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
    const filled = sound.filter(row => row.length > 1 || !isBlank(row));
    builder.passOver(more.length - filled.length, more.length - sound.length);
    const size = Math.ceil(CELLS_PER_BLOCK / width);
    for (let from = 0; from < filled.length; from += size) {
      builder.add(toBlock(filled.slice(from, from + size), width));
      yield progress;
    }
  }
  return {builder, width, addRows};
}
