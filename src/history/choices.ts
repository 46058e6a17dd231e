/** What the person can say about a source's logs and sensors. History follows by itself. */
import {shifted} from 'analysis/history/calibration';
import {findFittingZone} from 'analysis/history/clock';
import type {Point} from 'analysis/series';
import type {AppContext} from 'runtime/context';
import {localZone, UTC} from 'tools/zone';
import {logKey} from './plan';
import {
  selectCalibrations,
  selectChoices,
  selectDeviceTime,
  selectDeviceZone,
  selectPlan,
  selectSummary,
} from './selectors';
import {
  calibrations,
  calibrationWithdrawals,
  historyChoices,
  withCorrection,
  type Choices,
  type Correction,
  type SavedCalibration,
} from './state';
import {columnsOf, spanOf, type LogFile} from './store/catalog';

export function choose(
  app: AppContext,
  source: string,
  change: Partial<Choices>,
) {
  app.dispatch(
    historyChoices.put(source, {
      ...selectChoices(app.getState(), source),
      ...(change.zone && {zoneIsAssumed: false, zoneIsUnknown: false}),
      ...change,
    }),
  );
}

export function correctColumn(
  app: AppContext,
  source: string,
  correction: Correction,
) {
  const {corrections} = selectChoices(app.getState(), source);
  choose(app, source, {corrections: withCorrection(corrections, correction)});
}

/** The person says that a file which cannot be read is no log. */
export function ignoreFile(app: AppContext, source: string, name: string) {
  const {ignored} = selectChoices(app.getState(), source);
  choose(app, source, {ignored: [...ignored, name]});
}

/** Holds a device's newest row against its clock, unless the person chose its zone. Says whether the zone changed. */
export function fitZone(
  app: AppContext,
  serial: string,
  file: LogFile,
  readingAt: number | null,
): boolean {
  const state = app.getState();
  const {zoneIsAssumed, zoneIsUnknown} = selectChoices(state, serial);
  const [column] = columnsOf(file);
  const {last} = spanOf(file);
  const isNewest = selectSummary(state, serial).columns.every(
    one => one.last <= last,
  );
  if (
    !zoneIsAssumed ||
    file.statesZone ||
    file.problem ||
    !column ||
    !isNewest
  ) {
    return false;
  }
  const used = selectDeviceZone(state, serial);
  const fit = findFittingZone([used, localZone(), UTC], {
    newestRow: last,
    interval: column.interval,
    waits: file.waits,
    modifiedAt: file.modifiedAt,
    readingAt,
  });
  const zone = typeof fit === 'string' ? used : fit;
  const isUnknown = fit === 'none';
  if (fit !== 'noEvidence' && (zone !== used || isUnknown !== zoneIsUnknown)) {
    choose(app, serial, {
      zone: zone.name,
      zoneIsAssumed: true,
      zoneIsUnknown: isUnknown,
    });
  }
  return zone !== used;
}

/** A file begins with its device's choices, and keeps up with its calibrations. Its series are keyed by column. */
export function startFromDevice(
  app: AppContext,
  source: string,
  serial?: string | null,
) {
  const state = app.getState();
  const device = selectChoices(state, serial ?? '');
  if (!historyChoices.one(state, source)) {
    const zone = device.zone ?? localZone().name;
    app.dispatch(historyChoices.put(source, {...device, zone, ignored: []}));
  }
  const {columns} = selectPlan(state, serial ?? '');
  const byColumn = <Item extends {key: string}>(items: Item[]) =>
    items.flatMap(item =>
      columns
        .filter(({seriesKey}) => seriesKey === item.key)
        .map(({id}) => ({...item, key: logKey(id)})),
    );
  const made = byColumn(calibrations.of(state, serial ?? ''));
  const withdrawn = byColumn(calibrationWithdrawals.of(state, serial ?? ''));
  if (made.length > 0) {
    app.dispatch(calibrations.add(state, source, ...made));
    app.dispatch(calibrationWithdrawals.add(state, source, ...withdrawn));
  }
}

/**
 * Makes a raw reading equal a reference, both in the series' unit. The offset
 * counts from that reading on, and never from before an earlier calibration.
 */
export function addCalibration(
  app: AppContext,
  source: string,
  key: string,
  raw: Point,
  reference: number,
  initials = '',
) {
  const state = app.getState();
  const [earlier] = selectCalibrations(state, source, key).slice(-1);
  const [newest] = calibrations.of(state, source).slice(-1);
  const now = selectDeviceTime(state, source, Date.now());
  app.dispatch(
    calibrations.add(state, source, {
      key,
      from: Math.max(Math.min(raw.time, now), earlier?.from ?? -Infinity),
      offset: shifted(reference, -raw.value),
      madeAt: Math.max(Date.now(), (newest?.madeAt ?? 0) + 1),
      initials,
    }),
  );
}

/** Takes back a calibration that was a mistake. The past is read without it, and it stays on record. */
export function withdrawCalibration(
  app: AppContext,
  source: string,
  {key, madeAt}: SavedCalibration,
  signed: {reason: string; initials: string},
) {
  app.dispatch(
    calibrationWithdrawals.add(app.getState(), source, {
      key,
      madeAt,
      at: Date.now(),
      ...signed,
    }),
  );
}
