import {raiseAlert} from 'monitors';
import type {AppContext} from 'runtime/context';
import {otaJobChanged, updatesUnderWay} from './state';

/** An update that is still on record at start-up ended with the app. */
export function tellOfCutUpdates(app: AppContext): void {
  const left = Object.entries(updatesUnderWay.all(app.getState()));
  for (const [serial, {at, during, ...plan}] of left) {
    const failure = {reason: 'appClosed', during} as const;
    raiseAlert(app, serial, {
      kind: 'updateCut',
      figures: {during},
      start: at,
      end: at,
    });
    app.dispatch(
      otaJobChanged({serial, job: {...plan, state: 'failed', during, failure}}),
    );
    app.dispatch(updatesUnderWay.drop(serial));
  }
}
