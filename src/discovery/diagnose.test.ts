import {pass, wiredAppPerTest} from 'devices/testing/fakeClock';
import {infoOf} from 'devices/testing/wire';
import {recordOf} from 'devices/testing/wiredApp';
import {saveDevice} from 'devices/saved';
import {MINUTE} from 'tools/time';
import {diagnose} from './diagnose';

const rig = wiredAppPerTest();
const switchOff = device => (device.mode = 'silent');
const last = status => async fridge => {
  fridge.status = status;
  await pass(6000);
  switchOff(fridge);
};

const CASES = {
  offWifi: ['-', () => rig.platform.network.set({onWifi: false})],
  noPower: ['++--', switchOff],
  flatBattery: ['++--', last({power: 'battery', batteryPct: 3})],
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
    fridge => (fridge.status = {readings: null, wifiState: null}),
  ],
  neverFound: [
    '+---',
    fridge => {
      switchOff(fridge);
      saveDevice(rig.app, {info: infoOf(fridge), address: null});
    },
  ],
};

/** Gives the cause, and a + or - for each check that was made. */
async function askWhy(meanwhile = () => {}) {
  let checks = '';
  const cause = diagnose(rig.app, 'LG-1', rig.app.signal, ({passed}) => {
    checks += passed ? '+' : '-';
  });
  await pass(1);
  meanwhile();
  await pass(20_000);
  return [await cause, checks];
}

beforeEach(() => rig.platform.network.set({ip: '127.9.0.200'}));

test.each(Object.keys(CASES))('names %s', async cause => {
  const [checks, goWrong] = CASES[cause];
  const both = [rig.addSaved(), rig.addSaved()];
  await pass(1000);
  await goWrong(...both);
  await pass(MINUTE);
  expect(await askWhy()).toEqual([cause, checks]);
});

test('names a record that outlived its device', async () => {
  const fridge = rig.addSaved({mode: 'silent'});
  await pass(MINUTE);
  const announce = () => rig.platform.mdns.report(recordOf(fridge));
  expect(await askWhy(announce)).toEqual(['announcedOnly', '+++-']);
});

test('names the local network permission where nothing was ever seen', async () => {
  rig.platform.permissions.guardsLocalNetwork = true;
  rig.addSaved({mode: 'silent'});
  rig.addSaved({mode: 'silent'});
  await pass(MINUTE);
  expect(await askWhy()).toEqual(['localNetwork', '++--']);
});

test('follows a device that moved unheard', async () => {
  const fridge = rig.addSaved({mode: 'silent'});
  await pass(MINUTE);
  Object.assign(fridge, {host: '127.9.7.7', mode: 'live'});
  expect(await askWhy()).toEqual(['moved', '++++']);
  expect(rig.isOnline(fridge)).toBe(true);
});
