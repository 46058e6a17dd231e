import {saveDevice} from 'devices/saved';
import {advertsOf} from 'simulator/adverts';
import {MINUTE} from 'tools/time';
import {simulatedAppPerTest} from '../../test/simulatedApp';
import {diagnose} from './diagnose';

const SILENT = {silent: true, record: 'absent'};

const rig = simulatedAppPerTest();
const switchOff = device => device.set(SILENT);
const last = status => async fridge => {
  Object.assign(fridge, status);
  await rig.pass(6000);
  switchOff(fridge);
};

const CASES = {
  offWifi: ['-', () => rig.platform.network.set({onWifi: false})],
  noPower: ['++--', switchOff],
  flatBattery: ['++--', last({batteryPct: 3})],
  weakSignal: ['++--', last({rssi: -88})],
  allSilent: ['++--', (...both) => both.forEach(switchOff)],
  otherNetwork: [
    '+---',
    (...both) => {
      both.forEach(switchOff);
      rig.platform.network.set({ip: '127.10.0.2'});
    },
  ],
  addressTaken: ['++--', fridge => Object.assign(fridge, {serial: 'stranger'})],
  badReply: [
    '+++-',
    fridge => fridge.set({badReply: 'wrongShape', badReplyPath: '/api/status'}),
  ],
  neverFound: [
    '+---',
    fridge => {
      switchOff(fridge);
      saveDevice(rig.app, {info: fridge.info, address: null});
    },
  ],
};

/** Gives the cause, and a + or - for each check that was made. */
async function askWhy(meanwhile = () => {}) {
  let checks = '';
  const cause = diagnose(rig.app, 'LG-1001', rig.app.signal, ({passed}) => {
    checks += passed ? '+' : '-';
  });
  await rig.pass(1);
  meanwhile();
  await rig.pass(20_000);
  return [await cause, checks];
}

beforeEach(() => rig.platform.network.set({ip: '127.9.0.200'}));

test.each(Object.keys(CASES))('names %s', async cause => {
  const [checks, goWrong] = CASES[cause];
  const both = [await rig.addSaved(), await rig.addSaved()];
  await rig.pass(1000);
  await goWrong(...both);
  await rig.pass(MINUTE);
  expect(await askWhy()).toEqual([cause, checks]);
});

test('names a flat battery after the app was killed', async () => {
  const fridge = await rig.addSaved({batteryPct: 60});
  await rig.pass(MINUTE);
  fridge.batteryPct = 3;
  await rig.kill(60 * MINUTE);
  await rig.pass(MINUTE);
  switchOff(fridge);
  await rig.kill(60 * MINUTE);
  await rig.pass(MINUTE);
  expect(await askWhy()).toEqual(['flatBattery', '++--']);
});

test('names a record that outlived its device', async () => {
  const fridge = await rig.addSaved();
  const [record] = advertsOf(fridge);
  switchOff(fridge);
  await rig.pass(MINUTE);
  const announce = () => rig.platform.mdns.report(record);
  expect(await askWhy(announce)).toEqual(['announcedOnly', '+++-']);
});

test('names the local network permission where nothing was ever seen', async () => {
  rig.platform.permissions.guardsLocalNetwork = true;
  await rig.addSaved({faults: SILENT});
  await rig.addSaved({faults: SILENT});
  await rig.pass(MINUTE);
  expect(await askWhy()).toEqual(['localNetwork', '++--']);
});

test('follows a device that moved unheard', async () => {
  const fridge = await rig.addSaved({faults: SILENT});
  await rig.pass(MINUTE);
  await fridge.move();
  // With no announcement.
  Object.assign(fridge.faults, {silent: false, record: undefined});
  expect(await askWhy()).toEqual(['moved', '++++']);
  expect(rig.isOnline(fridge)).toBe(true);
});
