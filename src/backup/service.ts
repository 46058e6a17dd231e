import {deviceRemoved} from 'devices';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {fail} from 'tools/result';
import {restoreBackup} from './restoreBackup';
import {lastBackups, restoreChanged, restoreUnderWay} from './state';

const ONLY_ROW = 'app';

declare module 'runtime/context' {
  interface Services {
    backup: ReturnType<typeof createBackupService>;
  }
}

/** Runs one restore at a time, to its end, whichever screen is open. */
export function createBackupService(app: AppContext) {
  const {sharing, feedback} = app.platform;
  let running: AbortController | undefined;
  const stopRestore = () => running?.abort();
  app.onStop(stopRestore);
  if (restoreUnderWay.one(app.getState(), ONLY_ROW)) {
    app.dispatch(restoreChanged({result: fail('appClosed')}));
  }
  app.listen({
    actionCreator: deviceRemoved,
    effect({payload: {serial, withRecords}}) {
      withRecords && app.dispatch(lastBackups.drop(serial));
    },
  });

  async function restoreFrom(path: string, signal: AbortSignal) {
    const letSleep = feedback.keepAwake();
    app.dispatch(restoreChanged({progress: 0}));
    app.dispatch(restoreUnderWay.put(ONLY_ROW, true));
    await app.services.storage.save();
    return restoreBackup(app, path, {
      signal,
      onProgress: (done, total) =>
        app.dispatch(restoreChanged({progress: done / total})),
    }).finally(letSleep);
  }

  return {
    /** Restores a file in the app's folder, or else one that the person picks. */
    async restore(kept?: string) {
      if (running) {
        return;
      }
      const {signal} = (running = new AbortController());
      const result = await withTemporaryFile(app, async path =>
        kept || (await sharing.pick(path)) !== null
          ? restoreFrom(kept ?? path, signal)
          : undefined,
      ).catch(
        error => app.log.failure('Opening a backup')(error) ?? fail('notSaved'),
      );
      running = undefined;
      app.dispatch(restoreChanged({result}));
      if (result && !app.signal.aborted) {
        app.dispatch(restoreUnderWay.drop(ONLY_ROW));
      }
    },
    stopRestore,
    /** The result has been seen. */
    forgetResult() {
      if (!running) {
        app.dispatch(restoreChanged({}));
        app.dispatch(restoreUnderWay.drop(ONLY_ROW));
      }
    },
  };
}
