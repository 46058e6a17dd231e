import type {Filling} from 'analysis/tanks';
import {selectDeviceTime} from 'history';
import type {AppContext} from 'runtime/context';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {fillingChanged} from './state';

/** Time enough to walk to a valve. */
export const WARN_BEFORE_FULL = 2 * MINUTE;
/** An estimate that reaches further is too rough to warn by. */
const FURTHEST_WARNING = 2 * HOUR;
/** A warning this close stays as it is, and none is set closer, so the planner never finds it already past. */
const NOTICE = 10 * SECOND;
/** A filling that pauses and goes on within this is warned of once. */
const ONE_FILLING = 30 * MINUTE;

function warningTime(fullAt: number | null, planned = -Infinity, now: number) {
  if (planned <= now + NOTICE && planned > now - ONE_FILLING) {
    return planned;
  }
  if (fullAt === null || fullAt > now + FURTHEST_WARNING) {
    return null;
  }
  const wanted = Math.max(fullAt - WARN_BEFORE_FULL, now + NOTICE);
  return Math.abs(wanted - planned) < NOTICE ? planned : wanted;
}

/** Stores what the latest poll says of a filling, and plans its warning. Says whether one has just stopped. */
export function followFilling(
  app: AppContext,
  serial: string,
  found: Filling | null,
  memory: {warnAt?: number},
): boolean {
  const state = app.getState();
  const before = state.tankFillings[serial];
  if (!found && !before) {
    return false;
  }
  const now = Date.now();
  const drift = selectDeviceTime(state, serial, now) - now;
  const fullAt = found?.fullAt ? found.fullAt - drift : null;
  const warnAt = found && warningTime(fullAt, memory.warnAt, now);
  if (warnAt !== null || (memory.warnAt ?? 0) > now) {
    memory.warnAt = warnAt ?? undefined;
  }
  const filling = found ? {...found, fullAt, warnAt} : undefined;
  app.dispatch(fillingChanged({serial, filling}));
  if (warnAt !== (before?.warnAt ?? null)) {
    void app.services.reminders.plan();
  }
  return !found;
}
