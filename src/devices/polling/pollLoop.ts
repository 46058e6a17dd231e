import type {Reading} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import {pollMissed} from '../state';
import {askStatus} from './askStatus';
import {selectAwayIntervals, selectWaitsForSite} from './away';
import {toLiveStatus} from './liveStatus';
import type {Presence} from './presence';

const SLOWEST_POLL_MS = 30 * SECOND;

interface Options {
  intervalMs: number;
  /** The first poll waits for this. */
  ready: Promise<void>;
  /** The first wait as a share of the others, which keeps devices out of step. */
  firstShare: number;
  /** Whether the device may be asked less often while it is offline. */
  maySlow(): boolean;
  /** They tell a real value from a fault code. */
  lastReadings(): Reading[];
}

export type PollLoop = ReturnType<typeof startPollLoop>;

/** Polls one device by itself, so that no other device can hold it up. */
export function startPollLoop(
  app: AppContext,
  serial: string,
  presence: Presence,
  {intervalMs, ready, firstShare, maySlow, lastReadings}: Options,
) {
  const life = new AbortController();
  const {signal} = life;
  const askers: (() => void)[] = [];
  let nap = new AbortController();
  let isConfirmed = false;
  let waitMs = intervalMs;

  async function poll() {
    const options = {signal, priority: 'poll', isConfirmed} as const;
    const reply = await askStatus(app, serial, options);
    if (signal.aborted) {
      return;
    }
    isConfirmed = reply.ok;
    if (reply.ok) {
      const before = {readings: lastReadings()};
      waitMs = intervalMs;
      presence.heard(serial, toLiveStatus(reply.value, Date.now(), before));
      return;
    }
    presence.missed(serial);
    app.dispatch(pollMissed({serial, reason: reply.failure.reason}));
    if (app.getState().presence[serial] === false && maySlow()) {
      const away = selectAwayIntervals(app.getState(), serial);
      waitMs = away
        ? away * intervalMs * (0.5 + firstShare)
        : Math.min(2 * waitMs, Math.max(2 * intervalMs, SLOWEST_POLL_MS));
    }
  }

  async function run() {
    if (askers.length === 0 && selectWaitsForSite(app.getState(), serial)) {
      await pause(SLOWEST_POLL_MS * firstShare, nap.signal);
    }
    for (let share = firstShare; !signal.aborted; share = 1) {
      const startedAt = Date.now();
      const answered = askers.splice(0);
      if (answered.length > 0) {
        nap = new AbortController();
        isConfirmed = false;
        waitMs = intervalMs;
        share = firstShare;
      }
      await poll();
      answered.forEach(resolve => resolve());
      const spent = Math.max(0, Date.now() - startedAt);
      await pause(Math.max(0, waitMs * share - spent), nap.signal);
    }
  }
  // Not at once: a loop starts inside a change of state, and may end in the same one.
  void ready.then(run);

  return {
    /** Resolves after a poll that began after the call. */
    now: () =>
      new Promise<void>(resolve => {
        askers.push(resolve);
        nap.abort();
      }),
    stop() {
      life.abort();
      nap.abort();
      askers.splice(0).forEach(resolve => resolve());
    },
  };
}
