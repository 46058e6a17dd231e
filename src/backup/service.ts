import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {fail} from 'tools/result';
import {restoreBackup} from './restoreBackup';
import {restoreChanged} from './state';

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

  async function restoreFrom(path: string, signal: AbortSignal) {
    const letSleep = feedback.keepAwake();
    app.dispatch(restoreChanged({progress: 0}));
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
    },
    stopRestore,
    /** The result has been seen. */
    forgetResult() {
      if (!running) {
        app.dispatch(restoreChanged({}));
      }
    },
  };
}
