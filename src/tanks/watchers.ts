import deepEqual from 'fast-deep-equal';
import {deviceRemoved, statusReceived} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import {clearAlert} from 'monitors';
import {historyChanged} from 'history/state';
import {SIDES} from './levels';
import {forgetPolls, notePoll, POLLS_TO_TRUST, recentPolls} from './polls';
import {keepFigures} from './reminders';
import {reviewTank} from './review';
import {selectIsTank} from './selectors';
import {DEFAULT_SETTINGS, tankFigures, tankSettings} from './state';
import {CONDITIONS, pollsTurn} from './tankAlerts';

const REVIEW_EVERY = 5 * MINUTE;
/** While the polls say that a level was crossed and the analysis does not yet. */
const RECHECK_EVERY = 30 * SECOND;

const watchPolls: Watcher = app => {
  const reviews = new Map<string, {at: number; crossed: boolean}>();
  return app.listen({
    actionCreator: statusReceived,
    effect: ({payload: {serial}}) => {
      if (!selectIsTank(app.getState(), serial)) {
        return;
      }
      notePoll(app, serial);
      if (recentPolls(app, serial).length < POLLS_TO_TRUST) {
        return;
      }
      const last = reviews.get(serial);
      const since = Math.abs(Date.now() - (last?.at ?? -Infinity));
      const crossed = SIDES.some(side => pollsTurn(app, serial, side));
      const recheck = last?.crossed ? RECHECK_EVERY : 0;
      const isUnsteady = tankFigures.one(app.getState(), serial)?.unsteady;
      if (since >= (crossed && !isUnsteady ? recheck : REVIEW_EVERY)) {
        reviews.set(serial, {at: Date.now(), crossed});
        void reviewTank(app, serial);
      }
    },
  });
};

const watchHistory: Watcher = app =>
  app.listen({
    actionCreator: historyChanged,
    effect: ({payload: {serial, cause}}) => {
      if (cause === 'live' || !selectIsTank(app.getState(), serial)) {
        return;
      }
      if (cause === 'rebuilt') {
        // They were taken with the calibration of before.
        forgetPolls(app, serial);
        notePoll(app, serial);
      }
      void reviewTank(app, serial);
    },
  });

/** Settings change by the person's hand and by a restored backup. */
const watchSettings: Watcher = app => {
  let seen = tankSettings.all(app.getState());
  return app.listen({
    actionCreator: tankSettings.put,
    effect: ({payload: {id: serial, row}}) => {
      const before = Object.hasOwn(seen, serial)
        ? seen[serial]
        : DEFAULT_SETTINGS;
      seen = tankSettings.all(app.getState());
      // An alert whose figures no longer hold ends, and the review states it anew.
      const isResized = !deepEqual(row.setup, before.setup);
      for (const side of SIDES) {
        if (isResized || row.levels[side] !== before.levels[side]) {
          clearAlert(app, serial, CONDITIONS[side]);
        }
      }
      if (isResized) {
        clearAlert(app, serial, CONDITIONS.leak);
      }
      keepFigures(app, serial, undefined);
      void reviewTank(app, serial);
    },
  });
};

const watchRemovals: Watcher = app =>
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload: {serial, withRecords}}) => {
      forgetPolls(app, serial);
      keepFigures(app, serial, undefined);
      if (withRecords) {
        app.dispatch(tankSettings.drop(serial));
      }
    },
  });

export const tanksWatchers = [
  watchPolls,
  watchHistory,
  watchSettings,
  watchRemovals,
];
