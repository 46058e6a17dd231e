import {deviceRemoved, devices, statusReceived} from 'devices/state';
import type {AppContext, Watcher} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {currentCatalog, openCatalogs} from './archive';
import {autoSync} from './autoSync';
import {folderOf, inTurn} from './folders';
import {flush, recordStatus, watches} from './recorder';
import {
  historyChanged,
  historyChoices,
  historySummaries,
  NO_CHOICES,
  syncChanged,
} from './state';
import {cancelSync, runs} from './sync';

const FLUSH_EVERY_MS = 2 * MINUTE;

const recordPolls: Watcher = app => {
  const flushAll = async () => {
    for (const serial of [...watches(app).keys()]) {
      await flush(app, serial).catch(() => {});
    }
  };
  const timer = setInterval(flushAll, FLUSH_EVERY_MS);
  const stops = [
    app.listen({
      actionCreator: statusReceived,
      effect: ({payload}) => {
        recordStatus(app, payload.serial, payload.status);
      },
    }),
    app.platform.appState.onChange(active => active || flushAll()),
  ];
  return () => {
    clearInterval(timer);
    void flushAll();
    stops.forEach(stop => stop());
  };
};

/** Choices change by the person's hand and by a restored backup. */
const followChoices: Watcher = app => {
  let seen = historyChoices.all(app.getState());
  return app.listen({
    actionCreator: historyChoices.put,
    effect: ({payload: {id: serial, row}}) => {
      const before = seen[serial] ?? NO_CHOICES;
      seen = historyChoices.all(app.getState());
      if (
        row.corrections !== before.corrections ||
        row.calibrations !== before.calibrations
      ) {
        app.dispatch(
          historyChanged({serial, cause: 'rebuilt', from: -Infinity}),
        );
      }
      if (row.zone !== before.zone || row.dateOrder !== before.dateOrder) {
        // If this fails, the next read tries again and shows why.
        currentCatalog(app, serial).catch(() => {});
      }
    },
  });
};

/** After damage, what lists need is found again on disk, also for a device that is offline. */
const recoverSummaries: Watcher = app => {
  const state = app.getState();
  if (state.storageHealth.damaged > 0) {
    Object.keys({...devices.all(state), ...historyChoices.all(state)})
      .filter(serial => !historySummaries.one(state, serial))
      .forEach(serial => currentCatalog(app, serial).catch(() => {}));
  }
  return () => {};
};

async function deleteHistory(app: AppContext, serial: string) {
  const dropRows = () => {
    app.dispatch(historyChoices.drop(serial));
    app.dispatch(historySummaries.drop(serial));
  };
  watches(app).delete(serial);
  dropRows();
  await runs(app).get(serial)?.result;
  await inTurn(app, serial, async () => {
    openCatalogs(app).delete(serial);
    // A file that was being taken has put the rows back.
    dropRows();
    await app.platform.disk.remove(folderOf(serial));
  });
}

const followRemovals: Watcher = app => {
  const stop = app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload: {serial, withRecords}}) => {
      cancelSync(app, serial);
      app.dispatch(syncChanged({serial, progress: null, failure: null}));
      (withRecords ? deleteHistory : flush)(app, serial).catch(() => {});
    },
  });
  return () => {
    stop();
    [...runs(app).keys()].forEach(serial => cancelSync(app, serial));
  };
};

export const historyWatchers: Watcher[] = [
  recordPolls,
  followChoices,
  followRemovals,
  recoverSummaries,
  autoSync,
];
