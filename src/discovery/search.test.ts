import {devices} from 'devices/state';
import {afterTest, eventually, startTestApp} from '../../test/app';
import {addDeviceAt} from './add';
import {startSearch} from './search';

/** Searches a site of these stand-ins until `count` rows have had their answer. */
async function searchAmong(all, count = all.length) {
  const running = await startTestApp();
  const standIns = [];
  for (const options of all) {
    standIns.push(await running.site.add({kind: 'fridge', ...options}));
  }
  const shown = [];
  afterTest(startSearch(running.app, ({results}) => shown.push(results)));
  const results = await eventually(() => {
    expect(shown.at(-1).filter(({state}) => state !== 'asking')).toHaveLength(
      count,
    );
    return shown.at(-1);
  });
  return {...running, standIns, shown, results};
}

test('two records with one name and different serials are two rows', async () => {
  const {results} = await searchAmong([
    {serial: 'A', name: 'Fridge'},
    {serial: 'B', name: 'Fridge'},
  ]);
  expect(results.map(({key}) => key)).toEqual(['A', 'B']);
});

test.each(['ipv6First', 'ipv6ThenIpv4'])(
  'IPv4 is used from a record with %s',
  async record => {
    const {results, standIns} = await searchAmong([{faults: {record}}]);
    expect(results).toMatchObject([
      {address: standIns[0].address, state: 'answered'},
    ]);
  },
);

test('records with no usable TXT are read through the device, and one that never resolves is no row', async () => {
  const {results, shown} = await searchAmong(
    [
      {serial: 'A', faults: {txt: 'empty'}},
      {serial: 'B', faults: {txt: 'missing'}},
      {serial: 'C', faults: {txt: 'upperCaseKeys'}},
      {serial: 'D', faults: {txt: {serial: '__proto__'}}},
      {serial: 'E', faults: {record: 'neverResolves'}},
      {serial: 'F', faults: {record: 'ipv6Only'}},
    ],
    4,
  );
  expect(results.map(({key, family}) => `${key} ${family}`)).toEqual([
    'A logger',
    'B logger',
    'C logger',
    'D logger',
  ]);
  expect(shown.flat().every(({key}) => /^[A-D]$/.test(key))).toBe(true);
});

test("the device's own serial outranks its record's", async () => {
  const {results} = await searchAmong([
    {serial: 'A', faults: {txt: {serial: 'B', family: 'tank'}}},
    {serial: 'B'},
  ]);
  expect(results).toMatchObject([{key: 'A', family: 'logger'}, {key: 'B'}]);
});

test('a cached record for a device with no power is not responding, and cannot be added', async () => {
  const {app, results} = await searchAmong([
    {
      serial: 'A',
      faults: {record: 'stale', powerOff: true, txt: 'upperCaseKeys'},
    },
  ]);
  expect(results).toMatchObject([
    {key: 'A', family: 'logger', state: 'silent'},
  ]);
  expect((await addDeviceAt(app, results[0])).failure).toMatch("Can't reach");
  expect(devices.all(app.getState())).toEqual({});
});

test('Add follows a device that swapped addresses after the search', async () => {
  const {app, site, results, standIns} = await searchAmong([{}, {}]);
  const [{serial}] = standIns;
  site.swap(standIns[0], standIns[1], {announce: false});
  await addDeviceAt(
    app,
    results.find(({key}) => key === serial),
  );
  expect(Object.values(devices.all(app.getState()))).toMatchObject([
    {id: serial, ip: standIns[0].address.host},
  ]);
});

test('Add saves nothing when the device has left its address to another, or the family is unknown', async () => {
  const {app, site, results, standIns} = await searchAmong([
    {},
    {},
    {family: 'kettle'},
  ]);
  site.swap(standIns[0], standIns[1], {announce: false});
  standIns[0].set({powerOff: true});
  expect((await addDeviceAt(app, results[0])).failure).toMatch(
    'different device',
  );
  expect((await addDeviceAt(app, results[2])).failure).toMatch('not support');
  expect(devices.all(app.getState())).toEqual({});
});
