import {HOLD_INTERVALS} from 'analysis/series';
import {strings} from 'strings';
import {DAY} from 'tools/time';
import type {WrittenDate} from './dates';
import {Unreadable} from '../limits';
import type {DateChanges} from './timeReader';
import type {DateOrder} from '../types';

const SPACINGS_SAMPLED = 2000;
const MIDNIGHTS_SAMPLED = 2000;
/** `14-03-25` is not taken for a log of 2014 unless its rows or the person say so. */
const EARLIEST_YEAR_FIRST = Date.UTC(2020, 0, 1);

/** The order that a format such as `dd/MM/yyyy` or `TT.MM.JJJJ` names. */
export function statedOrder(text: string): DateOrder | undefined {
  const format =
    /\b(d{1,2}|tt|jj|m{1,2}|yy)[-/. ](d{1,2}|m{1,2})[-/. ](?:yy|jj|aa|dd)/i.exec(
      text,
    );
  const first = format?.[1][0].toLowerCase();
  return first === 'm'
    ? 'mdy'
    : first === 'y'
      ? 'ymd'
      : first
        ? 'dmy'
        : undefined;
}

/** The median step between rows of the same day, if any day has two. */
function usualSpacing({firstRows}: DateChanges, clocks: Float64Array): number {
  const steps: number[] = [];
  const end = Math.min(clocks.length, 10 * SPACINGS_SAMPLED);
  for (let row = 1, next = 1; row < end; row++) {
    if (row === firstRows[next]) {
      next++;
    } else if (clocks[row] !== clocks[row - 1]) {
      if (
        steps.push(Math.abs(clocks[row] - clocks[row - 1])) === SPACINGS_SAMPLED
      ) {
        break;
      }
    }
  }
  return Float64Array.from(steps).sort()[steps.length >> 1] ?? NaN;
}

/** The only order, if there is one, in which rows cross midnight at their usual spacing. */
function orderByMidnights(
  orders: DateOrder[],
  changes: DateChanges,
  clocks: Float64Array,
): DateOrder | undefined {
  const longest = HOLD_INTERVALS * usualSpacing(changes, clocks);
  const rows = changes.firstRows.slice(1, MIDNIGHTS_SAMPLED);
  const fitting = orders.filter(order =>
    rows.some((row, index) => {
      const days =
        changes.dates[index + 1][order] - changes.dates[index][order];
      return (
        days !== 0 && Math.abs(days + clocks[row] - clocks[row - 1]) <= longest
      );
    }),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}

/** `26-03-04`, `26-03-05`, `26-03-06` are three days, and not one day of three years. */
const onlyYearsChange = (dates: WrittenDate[]) =>
  dates.length > 2 &&
  dates
    .slice(0, MIDNIGHTS_SAMPLED)
    .every(
      ({text, ymd}, index) =>
        text.includes('-') &&
        (index === 0 || Math.abs(ymd - dates[index - 1].ymd) === DAY),
    );

/** Year first gives a recent year, and spreads the rows no wider than `usual` does. */
function mayBeYearFirst(dates: WrittenDate[], usual: DateOrder): boolean {
  const first = dates[0];
  const last = dates[dates.length - 1];
  const span = (order: DateOrder) => Math.abs(last[order] - first[order]);
  return (
    first?.ymd >= EARLIEST_YEAR_FIRST &&
    (first.ymd !== first[usual] || last.ymd !== last[usual]) &&
    span('ymd') <= span(usual)
  );
}

/** Decides the order for a whole file from what it holds, and never by a guess. */
export function decideOrder(
  changes: DateChanges,
  clocks: Float64Array,
  stated: DateOrder | undefined,
  answer: DateOrder | undefined,
): DateOrder {
  const against: Partial<Record<DateOrder, WrittenDate>> = {};
  let open: WrittenDate | undefined;
  for (const date of changes.dates) {
    if (date.dmy !== date.mdy) {
      open ??= date;
      against.dmy ??= Number.isNaN(date.dmy) ? date : undefined;
      against.mdy ??= Number.isNaN(date.mdy) ? date : undefined;
    }
    against.ymd ??= Number.isNaN(date.ymd) ? date : undefined;
  }
  const possible = (['dmy', 'mdy', 'ymd'] as const).filter(
    order => !against[order],
  );
  if (stated && possible.includes(stated)) {
    return stated;
  }
  const byMidnights = orderByMidnights(possible, changes, clocks);
  // Year first with two figures is rare, so it needs the rows to show it.
  if (
    byMidnights === 'ymd' ||
    (!against.ymd && onlyYearsChange(changes.dates))
  ) {
    return 'ymd';
  }
  if (against.dmy && against.mdy) {
    throw new Unreadable(
      'ambiguous',
      strings.logs.mixedDateOrder(against.mdy.text, against.dmy.text),
    );
  }
  const usual = possible.filter(order => order !== 'ymd');
  if (byMidnights) {
    return byMidnights;
  }
  const [first] = changes.dates;
  const hasDots = /\d\./.test((open ?? first)?.text ?? '');
  if (hasDots && answer !== 'ymd') {
    return usual[0];
  }
  if (answer && possible.includes(answer)) {
    return answer;
  }
  const yearMayLead = !against.ymd && mayBeYearFirst(changes.dates, usual[0]);
  if (!yearMayLead && (usual.length === 1 || !open)) {
    return usual[0];
  }
  const orders = yearMayLead ? possible : usual;
  throw new Unreadable(
    'dateOrderUnknown',
    strings.logs.dateOrderUnknown((open ?? first).text, orders),
    orders,
  );
}
