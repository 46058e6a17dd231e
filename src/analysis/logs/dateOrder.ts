import {HOLD_INTERVALS} from 'analysis/series';
import {strings} from 'strings';
import {DAY} from 'tools/time';
import type {Order, WrittenDate} from './dates';
import {Unreadable} from './limits';
import type {DateRuns} from './timeReader';
import type {DateOrder} from './types';

const SPACINGS_SAMPLED = 2000;
const MIDNIGHTS_SAMPLED = 2000;

/** The order that a format such as `dd/MM/yyyy` or `TT.MM.JJJJ` names. */
export function statedOrder(text: string): Order | undefined {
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
function usualSpacing({firstRows}: DateRuns, clocks: Float64Array): number {
  const steps: number[] = [];
  const end = Math.min(clocks.length, 10 * SPACINGS_SAMPLED);
  for (let row = 1, run = 1; row < end; row++) {
    if (row === firstRows[run]) {
      run++;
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
  orders: Order[],
  runs: DateRuns,
  clocks: Float64Array,
): Order | undefined {
  const longest = HOLD_INTERVALS * usualSpacing(runs, clocks);
  const changes = runs.firstRows.slice(1, MIDNIGHTS_SAMPLED);
  const fitting = orders.filter(order =>
    changes.some((row, index) => {
      const days = runs.dates[index + 1][order] - runs.dates[index][order];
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

/** Decides the order for a whole file from what it holds, and never by a guess. */
export function decideOrder(
  runs: DateRuns,
  clocks: Float64Array,
  stated: Order | undefined,
  answer: DateOrder | undefined,
): Order {
  const against: Partial<Record<Order, WrittenDate>> = {};
  let open: WrittenDate | undefined;
  for (const date of runs.dates) {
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
  const byMidnights = orderByMidnights(possible, runs, clocks);
  // Year first with two figures is rare, so it needs the rows to show it.
  if (byMidnights === 'ymd' || (!against.ymd && onlyYearsChange(runs.dates))) {
    return 'ymd';
  }
  if (against.dmy && against.mdy) {
    throw new Unreadable(
      'ambiguous',
      strings.logs.mixedDateOrder(against.mdy.text, against.dmy.text),
    );
  }
  if (against.dmy || against.mdy || !open) {
    return against.dmy ? 'mdy' : 'dmy';
  }
  const order = byMidnights ?? (/\d\./.test(open.text) ? 'dmy' : answer);
  if (!order) {
    throw new Unreadable(
      'dateOrderUnknown',
      strings.logs.dateOrderUnknown(open.text),
    );
  }
  return order;
}
