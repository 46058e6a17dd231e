/** A unit's record carries on under the serial of its new logger. */
import {type Device, devices, placements, removeDevice} from 'devices';
import {replacements, saveLivePoints, selectDeviceTime, syncNow} from 'history';
import {alerts, limits, selectSeriesKey} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {rowOf, type Table} from 'storage/table';
import {
  inOneStep,
  loadChecks,
  moveItems,
  type Setting,
  timeOfReview,
} from './carryOver';
import {nameOfProbe, selectProbes} from './selectors';
import {checks, profiles, reminders, reviews} from './state';

/** For each probe with a profile, the new logger's with its key or name, or its only one. */
export function selectProbePairs(state: RootState, old: string, next: string) {
  const probes = selectProbes(state, old).filter(({changes}) => changes[0]);
  const targets = selectProbes(state, next).filter(({series}) => series);
  const pairs = probes.map(probe => ({
    probe,
    target: targets.find(({key}) => key === probe.key),
  }));
  for (const pair of pairs) {
    pair.target ??= targets.find(
      target =>
        pairs.every(other => other.target !== target) &&
        ((probes.length === 1 && targets.length === 1) ||
          nameOfProbe(target) === nameOfProbe(pair.probe)),
    );
  }
  return pairs;
}

/** Whether someone signed for a logger's readings from before `time`, which then belong to another unit. Its checks must be loaded. */
export const selectHasOwnPast = (
  state: RootState,
  serial: string,
  time: number,
) =>
  replacements.of(state, serial).length > 0 ||
  checks.of(state, serial).some(({at}) => at < time) ||
  reviews.of(state, serial).some(review => timeOfReview(review) < time);

interface Change {
  /** When the new logger took over, by the phone's clock. */
  at: number;
  initials: string;
}

function handOver(
  app: AppContext,
  before: Device,
  after: Device,
  {at, initials}: Change,
) {
  const state = app.getState();
  const [old, next] = [before.id, after.id];
  const from = selectDeviceTime(state, next, at);
  const keys = selectProbePairs(state, old, next).flatMap(
    ({probe, target}): [string, string][] =>
      target && target.key !== probe.key ? [[probe.key, target.key]] : [],
  );
  const keyNow = (key: string) => new Map(keys).get(key) ?? key;

  // The new logger's settings from before the change were made for another place.
  const keyOn = (serial: string, {reading}: Setting) =>
    selectSeriesKey(state, serial, reading);
  for (const table of [profiles, limits] as Table[]) {
    const of = (id: string) => (rowOf(state, table, id) ?? []) as Setting[];
    const carried = of(old).map(setting => keyNow(keyOn(old, setting)));
    const kept = of(next).filter(
      setting => setting.from > from || !carried.includes(keyOn(next, setting)),
    );
    app.dispatch(kept[0] ? table.put(next, kept) : table.drop(next));
  }
  const told = alerts.one(state, next) ?? [];
  app.dispatch(
    alerts.put(
      next,
      told.filter(({reading, end}) => !reading || (end ?? Infinity) > from),
    ),
  );
  app.dispatch(devices.put(next, {...after, name: before.name, renamed: true}));
  app.dispatch(placements.put(next, placements.one(state, old) ?? {}));
  const schedule = reminders.one(state, old);
  schedule && app.dispatch(reminders.put(next, schedule));

  removeDevice(app, old, {withRecords: false});
  for (const isLazy of [false, true]) {
    moveItems(app, next, {serial: old, keyNow}, Infinity, isLazy);
  }
  app.dispatch(
    replacements.add(app.getState(), next, {
      serial: old,
      model: before.model,
      until: selectDeviceTime(state, old, at),
      from,
      keys,
      madeAt: Date.now(),
      initials,
    }),
  );
}

/** Fetches what both loggers hold first. Resolves with whether the change reached storage. */
export async function replaceLogger(
  app: AppContext,
  old: string,
  next: string,
  change: Change,
): Promise<boolean> {
  const online = [old, next].filter(serial => app.getState().presence[serial]);
  await Promise.all(online.map(serial => syncNow(app, serial)));
  await saveLivePoints(app, old);
  await Promise.all([old, next].map(serial => loadChecks(app, serial)));
  const [before, after] = [old, next].map(id =>
    devices.one(app.getState(), id),
  );
  if (!before || !after) {
    throw new Error('A logger was removed meanwhile.');
  }
  inOneStep(() => handOver(app, before, after, change));
  await app.services.monitors.evaluate(next);
  return app.services.storage.save();
}
