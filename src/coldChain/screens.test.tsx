import {act, fireEvent, screen} from '@testing-library/react-native';
import {saveToMyFiles} from 'files/myFiles';
import {files} from 'files/state';
import {addCalibration} from 'history/choices';
import {settingsChanged} from 'storage/preferences';
import {checks, reviews} from './state';
import {at, calm, csv, SERIAL, startFridge, steady} from './testing/rig';
import {open, press, showApp, type} from './testing/screens';

// Jest has no dynamic import, and cannot read jspdf's ES build.
jest.mock('jspdf', () => require('jspdf/dist/jspdf.node.min.js'));
jest.mock('./reportWriter', () => ({
  loadReportWriter: async () => require('analysis/reports'),
}));

const FRIDGE = /Vaccine fridge(?! \(WHO)/;
const NOTE = 'What happened, and what was done';
const warmAt =
  (...minutes) =>
  minute =>
    minutes.includes(minute) ? 9.5 : calm(minute);

async function show(route, rows = steady(0, 100, warmAt(30, 40))) {
  const fridge = await startFridge();
  await fridge.polls('0:5');
  await fridge.log(rows);
  if (route === 'ColdChain') {
    await fridge.pick();
  }
  await showApp(fridge);
  await open(route, {serial: SERIAL});
  return fridge;
}

async function showLog(text, started = undefined) {
  const fridge = started ?? (await startFridge());
  const saved: any = await saveToMyFiles(fridge.app, {
    serial: SERIAL,
    deviceName: 'Van',
    fileName: 'trip.csv',
    bytes: Buffer.from(text),
  });
  await showApp(fridge);
  await open('LogReport', {fileId: saved.value.id});
  return fridge;
}

test('two taps pick a profile, which judges the past', async () => {
  await show('DeviceDetail');
  await press(/^Cold chain/);
  await press(FRIDGE, 'radio');
  expect(screen.getByText('1 alarm not reviewed')).toBeTruthy();
  expect(screen.getByText(/^Above 8 °C for 20 min, from /)).toBeTruthy();
});

test('a first profile that does not fit the reading is queried', async () => {
  const {probeOf, device, settle} = await show('DeviceDetail');
  device.setReadings([{key: 'temp', label: 'Temp', value: 5, unit: '°C'}]);
  await act(settle);
  await press(/^Cold chain/);
  await press(/^Vaccine freezer/, 'radio');
  expect(screen.getByText(/The probe reads 5.0 °C/)).toBeTruthy();
  await press('Cancel');
  expect(probeOf().profile).toBeUndefined();
  await press(/^Vaccine freezer/, 'radio');
  await press('Use this profile');
  expect(probeOf().profile.id).toBe('vaccine-freezer');
});

test('custom limits are typed in °F, and a slip is marked', async () => {
  const {app, state, probeOf} = await show('DeviceDetail');
  await act(async () =>
    app.dispatch(settingsChanged(state(), {temperatureUnit: '°F'})),
  );
  await press(/^Cold chain/);
  await press(/^Custom limits/, 'radio');
  await type('Highest', '30');
  await press('Save');
  expect(screen.getByText('Must be below the highest')).toBeTruthy();
  await type('Highest', '48.2');
  fireEvent.changeText(screen.getAllByLabelText('Only after')[1], '15');
  expect(
    screen.getByText('Above 48.2 °F for 15 min at a stretch'),
  ).toBeTruthy();
  await press('Save');
  expect(screen.getByText('1 alarm not reviewed')).toBeTruthy();
  expect(probeOf().profile).toMatchObject({
    minC: 2,
    maxC: 9,
    rules: [{limit: 2}, {limit: 9, delayMin: 15}],
  });
});

test('a review needs a note and initials, and the check remembers the initials', async () => {
  const {state, device} = await show('ColdChain');
  await press('Review alarm');
  expect(screen.getByText('Above 8 °C for 20 min')).toBeTruthy();
  await type(NOTE, '  ');
  await press('Save review');
  expect(screen.getByText('Write a short note')).toBeTruthy();
  expect(screen.getByText('Enter your initials')).toBeTruthy();
  expect(reviews.of(state(), SERIAL)).toEqual([]);

  await type(NOTE, 'Door left open');
  await press('Back');
  await press('Keep editing');
  await type('Initials', 'AB');
  await press('Save review');
  expect(screen.getByText('Alarm, reviewed')).toBeTruthy();
  expect(screen.getByText(/^AB, .*: Door left open$/)).toBeTruthy();

  device.set({powerOff: true});
  await press('Daily check');
  expect(screen.getByText('The log could not be read')).toBeTruthy();
  await press('Save check');
  expect(checks.of(state(), SERIAL)).toMatchObject([
    {initials: 'AB', synced: false, verdict: 'alarm', minC: 5, maxC: 9.5},
  ]);
});

test('one note for all leaves out an alarm that came while it was typed', async () => {
  const fridge = await show('ColdChain', steady(0, 100, warmAt(20, 60)));
  await press('Review all 2 with one note');
  expect(screen.getByText(/^Longest: Above 8 °C for 10 min/)).toBeTruthy();
  await act(() => fridge.polls('95:12 96:5'));
  await type(NOTE, 'Restocking');
  await type('Initials', 'AB');
  await press('Save review');
  expect(screen.getByText('1 alarm not reviewed')).toBeTruthy();
  expect(fridge.badge().text).toBe('1 alarm not reviewed');
});

test('the chart opens on an older spike that waits for review, and so does its day', async () => {
  const rows = steady(0, 48 * 60, minute =>
    minute === 18 * 60 ? 15 : calm(minute),
  );
  await show('ColdChain', rows);
  expect(screen.getByText('15.0 °C')).toBeTruthy();
  await press('24 h', 'radio');
  expect(screen.queryAllByText('15.0 °C').length).toBe(0);
  await press(/2026, Alarm$/);
  expect(screen.getByText('10 min outside the range')).toBeTruthy();
});

test('one tap saves and shares the report; a full disk is said, and nothing is shared', async () => {
  const {platform, state} = await show('ColdChain');
  await press('Report');
  await press(/^Last 7 days/, 'radio');
  const {capacity} = platform.disk;
  platform.disk.capacity = 0;
  await press('Save and share PDF');
  expect(screen.getByText(/Not enough storage/)).toBeTruthy();
  expect(platform.sharing.shared).toEqual([]);

  platform.disk.capacity = capacity;
  await press('Save and share PDF');
  expect(screen.getByText('Saved to My Files')).toBeTruthy();
  await press('Share');
  expect(Object.values(files.all(state()))).toMatchObject([
    {type: 'pdf', fileName: expect.stringMatching(/^Ward fridge report 2026-/)},
  ]);
  expect(
    platform.sharing.shared.map(({bytes}) =>
      Buffer.from(bytes).toString('latin1', 0, 5),
    ),
  ).toEqual(['%PDF-', '%PDF-']);
});

test('a log in My Files gets a verdict only with a unit and a profile', async () => {
  const {platform} = await showLog(csv('0:41 10:50 20:41', 'Time,Temperature'));
  await press(FRIDGE, 'radio');
  expect(screen.getByText('Is Temperature in °C or °F?')).toBeTruthy();
  expect(screen.queryByText(/^(No alarm|Alarm)$/)).toBeNull();
  await press('°F', 'radio');
  expect(screen.getByText('10 min outside the range')).toBeTruthy();
  await press('Save and share PDF');
  expect(screen.getByText('Saved to My Files')).toBeTruthy();
  expect(platform.sharing.shared).toHaveLength(1);
});

test("a device's log in My Files is judged with that device's calibration", async () => {
  const fridge = await startFridge();
  await fridge.polls('0:7');
  await fridge.log(steady(0, 100, 7));
  addCalibration(fridge.app, SERIAL, 'temp', {time: at(0), value: 7}, 8.5);
  await fridge.pick();
  await showLog(csv(steady(0, 200, 7)), fridge);
  expect(screen.getByText('1 alarm')).toBeTruthy();
});

test('a log with no temperature says so', async () => {
  await showLog(csv('0:40 10:41', 'Time,Humidity (%RH)'));
  expect(screen.getByText('No temperature in this log')).toBeTruthy();
  expect(screen.queryByText('Save and share PDF')).toBeNull();
});
