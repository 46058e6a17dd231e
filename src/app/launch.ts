import type {Platform} from 'platform/contracts';
import {type RunningApp, startApp} from './startApp';

/**
 * Starts the app for the life of the process, whatever becomes of its screens.
 * The result gives that one app, and tries again if storage could not be read.
 */
export function launch(platform: Platform): () => Promise<RunningApp> {
  let starting: Promise<RunningApp> | undefined;
  function start() {
    if (!starting) {
      starting = startApp(platform);
      // `App` shows this failure.
      starting.catch(() => (starting = undefined));
    }
    return starting;
  }
  void start();
  return start;
}
