/** A small site's records, made through the app's own actions. */
import {PRESETS} from 'analysis/coldChain';
import {deletions} from 'backup';
import {replacements} from 'history';
import {setNote} from 'devices/placing';
import {FIRST_SITE} from 'devices/sites';
import {saveDetails} from 'sites/details';
import {devices, statusReceived} from 'devices/state';
import {setLimit} from 'monitors/limits/limits';
import {exportPeriod} from 'charts/exportPeriod';
import {saveReview, setProfile, signCheck as sign} from 'coldChain/actions';
import {saveCertificate} from 'coldChain/certificates';
import {selectProbesInUse, selectReviews} from 'coldChain/selectors';
import {alarmsToReview} from 'coldChain/summary';
import {setReminder} from 'coldChain/reminders';
import {evaluatedProbe} from 'coldChain/useCase';
import {addCalibration, choose, withdrawCalibration} from 'history/choices';
import {readSeries} from 'history/read';
import {saveLivePoints} from 'history/record';
import {selectCalibrations, selectSeriesList} from 'history/selectors';
import {takeDownloadedFile} from 'history/sources';
import {tankBills, tankSettings} from 'tanks/state';
import {settingsChanged} from 'storage/preferences';
import {MINUTE} from 'tools/time';

export const FRIDGE = 'LG-1';
export const TANK = 'TK-1';
const START = Date.UTC(2026, 2, 2);
export const at = minute => START + minute * MINUTE;
const FIRST_DAY = {start: at(0), end: at(1440)};

/** A row every 10 minutes, by a clock that is two hours ahead of UTC and does not say so. */
export const logOf = (header, values) =>
  `Time,${header}\n` +
  values
    .map((value, row) => {
      const wall = new Date(at(120 + row * 10)).toISOString().slice(0, 16);
      return `${wall.replace('T', ' ')},${value}\n`;
    })
    .join('');

export const FRIDGE_LOG = [5, 5.5, 9, 11.5, 6, 5];

export const deviceRow = (id, name, family, model) => ({
  id,
  name,
  family,
  model,
  firmwareVersion: '1.2.0',
  ip: null,
  port: 80,
  hostname: null,
  lastSeenAt: null,
  addedAt: at(0),
  setupSsid: null,
});

export async function take(app, serial, text, modifiedAt) {
  const {disk} = app.platform;
  await disk.write('download', Buffer.from(text));
  const file = {path: 'download', name: 'log.csv', modifiedAt};
  await takeDownloadedFile(app, serial, file);
  await disk.remove('download');
}

export async function reviewAlarms(app, note, initials) {
  await app.services.monitors.evaluate(FRIDGE);
  const [probe] = selectProbesInUse(app.getState(), FRIDGE);
  const reviews = selectReviews(app.getState(), FRIDGE, probe.key);
  const alarms = alarmsToReview(
    evaluatedProbe(app, FRIDGE, probe),
    reviews,
    Date.now(),
  );
  await saveReview(app, FRIDGE, probe.key, alarms, {note, initials});
}

export const signCheck = (app, initials) =>
  sign(app, FRIDGE, {initials, synced: true});

/**
 * A fridge with a profile, a review, a check, a calibration, a limit and an
 * export, and a tank with its setup. `setClock` must set what `Date.now` gives.
 */
export async function makeRecords(app, setClock) {
  function poll(minute, value) {
    setClock(at(minute));
    const status = {
      readings: [{key: 'temp', label: 'Temperature', value, unit: '°C'}],
      readingAt: at(minute),
      receivedAt: at(minute),
      clockIsWrong: false,
      rssi: -50,
      power: 'mains',
      batteryPct: null,
    };
    app.dispatch(statusReceived({serial: FRIDGE, status}));
  }

  setClock(at(0));
  app.dispatch(settingsChanged(app.getState(), {refreshSeconds: 10}));
  for (const row of [
    deviceRow(FRIDGE, 'Ward fridge', 'logger', 'L200'),
    deviceRow(TANK, 'Rain tank', 'tank', 'T100'),
  ]) {
    app.dispatch(devices.put(row.id, row));
    choose(app, row.id, {zone: '+02:00'});
  }
  saveDetails(app, FIRST_SITE, {name: 'Clinic', address: '', programme: ''});
  setNote(app, FRIDGE, 'Ward 2');
  const before = at(-1440);
  app.dispatch(
    deletions.put(TANK, [{at: before, name: 'Spare', initials: 'AB'}]),
  );
  app.dispatch(
    replacements.put(FRIDGE, [
      {
        serial: 'LG-0',
        model: 'L200',
        until: before,
        from: before,
        keys: [],
        madeAt: before,
        initials: 'AB',
      },
    ]),
  );
  app.dispatch(
    tankBills.put(TANK, [
      {start: at(0), end: at(10), litres: 900, savedAt: at(20)},
    ]),
  );
  app.dispatch(
    tankSettings.put(TANK, {
      setup: {
        shape: 'rectangular',
        dims: {lengthCm: 100, widthCm: 100, heightCm: 200},
        outletCm: 10,
      },
      levels: {unit: '%', low: 25, high: null},
    }),
  );
  setLimit(app, FRIDGE, {
    reading: 'temp',
    unit: '°C',
    low: 1,
    high: 10,
    delayMin: 0,
  });

  poll(60, 5);
  await take(app, FRIDGE, logOf('Temperature (°C)', FRIDGE_LOG), at(50));
  await take(app, TANK, logOf('Level (cm)', [150, 150, 149.5, 149.5]), at(30));
  setProfile(app, FRIDGE, 'temp', PRESETS['vaccine-fridge']);
  await reviewAlarms(app, 'Door left ajar, stock checked', 'AB');
  await signCheck(app, 'AB');
  await saveCertificate(app, FRIDGE, {
    id: 'first',
    number: 'C-1',
    laboratory: 'Acme Lab',
    date: '2026-01-05',
    expiry: '2027-01-05',
    initials: 'AB',
  });
  await setReminder(app, [FRIDGE], {hours: [9, 16], days: [0, 1, 2, 3, 4]});
  poll(61, 5.5);
  addCalibration(app, FRIDGE, 'temp', {time: at(61), value: 5.5}, 5);
  poll(62, 4.5);
  addCalibration(app, FRIDGE, 'log:Door', {time: at(62), value: 1}, 50, 'AB');
  const [slip] = selectCalibrations(app.getState(), FRIDGE, 'log:Door');
  withdrawCalibration(app, FRIDGE, slip, {reason: 'A slip', initials: 'AB'});
  await saveLivePoints(app, FRIDGE);
  const list = selectSeriesList(app.getState(), FRIDGE);
  await exportPeriod(app, FRIDGE, list, FIRST_DAY);
  await app.services.monitors.evaluate(FRIDGE);
  await app.services.monitors.idle();
  await app.services.storage.save();
}

/** A series' first day as `minute:value` pairs. */
export async function readingsOf(app, serial, key, options = undefined) {
  const {times, values} = await readSeries(
    app,
    serial,
    key,
    FIRST_DAY,
    options,
  );
  return Array.from(
    times,
    (time, row) => `${(time - START) / MINUTE}:${values[row]}`,
  ).join(' ');
}
