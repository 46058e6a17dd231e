import {devices} from 'devices';
import {syncEnded} from 'history';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {SECOND} from 'tools/time';
import {savedLog} from './state';

const ONLY_ROW = 'app';
const SAVE_AFTER_MS = 3 * SECOND;

/** A sync that ends as the device's last one did is left out, or a large site would fill the log in an hour. */
function logSyncs(app: AppContext): void {
  const last = new Map<string, string>();
  app.listen({
    actionCreator: syncEnded,
    effect({payload: {serial, ending}}) {
      const failure = app.getState().syncRuns[serial]?.failure;
      const text = strings.help.log.syncEnded(
        ending,
        ending === 'failed' ? failure?.reason : undefined,
      );
      if (last.get(serial) !== text) {
        last.set(serial, text);
        app.log.add(serial, text);
      }
    },
  });
}

function logMoves(app: AppContext): void {
  app.listen({
    actionCreator: devices.put,
    effect({payload: {id, row}}, {getOriginalState}) {
      const before = devices.one(getOriginalState(), id);
      if (before && row.ip !== null && row.ip !== before.ip) {
        app.log.add(id, strings.help.log.moved(row.ip));
      }
    },
  });
}

/** Carries the app's log across restarts. */
export function keepLog(app: AppContext): void {
  const {log, platform, services} = app;
  log.addEarlier(savedLog.one(app.getState(), ONLY_ROW) ?? []);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    clearTimeout(timer);
    timer = undefined;
    app.dispatch(savedLog.put(ONLY_ROW, log.entries()));
    // A save that fails is itself logged, and storage tries again by itself.
    if (!app.getState().storageHealth.unsaved) {
      void services.storage.save();
    }
  }
  app.onStop(
    log.subscribe(() => (timer ??= setTimeout(save, SAVE_AFTER_MS))),
    platform.appState.onChange(
      active => !active && timer !== undefined && save(),
    ),
    () => clearTimeout(timer),
  );
  logSyncs(app);
  logMoves(app);
}
