import {raiseAlert} from 'monitors';
import type {AppContext} from 'runtime/context';
import {downloadChanged, downloadKey, downloadsUnderWay, files} from './state';

/** Says which of these downloads, still on record at start-up, ended with the app. */
export function tellOfCutDownloads(
  app: AppContext,
  left: ReturnType<typeof downloadsUnderWay.all>,
): void {
  const cut = new Map<string, {at: number; names: string[]}>();
  for (const [fileId, {serial, name, at}] of Object.entries(left)) {
    const key = downloadKey(serial, name);
    const state = app.getState();
    if (!files.one(state, fileId) && !state.downloads[key]) {
      const ofDevice = cut.get(serial) ?? {at, names: []};
      ofDevice.names.push(name);
      cut.set(serial, ofDevice);
      const download = {state: 'failed', failure: 'appClosed'} as const;
      app.dispatch(downloadChanged({key, download}));
    }
    app.dispatch(downloadsUnderWay.drop(fileId));
  }
  for (const [serial, {at, names}] of cut) {
    raiseAlert(app, serial, {
      kind: 'downloadCut',
      figures: {names},
      start: at,
      end: at,
    });
  }
}
