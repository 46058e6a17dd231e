import {findOnNetwork} from 'discovery';
import {noteAnswer, reach} from 'devices';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Result} from 'types';
import {isSameVersion} from './rules';
import type {OtaFailure, Stage} from './state';

const COME_BACK_MS = 120 * SECOND;
const ASK_EVERY_MS = SECOND;
const SEARCH_MS = 10 * SECOND;
/** How long a device must say that nothing is going on. At first, that may be left from before. */
const SETTLED_MS = new Map([
  ['failed', 2 * SECOND],
  ['idle', 10 * SECOND],
]);

export interface Update {
  serial: string;
  signal: AbortSignal;
  report(stage: Stage, progressPct?: number | null): void;
}

/** Looks for a device that may have taken a new address. */
async function search(app: AppContext, serial: string, deadline: number) {
  const ms = Math.min(SEARCH_MS, Math.max(ASK_EVERY_MS, deadline - Date.now()));
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), ms);
  const found = await findOnNetwork(app, serial, limit.signal);
  clearTimeout(timer);
  return found;
}

/** Follows a device from the binary's last byte. Only the version that it reports proves success. */
export async function awaitNewVersion(
  app: AppContext,
  {serial, signal, report}: Update,
  target: string,
): Promise<Result<void, OtaFailure>> {
  const deadline = Date.now() + COME_BACK_MS;
  let hasRestarted = false;
  let said = {state: '', since: 0};
  report('verifying');
  while (!signal.aborted) {
    // Judged before asking, so that a phone that slept through the wait still asks once more.
    const isLastTry = Date.now() >= deadline;
    const reached = await reach(app, serial, {signal});
    if (!reached.ok) {
      hasRestarted = true;
      said = {state: '', since: 0};
      report('rebooting');
    }
    const answer = reached.ok
      ? reached.value
      : await search(app, serial, deadline);
    if (!answer) {
      if (isLastTry) {
        break;
      }
      continue;
    }
    noteAnswer(app, answer);
    if (isSameVersion(answer.info.fw, target)) {
      return ok(undefined);
    }

    const reply = await app.client.otaStatus(answer.address, {signal});
    const state = reply.ok ? reply.value.state.toLowerCase() : '';
    said = state === said.state ? said : {state, since: Date.now()};
    if (
      isLastTry ||
      Date.now() - said.since >= (SETTLED_MS.get(state) ?? Infinity)
    ) {
      return state === 'failed'
        ? fail({reason: 'rejected'})
        : fail({reason: 'otherVersion', running: answer.info.fw});
    }
    hasRestarted ||= state === 'rebooting' || state === 'done';
    const progress = reply.ok ? reply.value.progress : null;
    // A bar that stays full would look stuck.
    report(
      hasRestarted ? 'rebooting' : 'verifying',
      hasRestarted || !progress || progress === 100 ? null : progress,
    );
    await pause(ASK_EVERY_MS, signal);
  }
  return fail({reason: 'notBack'});
}
