/** Reads as little of a history as gives exact answers from some time on. */
import {
  addsUpExcursions,
  buildLedger,
  type Ledger,
  type ProfileChange,
} from 'analysis/coldChain';
import {concat} from 'analysis/history/pieces';
import {NO_READINGS, within} from 'analysis/series';
import {readSeries} from 'history/read';
import type {AppContext} from 'runtime/context';
import {runInSlices} from 'tools/steps';
import {DAY} from 'tools/time';

interface Wanted {
  serial: string;
  /** Undefined where nothing can be judged. */
  key: string | undefined;
  changes: ProfileChange[];
  start: number;
}

export interface Window extends Wanted {
  ledger: Ledger;
}

/** A window that has grown this much longer than needed is let go. */
const SLACK = 7 * DAY;

const readFrom = (app: AppContext, {serial, key}: Wanted, start: number) =>
  key === undefined
    ? NO_READINGS
    : readSeries(
        app,
        serial,
        key,
        {start, end: Infinity},
        {signal: app.signal},
      );

/** Reaches further back for as long as the first reading is in the middle of an excursion. */
async function readAfresh(app: AppContext, wanted: Wanted): Promise<Window> {
  for (let {start} = wanted, reach = DAY; ; reach *= 8) {
    const series = await readFrom(app, wanted, start);
    const ledger = await runInSlices(buildLedger(series, wanted.changes), app);
    const [first] = series.times;
    if (
      !(first < start) ||
      ledger.ruleRuns.every(runs => runs[0]?.start !== first)
    ) {
      return {...wanted, ledger};
    }
    start = first - reach;
  }
}

async function readTail(app: AppContext, window: Window, from: number) {
  const tail = await readFrom(app, window, from);
  const changedFrom = Math.min(tail.times[0] ?? from, from);
  const head = within(window.ledger.series, {
    start: -Infinity,
    end: changedFrom,
  });
  const series = await runInSlices(concat([head, tail]), app);
  const resume = {ledger: window.ledger, changedFrom};
  const ledger = await runInSlices(
    buildLedger(series, window.changes, resume),
    app,
  );
  return {...window, ledger};
}

/** With the window from before, only the readings from `changedFrom` on are read and judged. */
export async function readLedger(
  app: AppContext,
  asked: Wanted,
  before: Window | undefined,
  changedFrom: number,
): Promise<Window> {
  const addsUp = asked.changes.some(({profile}) =>
    profile.rules.some(addsUpExcursions),
  );
  const start = addsUp ? -Infinity : asked.start;
  if (
    !before ||
    before.key !== asked.key ||
    before.changes !== asked.changes ||
    before.start > start ||
    before.start < start - SLACK
  ) {
    return readAfresh(app, {...asked, start});
  }
  return changedFrom === Infinity ? before : readTail(app, before, changedFrom);
}
