import {LIVE_INTERVAL} from 'analysis/history/livePoints';
import {deviceRemoved, devices} from 'devices/state';
import {selectSync} from 'history/selectors';
import {historyChanged, syncEnded} from 'history/state';
import type {Watcher} from 'runtime/context';
import {SECOND} from 'tools/time';
import {isFresh} from './headline';
import {
  amendStanding,
  forgetLedger,
  hasLedger,
  judgeDevice,
  noteChange,
} from './judging';
import {watchReminders} from './reminder';
import {selectSetup} from './selectors';
import {checks, notes, setups, standings, tables} from './state';

const LOOK_EVERY_MS = 15 * SECOND;

const anew = (serial: string) =>
  ({serial, cause: 'rebuilt', from: -Infinity}) as const;

const judgeChanges: Watcher = app => {
  const judgeIfWatched = (serial: string) =>
    selectSetup(app.getState(), serial) && judgeDevice(app, serial);
  Object.keys(setups.all(app.getState()))
    .filter(serial => standings.one(app.getState(), serial)?.work !== 'done')
    .forEach(serial => {
      noteChange(app, anew(serial));
      void judgeIfWatched(serial);
    });

  const stops = [
    app.listen({
      actionCreator: historyChanged,
      effect: ({payload}) => {
        const {serial, cause} = payload;
        const state = app.getState();
        if (selectSetup(state, serial)) {
          noteChange(app, payload);
          // A sync's files are judged together, so that they make one notification.
          if (
            cause !== 'source' ||
            selectSync(state, serial).progress === null
          ) {
            void judgeDevice(app, serial);
          }
        }
      },
    }),
    app.listen({
      actionCreator: syncEnded,
      effect: ({payload}) => {
        judgeIfWatched(payload.serial);
      },
    }),
    // Which live readings a series keeps depends on its limits.
    app.listen({
      actionCreator: setups.put,
      effect: ({payload}) => {
        app.dispatch(historyChanged(anew(payload.id)));
      },
    }),
    app.listen({
      actionCreator: notes.put,
      effect: ({payload}) => {
        judgeIfWatched(payload.id);
      },
    }),
    app.listen({
      actionCreator: checks.put,
      effect: ({payload}) => {
        judgeIfWatched(payload.id);
      },
    }),
    app.listen({
      actionCreator: deviceRemoved,
      effect: ({payload: {serial, withRecords}}) => {
        forgetLedger(app, serial);
        if (withRecords) {
          tables.forEach(({drop}) => app.dispatch(drop(serial)));
        }
      },
    }),
  ];
  return () => stops.forEach(stop => stop());
};

/** When a device falls silent nothing else happens, yet its verdict must lapse. */
const lapseVerdicts: Watcher = app => {
  const look = () => {
    const state = app.getState();
    for (const [serial, standing] of Object.entries(standings.all(state))) {
      if (standing.freshUntil !== null && !isFresh(standing, Date.now())) {
        amendStanding(app, serial, {freshUntil: null});
        if (hasLedger(app, serial) && devices.one(state, serial)) {
          // The last minute's extremes may have come after its first reading.
          const from = standing.judgedAt - LIVE_INTERVAL;
          noteChange(app, {serial, cause: 'live', from});
          void judgeDevice(app, serial);
        }
      }
    }
  };
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stop = app.platform.appState.onChange(look);
  return () => {
    clearInterval(timer);
    stop();
  };
};

export const coldChainWatchers: Watcher[] = [
  judgeChanges,
  lapseVerdicts,
  watchReminders,
];
