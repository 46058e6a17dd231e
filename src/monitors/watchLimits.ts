import {findBreaches, isBeyond, isClear} from 'analysis/breaches';
import {within} from 'analysis/series';
import {statusReceived} from 'devices/state';
import type {AppContext, Watcher} from 'runtime/context';
import {runInSlices} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {readSeries} from 'history/read';
import {selectSeries} from 'history/selectors';
import {historyChanged} from 'history/state';
import {selectReadings} from 'history/readings';
import {clearAlert, openAlertOf, quietly} from './alerts';
import {conditionOf, followSeries, raiseBreach, thresholdsOf} from './limits';
import {KEPT_PER_DEVICE, limits, type Limit} from './state';

/** After a longer silence the delay starts again, and the log tells what happened meanwhile. */
const LONGEST_SILENCE = 2 * MINUTE;

interface Run {
  start: number;
  last: number;
  due: boolean;
}

export const watchLiveLimits: Watcher = app => {
  const runs = new WeakMap<Limit, {low?: Run; high?: Run}>();
  return app.listen({
    actionCreator: statusReceived,
    effect: ({payload: {serial, status}}) => {
      const state = app.getState();
      const now = status.receivedAt;
      for (const limit of limits.one(state, serial) ?? []) {
        const {value = null, unit} =
          selectReadings(state, serial).find(
            ({key}) => key === limit.seriesKey,
          ) ?? {};
        if (value === null || unit !== limit.unit) {
          continue;
        }
        const sides = runs.get(limit) ?? {};
        runs.set(limit, sides);
        for (const threshold of thresholdsOf(limit)) {
          const {side, delayMs} = threshold;
          const before = sides[side];
          sides[side] = undefined;
          if (isBeyond(threshold, value)) {
            const run =
              before && now - before.last <= LONGEST_SILENCE
                ? before
                : {start: now, due: false};
            const due = run.due || now - run.start >= delayMs;
            sides[side] = {start: due ? now : run.start, last: now, due};
            if (due) {
              raiseBreach(app, serial, limit, threshold, {
                start: run.start,
                end: null,
                peak: value,
              });
            }
          } else if (isClear(threshold, value)) {
            clearAlert(app, serial, conditionOf(limit.seriesKey, side), now);
          }
        }
      }
    },
  });
};

async function catchUp(
  app: AppContext,
  serial: string,
  limit: Limit,
  from: number,
) {
  const openSince = thresholdsOf(limit).map(
    ({side}) =>
      openAlertOf(app, serial, conditionOf(limit.seriesKey, side))?.at ?? from,
  );
  const period = {
    start: Math.max(limit.setAt, Math.min(from, ...openSince) - DAY),
    end: Date.now(),
  };
  const {signal} = app;
  const series = within(
    await readSeries(app, serial, limit.seriesKey, period, {signal}),
    period,
  );
  for (const threshold of thresholdsOf(limit)) {
    const breaches = await runInSlices(findBreaches(series, threshold), {
      signal,
    });
    const state = app.getState();
    if (
      limits.one(state, serial)?.includes(limit) &&
      selectSeries(state, serial, limit.seriesKey)?.unit === limit.unit
    ) {
      breaches
        .slice(-KEPT_PER_DEVICE)
        .forEach(breach => raiseBreach(app, serial, limit, threshold, breach));
    }
  }
}

/** Raises what happened while the app was away, once a sync brings it. */
export const watchLoggedLimits: Watcher = app =>
  app.listen({
    actionCreator: historyChanged,
    effect: ({payload: {serial, cause, from}}) => {
      if (cause !== 'live') {
        followSeries(app, serial);
        limits
          .one(app.getState(), serial)
          ?.forEach(limit => quietly(catchUp(app, serial, limit, from)));
      }
    },
  });
