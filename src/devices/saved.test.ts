import fc from 'fast-check';
import {startTestApp} from '../../test/app';
import {mainReading} from './families';
import {firstName, nameRule} from './names';
import {removeDevice, renameDevice, saveDevice} from './saved';
import {deviceRemoved, devices} from './state';

const INFO = {
  serial: 'T1',
  family: 'tank',
  model: 'T1',
  fw: '1.0.0',
  name: 'Roof',
};
const ADDRESS = {host: '127.0.0.9', port: 8080};

async function withSavedTank() {
  const running = await startTestApp();
  const first = saveDevice(running.app, {
    info: INFO,
    address: ADDRESS,
    setupSsid: 'Tank-1',
  });
  return {...running, first};
}

test('saving again keeps the name, the day it was added and its port', async () => {
  const {app, first, restart} = await withSavedTank();
  renameDevice(app, 'T1', 'Garden');
  saveDevice(app, {info: {...INFO, fw: '1.1.0'}, address: null});
  const again = await restart();
  expect(devices.one(again.app.getState(), 'T1')).toEqual({
    ...first,
    name: 'Garden',
    renamed: true,
    firmwareVersion: '1.1.0',
    ip: null,
  });
});

test.each([
  ['  Cold\n room  ', 'Cold room'],
  ['🧊'.repeat(40), '🧊'.repeat(40)],
  ['x'.repeat(41), 'Roof'],
  [' \t', 'Roof'],
  ['\u200b \u200f', 'Roof'],
  ['\u202eCellar', 'Cellar'],
  ['خزان\u200c 2', 'خزان\u200c 2'],
])('renaming to %j leaves the name %j', async (typed, name) => {
  const {app} = await withSavedTank();
  expect(renameDevice(app, 'T1', typed).ok).toBe(name !== 'Roof');
  expect(devices.one(app.getState(), 'T1').name).toBe(name);
});

test('whatever a device calls itself gives a name that fits the rule', () => {
  const text = fc.string({unit: 'binary', maxLength: 100, size: 'max'});
  fc.assert(
    fc.property(text, text, (name, serial) => {
      const given = firstName({name, serial});
      expect(nameRule.parse(given)).toBe(given);
    }),
    {seed: 4},
  );
});

test('a removal is told once the device is gone, and lasts', async () => {
  const {app, restart} = await withSavedTank();
  const told = [];
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload}) => told.push(payload, devices.all(app.getState())),
  });
  removeDevice(app, 'T1', {withRecords: true});
  expect(told).toEqual([{serial: 'T1', withRecords: true}, {}]);
  expect(devices.all((await restart()).app.getState())).toEqual({});
});

test.each([
  ['tank', 'depth:cm volume:L level:%', 'level'],
  ['tank', 'battery:% depth:cm volume:L', 'volume'],
  ['tank', 'water:°C depth:cm', 'depth'],
  ['logger', 'humidity:%RH inside:°C outside:°C', 'inside'],
  ['logger', 'pressure:bar co2:ppm', 'pressure'],
])('the main reading of a %s with %s is %s', (family, list, main) => {
  const readings = list.split(' ').map(entry => {
    const [key, unit] = entry.split(':');
    return {key, unit, label: key, value: 1};
  });
  expect(mainReading(family, readings).key).toBe(main);
});
