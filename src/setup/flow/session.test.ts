import {renameDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {eventually, startTestApp, startTestSite} from '../../../test/app';
import {credentialsRule} from '../credentials';
import {drive} from '../testing/drive';

/** Its result is there at the first poll. */
const QUICK = {
  kind: 'tank',
  boxed: true,
  faults: {skipsConnecting: true},
} as const;

const posted = device =>
  device.sent('POST', '/api/wifi').map(({body}) => JSON.parse(body));

async function start(options = {}) {
  const site = await startTestSite({delays: {join: 0}});
  const started = await startTestApp({site});
  const {app} = started;
  const tank = await site.add({...QUICK, ...options});
  const saved = (device = tank) => devices.one(app.getState(), device.serial);
  return {...started, ...drive(app), tank, saved};
}

test('a code leads through Joining, Reading and Ready to a saved device that reports', async () => {
  const {app, site, tank, states, scan, send, saved} = await start({
    accessPoint: {ssid: 'Tank:1', key: '12345678;90'},
  });
  expect((await scan(tank.setupCode)).phoneSsid).toBe(site.wifi.ssid);
  expect([...new Set(states.map(({step}) => step.stage ?? step.name))]).toEqual(
    ['joining', 'reading', 'ready', 'form'],
  );
  expect((await send(site.wifi)).step.name).toBe('done');
  expect(saved()).toMatchObject({ip: tank.address.host, setupSsid: 'Tank:1'});
  expect(tank.sent('POST', '/api/wifi')).toMatchObject([
    {route: 'accessPoint'},
  ]);
  await eventually(() =>
    expect(app.getState().presence[tank.serial]).toBe(true),
  );
});

test('an access point that is gone for good after one "connecting" is success by mDNS', async () => {
  const {site, tank, scan, send, saved} = await start({
    faults: {accessPointVanishes: 'forGood'},
  });
  await scan(tank.setupCode);
  expect((await send(site.wifi)).step).toMatchObject({isConfirmed: true});
  expect(saved().ip).toBe(tank.address.host);
});

test('names that differ by a space are separate rows, and exact bytes are sent', async () => {
  const names = ['Site ', 'Site', 'Café 🧊', 'n'.repeat(32)];
  const {site, setup, scan, send} = await start();
  const password = ' pässword ';
  site.networks = names.map(ssid => ({ssid, password, rssi: -50}));
  for (const ssid of names) {
    const device = await site.add(QUICK);
    const {networks} = await scan(device.setupCode);
    expect(networks.map(network => network.ssid)).toEqual(names);
    await send({ssid, password});
    expect(posted(device)).toEqual([{ssid, password}]);
    setup.scanAgain();
    setup.forgetNetwork();
  }
});

test('the form refuses what Wi-Fi cannot hold, and sends nothing', async () => {
  const {site, tank, setup, scan} = await start();
  await scan(tank.setupCode);
  function marked(ssid, password) {
    setup.send({ssid, password});
    const {error} = credentialsRule(setup.get()).safeParse({ssid, password});
    return [...new Set(error.issues.flatMap(({path}) => path))];
  }
  for (const ssid of ['', 'a'.repeat(33), 'é'.repeat(17)]) {
    expect(marked(ssid, '12345678')).toEqual(['ssid']);
  }
  for (const password of ['', '1234567', 'p'.repeat(64)]) {
    expect(marked(site.wifi.ssid, password)).toEqual(['password']);
  }
  expect(setup.get().step.name).toBe('form');
});

test('an open network is sent no password, whatever was typed before', async () => {
  const {tank, setup, scan} = await start();
  await scan(tank.setupCode);
  setup.send({ssid: 'Guest', password: 'left-in-the-field'});
  await eventually(() =>
    expect(posted(tank)).toEqual([{ssid: 'Guest', password: ''}]),
  );
});

test('the scan is merged by name, strongest first, with no empty names', async () => {
  const heard = (ssid, rssi) => ({ssid, rssi, secure: true});
  const scanned = [
    heard('Far', -70),
    ...[-80, -45, -60].map(rssi => heard('Site', rssi)),
    ...['', '', '\0\0'].map(ssid => heard(ssid, -30)),
  ];
  const {tank, scan} = await start({faults: {scan: scanned}});
  expect((await scan(tank.setupCode)).networks).toEqual([
    heard('Site', -45),
    heard('Far', -70),
  ]);
});

test('after a failed scan a hidden network can be typed, and Rescan works', async () => {
  const {site, tank, setup, scan, send, until} = await start({
    faults: {scan: 'fails'},
  });
  site.wifi.hidden = true;
  expect((await scan(tank.setupCode)).listing).toBe('failed');
  tank.heal();
  setup.rescan();
  const {networks} = await until(({listing}) => listing === 'done');
  expect(networks.map(({ssid}) => ssid)).toEqual(['Guest', 'Next door']);
  expect((await send(site.wifi)).step.name).toBe('done');
});

test('a redirect is not followed with the password', async () => {
  const {site, tank, scan, send} = await start();
  await scan(tank.setupCode);
  tank.set({badReply: 'redirect', badReplyPath: '/api/wifi'});
  expect((await send(site.wifi)).error.detail).toMatch('HTTP 307');
  expect(tank.received.filter(({method}) => method === 'POST')).toHaveLength(1);
});

test('the next device gets the same network unasked, until setup is left', async () => {
  const {app, site, tank, setup, scan, send} = await start();
  const [second, third] = await Promise.all([1, 2].map(() => site.add(QUICK)));
  await scan(tank.setupCode);
  await send(site.wifi);
  setup.scanAgain();
  expect(await scan(second.setupCode)).toMatchObject({
    step: {name: 'done'},
    finished: [{serial: tank.serial}, {serial: second.serial}],
  });
  setup.close();
  expect(await drive(app).scan(third.setupCode)).toMatchObject({
    step: {name: 'form'},
    keptSsid: null,
  });
  expect(posted(third)).toEqual([]);
});

test('a kept network that fails brings the form, where an empty password is the kept one', async () => {
  const {site, tank, setup, scan, send, until} = await start();
  const far = await site.add(QUICK);
  far.set({wifiResult: 'no_ap'});
  await scan(tank.setupCode);
  await send(site.wifi);
  setup.scanAgain();
  expect((await scan(far.setupCode)).error.reason).toBe('no_ap');
  await until(({networks}) => networks.length > 0);
  far.heal();
  await send({ssid: site.wifi.ssid, password: ''});
  expect(posted(far)).toEqual([...posted(tank), ...posted(tank)]);
});

test.each([undefined, 'missing'])(
  'a device that answers here already is offered, with TXT %s',
  async txt => {
    const {app, platform, tank, saved} = await start({
      boxed: false,
      faults: {txt},
    });
    const info = jest.spyOn(app.client, 'info');
    const {setup, scan} = drive(app);
    await new Promise(setImmediate);
    await Promise.all(info.mock.results.map(({value}) => value));
    expect((await scan(tank.setupCode)).step.name).toBe('known');
    setup.addKnown();
    expect(saved().ip).toBe(tank.address.host);
    expect(platform.wifi.joins).toEqual([]);
  },
);

test("reconfiguring refuses another device's label, and keeps the name", async () => {
  const {app, site, tank, addSaved, saved} = await start();
  const fridge = await addSaved({kind: 'fridge'});
  renameDevice(app, fridge.serial, 'Ward 3');
  const {addedAt} = saved(fridge);
  const {scan, send} = drive(app, fridge.serial);
  expect((await scan(tank.setupCode)).error).toMatchObject({
    reason: 'otherLabel',
    detail: expect.stringContaining(tank.serial),
  });
  await scan(fridge.setupCode);
  expect((await send(site.wifi)).step.name).toBe('done');
  expect(saved(fridge)).toMatchObject({name: 'Ward 3', addedAt});
});
