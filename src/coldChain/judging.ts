/** Keeps each watched device judged, one piece of work at a time. */
import type {Ledger} from 'analysis/coldChain';
import type {historyChanged} from 'history/state';
import {perApp, type AppContext} from 'runtime/context';
import {DAY, HOUR} from 'tools/time';
import {selectOpenAlerts} from './announce';
import {readLedger, type Window} from './readLedger';
import {
  selectNotes,
  selectObstacle,
  selectProbe,
  selectSetup,
  selectSince,
} from './selectors';
import {markUnreadable, selectOverflow, settle} from './settle';
import {standings, type Note, type Standing} from './state';

interface Desk {
  window?: Window;
  /** The earliest time that has changed since the window was read. */
  changedFrom: number;
  /** More than live readings have changed. */
  mustReread: boolean;
  /** The notes when the window was last settled. */
  notes?: Note[];
  /** Each wants the whole history. Null tells them that it could not be read. */
  readers: Set<(ledger: Ledger | null) => void>;
  running?: Promise<unknown>;
  waiting?: Promise<Ledger | undefined>;
}

const desks = perApp(() => new Map<string, Desk>());

function deskOf(app: AppContext, serial: string): Desk {
  const desk = desks(app).get(serial) ?? {
    changedFrom: Infinity,
    mustReread: false,
    readers: new Set(),
  };
  desks(app).set(serial, desk);
  return desk;
}

export const hasLedger = (app: AppContext, serial: string) =>
  desks(app).get(serial)?.window !== undefined;

export function forgetLedger(app: AppContext, serial: string) {
  deskOf(app, serial).window = undefined;
}

export function amendStanding(
  app: AppContext,
  serial: string,
  change: Partial<Standing>,
) {
  const standing = standings.one(app.getState(), serial);
  if (standing) {
    app.dispatch(standings.put(serial, {...standing, ...change}));
  }
}

/** A kill before the next judgement leaves the standing marked, and the next start makes it. */
export function noteChange(
  app: AppContext,
  {serial, cause, from}: ReturnType<typeof historyChanged>['payload'],
) {
  const desk = deskOf(app, serial);
  desk.changedFrom = Math.min(desk.changedFrom, from);
  if (cause !== 'live') {
    desk.mustReread = true;
    amendStanding(app, serial, {work: 'due'});
  }
}

/** Only live readings have come since the device was last settled. */
const isCalm = (app: AppContext, serial: string, desk: Desk) =>
  !!desk.window &&
  !desk.mustReread &&
  desk.notes === selectNotes(app.getState(), serial);

/** What lies before this was judged earlier, and its alarms are held or reviewed. */
function earliestNeeded(app: AppContext, serial: string, desk: Desk) {
  const state = app.getState();
  const now = Date.now();
  const mustRecount =
    selectOverflow(state, serial) > 0 && !isCalm(app, serial, desk);
  if (desk.readers.size > 0 || mustRecount) {
    return -Infinity;
  }
  const needed = Math.min(
    desk.changedFrom,
    standings.one(state, serial)?.judgedAt ?? -Infinity,
    selectSince(state, serial, now),
    ...selectOpenAlerts(state, serial).map(({at}) => at),
  );
  return Math.floor((needed - HOUR) / DAY) * DAY;
}

async function judgeNow(app: AppContext, serial: string, desk: Desk) {
  const state = app.getState();
  const setup = selectSetup(state, serial);
  const isWanted = () =>
    !app.signal.aborted && selectSetup(app.getState(), serial) === setup;
  if (!setup || !isWanted()) {
    return undefined;
  }
  const wanted = {
    serial,
    key: selectObstacle(state, serial)
      ? undefined
      : selectProbe(state, serial)?.key,
    changes: setup.changes,
    start: earliestNeeded(app, serial, desk),
  };
  const {changedFrom} = desk;
  const before = desk.mustReread ? undefined : desk.window;
  const calm = isCalm(app, serial, desk);
  const notes = selectNotes(state, serial);
  Object.assign(desk, {changedFrom: Infinity, mustReread: false});
  try {
    const window = await readLedger(app, wanted, before, changedFrom);
    if (isWanted()) {
      const {ledger, start} = window;
      const hasWidened = start === -Infinity && before?.start !== start;
      Object.assign(desk, {window, notes});
      settle(app, serial, setup, ledger, {
        work: desk.mustReread ? 'due' : 'done',
        changedFrom: calm && !hasWidened ? changedFrom : undefined,
      });
      if (start === -Infinity) {
        desk.readers.forEach(tell => tell(ledger));
      }
      return ledger;
    }
  } catch {
    if (isWanted()) {
      markUnreadable(app, serial);
      desk.readers.forEach(tell => tell(null));
    }
  }
  desk.window = undefined;
  desk.changedFrom = Math.min(desk.changedFrom, changedFrom);
  return undefined;
}

/**
 * Judges a device as its history now stands. The ledger reaches back at least to
 * the last check; it is undefined if the history cannot be read. Never rejects.
 */
export function judgeDevice(app: AppContext, serial: string) {
  const desk = deskOf(app, serial);
  desk.waiting ??= Promise.resolve(desk.running).then(() => {
    desk.waiting = undefined;
    return judgeNow(app, serial, desk);
  });
  desk.running = desk.waiting;
  return desk.waiting;
}

/** Gives the ledger of the whole history, now and after each change, until it is let go. */
export function followLedger(
  app: AppContext,
  serial: string,
  tell: (ledger: Ledger | null) => void,
) {
  const {readers} = deskOf(app, serial);
  readers.add(tell);
  void judgeDevice(app, serial);
  return () => {
    readers.delete(tell);
    if (readers.size === 0) {
      forgetLedger(app, serial);
    }
  };
}
