/** What the person can say about a device's logs and sensors. History follows by itself. */
import {inOrder, shifted} from 'analysis/history/calibration';
import type {AppContext} from 'runtime/context';
import {selectCalibrations, selectChoices} from './selectors';
import {
  historyChoices,
  withCorrection,
  type Choices,
  type Correction,
} from './state';
import type {Point} from 'analysis/series';

export function choose(
  app: AppContext,
  serial: string,
  change: Partial<Choices>,
) {
  app.dispatch(
    historyChoices.put(serial, {
      ...selectChoices(app.getState(), serial),
      ...(change.zone && {zoneIsAssumed: false}),
      ...change,
    }),
  );
}

export function correctColumn(
  app: AppContext,
  serial: string,
  correction: Correction,
) {
  const {corrections} = selectChoices(app.getState(), serial);
  choose(app, serial, {corrections: withCorrection(corrections, correction)});
}

/**
 * Makes a raw reading equal a reference, both in the series' unit. The offset
 * counts from that reading on, and never from before an earlier calibration.
 */
export function addCalibration(
  app: AppContext,
  serial: string,
  key: string,
  raw: Point,
  reference: number,
) {
  const state = app.getState();
  const earlier = selectCalibrations(state, serial, key).slice(-1)[0];
  const now = Date.now();
  const calibration = {
    key,
    from: Math.max(Math.min(raw.time, now), earlier?.from ?? -Infinity),
    offset: shifted(reference, -raw.value),
    madeAt: Math.max(now, (earlier?.madeAt ?? 0) + 1),
  };
  const {calibrations} = selectChoices(state, serial);
  choose(app, serial, {
    calibrations: [...calibrations, calibration].sort(inOrder),
  });
}
