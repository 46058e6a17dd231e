import {PRESETS} from 'analysis/coldChain';
import {linesOf} from 'analysis/reports/testing/sample';
import {restoreBackup} from 'backup/restoreBackup';
import {setProfile} from 'coldChain/actions';
import {profiles} from 'coldChain/state';
import {setNote} from 'devices/placing';
import {renameDevice} from 'devices/saved';
import {FIRST_SITE} from 'devices/sites';
import {strFromU8, unzipSync} from 'fflate';
import {calibrations} from 'history/state';
import {selectLimit, setLimit} from 'monitors/limits/limits';
import {saveTankSettings} from 'tanks/save';
import {selectTankSettings} from 'tanks/selectors';
import {MINUTE} from 'tools/time';
import {simulatedAppPerTest} from '../../test/simulatedApp';
import {BATCHES} from './batches';
import {applyCopy, planCopy} from './copySettings';
import {saveDetails} from './details';

const rig = simulatedAppPerTest();
const state = () => rig.app.getState();
const plan = (from, to) => planCopy(rig.app, state(), from, to);
const texts = (from, to) => plan(from, to).map(({text}) => text);
const [FRIDGE] = Object.values(PRESETS);
const HUMID = {
  reading: 'humidity',
  unit: '%RH',
  low: null,
  high: 80,
  delayMin: 5,
};

async function add(kinds, options = {}) {
  const added = {};
  for (const [serial, kind] of Object.entries(kinds)) {
    added[serial] = await rig.addSaved({serial, kind, ...options});
  }
  await rig.pass(MINUTE);
  return added;
}

async function run(action, serials, controller = new AbortController()) {
  const results = {};
  const file = await rig.finish(
    BATCHES[action](rig.app, serials, {
      signal: controller.signal,
      onProgress() {},
      onResult: (serial, {ok}) => (results[serial] = ok),
    }),
  );
  const entries = file && unzipSync(await rig.platform.disk.read(file.path));
  return {results, entries};
}

test('a profile and limits are copied once and signed, a calibration never, and a tank is skipped', async () => {
  await add({A: 'fridge', B: 'fridge', T: 'tank'});
  setProfile(rig.app, 'A', 'temperature', FRIDGE, 'AB');
  setLimit(rig.app, 'A', HUMID);
  rig.app.dispatch(
    calibrations.put('A', [{key: 'temperature', from: 0, offset: 1}]),
  );

  expect(texts('A', 'T')).toEqual([
    'Skipped Temperature: it has no such reading',
    'Skipped Humidity: it has no such reading',
  ]);
  applyCopy(rig.app, plan('A', 'B'), 'CD');
  expect(profiles.of(state(), 'B')).toMatchObject([
    {profile: FRIDGE, initials: 'CD'},
  ]);
  expect(selectLimit(state(), 'B', 'humidity')).toMatchObject(HUMID);
  expect(calibrations.one(state(), 'B')).toBeUndefined();
  expect(plan('A', 'B')).toEqual([]);
});

test('a probe that is not in use stays so, and takes none out of use', async () => {
  await add({A: 'fridge', B: 'fridge'});
  setProfile(rig.app, 'A', 'temperature', FRIDGE);
  setProfile(rig.app, 'B', 'temperature', null);
  expect(texts('A', 'B')).toEqual([
    expect.stringMatching(/^Skipped.*not in use/),
  ]);
  expect(plan('B', 'A')).toEqual([]);
});

test("a tank keeps its own size, and takes no level in litres or sensor's height from another", async () => {
  await add({A: 'tank', B: 'tank', C: 'tank', D: 'tank'});
  const setup = {shape: 'capacity', capacityLitres: 5000, heightCm: 200};
  const levels = {unit: 'L', low: 800, high: null};
  const small = {
    setup: {...setup, capacityLitres: 500},
    levels: {unit: '%', low: 10, high: null},
  };
  saveTankSettings(rig.app, 'A', {setup, levels});
  saveTankSettings(rig.app, 'C', small);
  ['B', 'C'].forEach(serial => applyCopy(rig.app, plan('A', serial)));
  expect(selectTankSettings(state(), 'B')).toMatchObject({setup, levels});
  expect(selectTankSettings(state(), 'C')).toMatchObject(small);

  saveTankSettings(rig.app, 'A', {
    setup: {...setup, sensorToBottomCm: 220},
    levels: small.levels,
  });
  applyCopy(rig.app, plan('A', 'D'));
  expect(selectTankSettings(state(), 'D')).toMatchObject({
    setup: {shape: 'none'},
    levels: small.levels,
  });
});

test('a level is listed as it was entered', async () => {
  await add({A: 'tank', B: 'tank'});
  saveTankSettings(rig.app, 'A', {
    setup: {shape: 'none'},
    levels: {unit: '%', low: 22.5, high: 99.5},
  });
  expect(texts('A', 'B')).toEqual(['Low level 22.5%, high level 99.5%']);
});

test('a dead device stops no other sync, and Cancel starts no more', async () => {
  const {A} = await add({A: 'fridge', B: 'fridge', C: 'fridge', D: 'fridge'});
  A.set({powerOff: true});
  const all = ['A', 'B', 'C', 'D'];
  expect((await run('sync', all)).results).toEqual({
    A: false,
    B: true,
    C: true,
    D: true,
  });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 5);
  const {results} = await run('sync', ['B', 'C', 'D', 'A'], controller);
  expect(results).toEqual({B: false, C: false, D: false});
});

test('an export has a CSV for each device with readings, under a name that is no path', async () => {
  await add({A: 'fridge', B: 'fridge'}, {logDays: 1, name: 'Fridge'});
  await add({E: 'fridge'}, {faults: {powerOff: true}});
  renameDevice(rig.app, 'B', '../up/Kühl');
  const {results, entries} = await run('export', ['A', 'E', 'B']);
  expect(results).toEqual({A: true, E: false, B: true});
  expect(Object.keys(entries)).toEqual(['Fridge A.csv', 'up_Kühl B.csv']);
  const lines = strFromU8(entries['Fridge A.csv']).split('\r\n');
  expect(lines[0]).toContain('Temperature (°C)');
  expect(lines.length).toBeGreaterThan(90);
});

test('a handover holds the PDF and a backup that restores', async () => {
  const {A} = await add({A: 'fridge', B: 'fridge'});
  setProfile(rig.app, 'A', 'temperature', FRIDGE);
  setNote(rig.app, 'A', 'Pharmacy');
  saveDetails(rig.app, FIRST_SITE, {
    name: 'Clinic',
    address: '1 High Street',
    programme: 'V-17',
  });
  const {entries} = await run('handover', ['A', 'B']);
  const [pdf, backup] = Object.values(entries);
  const text = linesOf(pdf).join(' ');
  for (const part of [
    'Clinic',
    '1 High Street',
    'V-17',
    A.name,
    'Pharmacy',
    A.model,
    A.fw,
    'dBm',
    '2 °C to 8 °C',
    'No limits are set',
    'Received by',
  ]) {
    expect(text).toContain(part);
  }
  await rig.platform.disk.write('copy', backup);
  expect((await rig.finish(restoreBackup(rig.app, 'copy'))).value.devices).toBe(
    2,
  );
});
