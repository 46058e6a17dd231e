import {knownUnit} from 'analysis/units';
import type {Steps} from 'tools/steps';
import {batchOf, splitEvenLines} from './batch';
import {Blocks, HEAD_LINES} from './blocks';
import {checkSize} from './columns';
import {explainNoTimes} from './explain';
import {headingsOf} from './header';
import {opensTable, quantityOf, withoutBrackets} from './headings';
import type {Layout} from './layout';
import {Unreadable} from './limits';
import {LogBuilder, type Untimed} from './logBuilder';
import {unitNotes} from './notes';
import {isNumber} from './numbers';
import {makePlan, type Plan} from './plan';
import {isBlank, SPACES, spell, tidy, type Row} from './rows';
import {checkUsualRows, ShortRows} from './shortRows';
import type {Log, LogOptions} from './types';

const CELLS_PER_STEP = 8192;
const NOTES_KEPT = 100;

const SUMMARY =
  /^(?:total|sum|min|max|av[ge]|mean|count|mkt|std|gesamt|mittel)/i;

/** Sorts out rows without a time. A header may repeat, as after a restart, but not change. */
function classifier(plan: Plan, above: string[], header?: Row) {
  const [time] = plan.time.columns;
  const repeats = new Set(['', ...above].map(line => line.toLowerCase()));
  const units = plan.values.map(
    ({subject, unit}) => quantityOf(subject, unit).unit,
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
    const changesUnit =
      unitNotes([line]).some(({unit}) => !units.includes(unit)) ||
      plan.values.slice(0, 24).some(({index, subject}, at) => {
        const stated =
          row[index] && knownUnit(withoutBrackets(tidy(row[index])));
        return stated && quantityOf(subject, stated).unit !== units[at];
      });
    if (changesUnit && !row.some(isNumber)) {
      return {header: line.slice(0, 80)};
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

function haveLength(rows: Row[], cells: number): boolean {
  let row = rows.length - 1;
  while (row >= 0 && rows[row].length === cells) {
    row--;
  }
  return row < 0;
}

export interface TableReader {
  /** Takes whole lines if they have no quotes and the usual cells, and says whether it did. */
  addEvenLines(text: string): boolean;
  addRows(rows: Row[], progress: number): Steps<void>;
  finish(options: LogOptions): Steps<Log>;
}

/** Reads rows that are already split, by the layout found among them. */
export function* startTable(
  rows: Row[],
  layout: Layout,
  delimiter?: string,
  cellsHaveAddresses = false,
): Steps<TableReader | undefined> {
  const {sample, start} = layout;
  const header = rows[layout.header ?? -1] as Row | undefined;
  const lengths = sample.map(row => row.length).sort((a, b) => a - b);
  const usual = lengths[(lengths.length - 1) >> 1];
  const width = Math.max(usual, header?.length ?? lengths[lengths.length - 1]);
  checkSize(0, width);
  const headings = yield* headingsOf(
    {header, units: rows[layout.unitsRow ?? -1], sample, width},
    delimiter,
  );
  const notes = rows
    .slice(0, layout.header ?? start)
    .filter(row => !isBlank(row))
    .filter(
      (_, line, all) => line < NOTES_KEPT || line >= all.length - NOTES_KEPT,
    )
    .map(row => tidy(row.join(' ').slice(0, 120)));
  const plan = yield* makePlan({headings, rows: sample, notes, delimiter});
  if (!plan) {
    return undefined;
  }
  const above = rows
    .slice(Math.max(0, start - 2 * HEAD_LINES), start)
    .map(spell)
    .filter(Boolean);
  const builder = new LogBuilder(
    plan,
    classifier(plan, above, header),
    new Blocks(above, rows.slice(layout.header ?? start, start).map(spell)),
  );
  const lastNumber = sample[lengths.length >> 1]
    .map(isNumber)
    .lastIndexOf(true);
  const mayLoseCells = !cellsHaveAddresses && delimiter !== SPACES;
  if (mayLoseCells) {
    checkUsualRows(plan, sample, Math.min(width, lengths[lengths.length - 1]));
  }
  // Where half of the rows are short, the longer ones are the measure.
  const full = Math.min(width, lengths[lengths.length >> 1]);
  let misaligned = 0;
  let shortRows: ShortRows | undefined;
  // Numbers beyond the last column mean that cells have slipped, as when two
  // rows run together. So does a short row among spaces, where no cell is empty.
  const hasSlipped = (row: Row) =>
    row.slice(width).some(isNumber) ||
    shortRows?.hasMoved(row) ||
    (delimiter === SPACES &&
      row.length <= lastNumber &&
      /^\d/.test(row[plan.time.columns.at(-1) ?? 0] ?? '') &&
      row.length > 1);
  return {
    addEvenLines(text) {
      // A time that is put together from several cells needs its whole row.
      const batch =
        delimiter && delimiter !== SPACES && !plan.time.compose
          ? splitEvenLines(text, delimiter, full)
          : undefined;
      if (batch) {
        builder.add(batch);
      }
      return batch !== undefined;
    },
    *addRows(all, progress) {
      let filled = all;
      if (!haveLength(all, full)) {
        if (
          mayLoseCells &&
          all.some(row => row.length > 1 && row.length < full)
        ) {
          (shortRows ??= new ShortRows(plan, full, sample)).learn(all);
        }
        const sound = all.filter(row => !hasSlipped(row));
        filled = sound.filter(row => row.length > 1 || !isBlank(row));
        builder.passOver(all.length - filled.length, all.length - sound.length);
        misaligned += all.length - sound.length;
      }
      const size = Math.ceil(CELLS_PER_STEP / width);
      for (let from = 0; from < filled.length; from += size) {
        builder.add(
          batchOf(
            filled.length > size ? filled.slice(from, from + size) : filled,
          ),
        );
        yield progress;
      }
    },
    *finish(options) {
      const log = yield* builder.finish(options);
      if (
        log.times.length === 0 ||
        (log.columns.length === 0 && rows.length / 2 - start > log.times.length)
      ) {
        throw new Unreadable('notALog', explainNoTimes(rows));
      }
      return misaligned > 0 ? {...log, misaligned} : log;
    },
  };
}
