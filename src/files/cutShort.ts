import {raiseAlert} from 'monitors';
import type {AppContext} from 'runtime/context';
import {
  downloadsChanged,
  downloadsUnderWay,
  files,
  selectDownload,
} from './state';

/** Says which of these downloads, still on record at start-up, ended with the app. */
export function tellOfCutDownloads(
  app: AppContext,
  left: ReturnType<typeof downloadsUnderWay.all>,
): void {
  const cut = new Map<string, {at: number; names: string[]}>();
  for (const [rowId, {serial, at, ...row}] of Object.entries(left)) {
    const state = app.getState();
    const names = row.files
      .filter(
        ({id = rowId, name}) =>
          !files.one(state, id) && !selectDownload(state, serial, name),
      )
      .map(({name}) => name);
    if (names.length > 0) {
      cut.set(serial, {
        at,
        names: [...(cut.get(serial)?.names ?? []), ...names],
      });
      app.dispatch(
        downloadsChanged({
          serial,
          names,
          download: {state: 'failed', failure: 'appClosed'},
          left: state.downloads[serial]?.left ?? 0,
        }),
      );
    }
    app.dispatch(downloadsUnderWay.drop(rowId));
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
