import {describeAlert} from 'monitors/alerts/kinds';
import {listSources} from 'history';
import {removeDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {pathsOnDisk} from 'files/testing/saved';
import {fetchCatalog} from 'protocol/catalog';
import {eventually, startTestApp} from '../../test/app';
import {offerFor} from './rules';
import {otaJobChanged, STAGES} from './state';

afterEach(() => jest.restoreAllMocks());

async function start(deviceOptions = {}, catalogFaults = {}) {
  const started = await startTestApp();
  const {app, site, platform} = started;
  site.catalog.set(catalogFaults);
  const device = await started.addSaved({
    kind: 'fridge',
    logDays: 1,
    ...deviceOptions,
  });
  const saved = () => devices.one(app.getState(), device.serial);
  const {value: releases} = await fetchCatalog(platform);
  const offer = () => offerFor(saved(), releases);
  const job = () => app.getState().otaJobs[device.serial];
  const {latest} = offer();
  const begin = (options = undefined) =>
    app.services.firmware.start(device.serial, latest, options);

  const realNow = Date.now;
  let ahead = 0;
  const skip = seconds => {
    ahead += seconds * 1000;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  };
  return {
    ...started,
    device,
    saved,
    offer,
    job,
    begin,
    skip,
    sent: () => device.sent('POST', '/api/ota'),
    reaches: state => eventually(() => expect(job().state).toBe(state)),
    /** Runs to the end, while each of the device's answers about it takes six seconds. */
    async update(options = undefined) {
      const {otaStatus} = app.client;
      app.client.otaStatus = (...args) =>
        otaStatus(...args).finally(() => skip(6));
      await begin(options);
      expect(platform.feedback.awake).toBe(0);
      expect(pathsOnDisk(platform)).toEqual([]);
      expect(app.getState().updatesUnderWay).toEqual({});
      return job();
    },
  };
}

test('an update syncs, passes through each state with the screen awake, and is done', async () => {
  const {app, platform, device, saved, sent, begin, reaches, job} = await start(
    {faults: {oneAtATime: true, ota: 'neverReturns'}},
  );
  const states = new Set();
  app.listen({
    actionCreator: otaJobChanged,
    effect: ({payload}) => states.add(payload.job.state),
  });
  const ended = Promise.all([begin(), begin()]);
  await eventually(() => expect(device.running).toBe(false));
  await reaches('rebooting');
  expect(platform.feedback.awake).toBe(1);
  device.fw = '1.3.0';
  device.heal();
  await ended;

  expect([...states]).toEqual([
    'syncing',
    'downloading',
    'transferring',
    'verifying',
    'rebooting',
    'done',
  ]);
  expect(job().state).toBe('done');
  expect(saved().firmwareVersion).toBe('1.3.0');
  expect(platform.feedback.awake).toBe(0);
  expect(sent()).toHaveLength(1);
  expect(sent()[0].headers).toMatchObject({
    'content-length': '524288',
    'x-sha256': expect.stringMatching(/^[\da-f]{64}$/),
  });
  const paths = device.received.map(({path}) => path);
  expect(paths.slice(0, paths.indexOf('/api/ota')).join()).toMatch(
    /\/api\/files\/.*,\/api\/info$/,
  );
});

test('a binary with the wrong hash is corrupt, and nothing is sent', async () => {
  const {update, sent} = await start({}, {corruptHash: true});
  expect((await update()).failure).toEqual({reason: 'corrupt'});
  expect(sent()).toEqual([]);
});

test('a binary that is cut off is not sent', async () => {
  const {update, sent} = await start({}, {download: 'cutOff'});
  expect((await update()).failure).toEqual({
    reason: 'notDownloaded',
    call: {reason: 'cutOff'},
  });
  expect(sent()).toEqual([]);
});

test('a device that resets the link after the last byte and returns in 15 s is done, sent once', async () => {
  const {device, begin, reaches, skip, job, sent} = await start({
    faults: {ota: 'resetsAfterLastByte'},
  });
  const restart = device.restart.bind(device);
  device.restart = meanwhile =>
    restart(async () => {
      await reaches('rebooting');
      skip(15);
      await meanwhile();
    });
  await begin();
  expect(job().state).toBe('done');
  expect(sent()).toHaveLength(1);
});

test('a link that breaks is followed by a question to the device, whatever the progress said', async () => {
  const {app, platform, update} = await start({
    faults: {ota: 'resetsAfterLastByte'},
  });
  const {request} = platform.http;
  jest
    .spyOn(platform.http, 'request')
    .mockImplementation(sent => request({...sent, onUploadProgress() {}}));
  expect((await update({sync: false})).state).toBe('done');
  const steps = app.log.entries().map(({text}) => text);
  expect(steps).toContain('Update to 1.3.0: transferring');
  expect(steps).toContain('Update to 1.3.0: done');
});

test('a device that returns with the old version has failed, and the update is still offered', async () => {
  const {update, offer} = await start({faults: {ota: 'returnsWithOldVersion'}});
  expect((await update()).failure).toEqual({
    reason: 'otherVersion',
    running: '1.2.0',
  });
  expect(offer().kind).toBe('update');
});

test('a device that returns at a new address is found there', async () => {
  const {device, update, saved} = await start({
    faults: {ota: 'returnsAtNewAddress'},
  });
  expect((await update()).state).toBe('done');
  expect(saved()).toMatchObject({
    ip: device.address.host,
    port: device.address.port,
    firmwareVersion: '1.3.0',
  });
});

test('a device that stays away fails after 120 s', async () => {
  const {app, begin, skip, job} = await start({faults: {ota: 'neverReturns'}});
  app.listen({
    actionCreator: otaJobChanged,
    effect: ({payload}) => payload.job.state === 'rebooting' && skip(120),
  });
  await begin();
  expect(job().failure).toEqual({reason: 'notBack'});
});

test.each([
  ['refuses', {reason: 'refused', call: {reason: 'refused', status: 409}}],
  ['failsVerifying', {reason: 'rejected'}],
  ['cutOff', {reason: 'otherVersion'}],
])('a device that %s has failed, and is sent it once', async (ota, failure) => {
  const {update, sent} = await start({faults: {ota}});
  expect((await update()).failure).toMatchObject(failure);
  expect(sent()).toHaveLength(1);
});

test.each([
  [29, 'batteryLow'],
  [null, 'batteryUnknown'],
])('a battery at %s%% blocks the update', async (batteryPct, reason) => {
  const {update, sent} = await start({batteryPct});
  expect((await update()).failure).toEqual({reason});
  expect(sent()).toEqual([]);
});

test.each([
  [
    'the battery runs low',
    ({device}) => (device.batteryPct = 29),
    {reason: 'batteryLow'},
  ],
  [
    'the device gets a later version',
    ({device}) => (device.fw = '2.0.0'),
    {reason: 'notOffered'},
  ],
  [
    'another device takes the address',
    ({site, device}, other) => site.swap(device, other),
    {reason: 'notReached', call: {reason: 'otherDevice'}},
  ],
])(
  'nothing is sent if, during the download, %s',
  async (_, change, failure) => {
    const run = await start({batteryPct: 30});
    const other = await run.site.add({kind: 'fridge'});
    const {disk} = run.platform;
    const {download} = disk;
    disk.download = (...args) =>
      download(...args).finally(() => change(run, other));
    expect((await run.update({sync: false})).failure).toEqual(failure);
    expect([...run.sent(), ...other.sent('POST', '/api/ota')]).toEqual([]);
  },
);

test('a log with no dates is copied to the phone before an update', async () => {
  const {app, device, update} = await start();
  device.setFiles({'log.csv': 'Uptime,Temp (°C)\n60,5.1\n120,5.2\n180,5.1\n'});
  expect((await update()).state).toBe('done');
  expect(await listSources(app, device.serial)).toContainEqual(
    expect.objectContaining({name: 'log.csv', problem: expect.anything()}),
  );
});

test('a sync that fails stops the update, until the person goes on without it', async () => {
  const {update, sent} = await start({faults: {download: 'cutOff'}});
  expect((await update()).failure).toEqual({reason: 'notSynced'});
  expect(sent()).toEqual([]);
  expect((await update({sync: false})).state).toBe('done');
});

test.each([
  ['Cancel', (app, serial) => app.services.firmware.dismiss(serial)],
  [
    'removing the device',
    (app, serial) => removeDevice(app, serial, {withRecords: false}),
  ],
])('%s ends a download, with nothing sent or left', async (_, stop) => {
  const {app, platform, device, begin, job, sent} = await start(
    {},
    {download: 'stalls'},
  );
  const ended = begin({sync: false});
  await eventually(() => expect(job().progressPct).toBeGreaterThan(0));
  stop(app, device.serial);
  await ended;
  expect(job()).toBeUndefined();
  expect(platform.feedback.awake).toBe(0);
  expect([...sent(), ...pathsOnDisk(platform)]).toEqual([]);
});

test.each(STAGES)(
  'a kill while %s is told at the next start, once',
  async during => {
    const {app, device, begin, stop, restart} = await start({
      faults: {ota: 'neverReturns'},
    });
    app.listen({
      actionCreator: otaJobChanged,
      effect: ({payload}) => payload.job.state === during && stop(),
    });
    await begin();
    const next = await restart();
    expect(next.app.getState().otaJobs[device.serial]).toMatchObject({
      state: 'failed',
      during,
      targetVersion: '1.3.0',
      failure: {reason: 'appClosed'},
    });
    const {alerts, otaJobs} = (await next.restart()).app.getState();
    expect(otaJobs).toEqual({});
    const told = alerts[device.serial].map(alert => describeAlert(alert, {}));
    expect(told).toMatchObject([{title: 'Update not finished'}]);
    expect(told[0].body.includes('Nothing was sent')).toBe(
      STAGES.indexOf(during) < STAGES.indexOf('transferring'),
    );
  },
);

test('a full disk stops an update before anything is sent', async () => {
  const {platform, update, sent} = await start();
  platform.disk.freeBytes = async () => 1000;
  expect((await update({sync: false})).failure).toEqual({
    reason: 'notDownloaded',
    call: {reason: 'noSpace'},
  });
  expect(sent()).toEqual([]);
});
