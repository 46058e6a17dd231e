import {devices} from 'devices/state';
import {drive} from '../testing/drive';
import {FAR, GUEST, OLD, SITE, startWorld} from '../testing/world';

const WRONG = {...SITE, password: 'not-the-password'};
const wait = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A device whose form is open. One with a network is being reconfigured. */
async function atForm(options: any = {}) {
  const world = await startWorld();
  const isSaved = options.isSaved ?? !!options.network;
  const device = world.add({...options, isSaved});
  const {serial} = device;
  await wait(20_000);
  const {setup} = drive(world.app, isSaved ? serial : undefined);
  setup.scan(device.code);
  await wait(1000);
  expect(setup.get().step.name).toBe('form');
  return {
    ...world,
    device,
    setup,
    saved: () => devices.one(world.app.getState(), serial),
    async send(credentials, ms = 44_000) {
      setup.send(credentials);
      await wait(ms);
      return setup.get();
    },
  };
}

test('a device that stays "connecting" times out at 45 s, and can be checked again', async () => {
  const {send, setup, device, phone, saved} = await atForm({joinMs: 50_000});
  expect((await send(SITE, 45_000)).step.name).toBe('waiting');
  await wait(500);
  expect(setup.get().step.name).toBe('timedOut');
  expect(saved()).toBeUndefined();
  expect(phone.isBound).toBe(false);

  setup.checkAgain();
  await wait(6000);
  expect(setup.get().step).toMatchObject({name: 'done', isConfirmed: true});
  expect(device.posts).toHaveLength(1);
});

test('Ready waits out a link that drops at 1 s and is back at 3 s', async () => {
  const {app, add, phone} = await startWorld();
  const {setup} = drive(app);
  const info = jest.spyOn(app.client, 'info');
  phone.joinMs = 0;
  // The device starts to serve only after the link has gone.
  phone.loss = 2;
  setup.scan(add().code);
  await wait(1000);
  expect(info).toHaveBeenCalled();
  const {joined} = phone;
  Object.assign(phone, {joined: null, loss: 0});
  await wait(2000);
  expect(setup.get().step.stage).toBe('reading');
  phone.joined = joined;
  await wait(600);
  expect([setup.get().step.name, phone.joins]).toEqual(['form', 1]);
});

test('the state is polled every 2 s', async () => {
  const {send, app} = await atForm({joinMs: 60_000});
  await send(SITE, 1000);
  const status = jest.spyOn(app.client, 'status');
  await wait(20_000);
  expect(status).toHaveBeenCalledTimes(10);
});

test('a leftover "wrong_password" does not fail the right password', async () => {
  const {send, saved} = await atForm({faults: {staleWifiPolls: 1}});
  expect((await send(WRONG)).error.reason).toBe('wrong_password');
  expect((await send(SITE)).step.name).toBe('done');
  expect(saved().ip).toBe('127.0.0.10');
});

test('a leftover "connected" does not pass a wrong password', async () => {
  const {send} = await atForm({network: OLD, faults: {staleWifiPolls: 3}});
  expect((await send(WRONG)).error.reason).toBe('wrong_password');
});

test.each([
  ['on the site network', OLD],
  ['by rejoining', GUEST],
])(
  'a leftover "connected" that outlasts 10 s is found out %s',
  async (_, network) => {
    const {send} = await atForm({network, faults: {staleWifiPolls: 6}});
    expect((await send(WRONG)).error.reason).toBe('wrong_password');
  },
);

test('a "connected" that never changed leaves the new network unconfirmed', async () => {
  const faults = {skipsConnecting: true};
  const {send} = await atForm({network: OLD, faults, joinMs: 0});
  expect(await send(SITE, 11_000)).toMatchObject({
    step: {name: 'done', isConfirmed: false},
    keptSsid: null,
  });
});

test('a new state that never went through "connecting" counts after 10 s', async () => {
  const faults = {skipsConnecting: true};
  const {send, setup} = await atForm({faults, joinMs: 0});
  await send(WRONG);
  expect((await send(SITE, 9500)).step.name).toBe('waiting');
  await wait(1500);
  expect(setup.get().step).toMatchObject({name: 'done', isConfirmed: true});
});

test('a wrong password is learned by rejoining an access point that went', async () => {
  const faults = {accessPointVanishes: 'whileConnecting'};
  const {send, phone, saved} = await atForm({faults});
  expect((await send(WRONG)).error.reason).toBe('wrong_password');
  expect(phone.joins).toBe(2);
  expect(saved()).toBeUndefined();
  expect((await send(SITE)).step).toMatchObject({isConfirmed: true});
});

test('a slow device is found although its access point cannot be rejoined', async () => {
  const faults = {accessPointVanishes: 'forGood'};
  const {send, phone} = await atForm({faults, joinMs: 38_000});
  phone.joinMs = 120_000;
  expect((await send(SITE)).step.name).toBe('done');
});

test('a reconfigured device that is only found is unconfirmed, unless it owns up to a failure', async () => {
  const faults = {accessPointVanishes: 'forGood'};
  const right = await atForm({network: OLD, faults});
  expect(await right.send(SITE)).toMatchObject({
    step: {name: 'done', isConfirmed: false},
    keptSsid: null,
  });
  const wrong = await atForm({network: OLD, faults});
  expect((await wrong.send(WRONG)).error.reason).toBe('wrong_password');
});

test('a device on another network is saved with no address', async () => {
  const {send, saved, app} = await atForm();
  expect((await send(GUEST)).step).toMatchObject({isConfirmed: true});
  expect(saved()).toMatchObject({ip: null, setupSsid: 'AP-T1'});
  expect(app.services.poller.isPolling()).toBe(true);
});

test('leaving after "connected" still saves the device', async () => {
  const {send, setup, saved} = await atForm();
  expect((await send(GUEST, 6000)).step.stage).toBe('locating');
  setup.close();
  await wait(0);
  expect(saved()).toMatchObject({ip: null});
});

test('credentials whose reply was lost are not sent again, and still succeed', async () => {
  const {send, device} = await atForm({faults: {post: 'unanswered'}});
  expect((await send(SITE)).step.name).toBe('done');
  expect(device.posts).toHaveLength(1);
});

test('credentials that never arrived do not take the old "connected" for theirs', async () => {
  const {send} = await atForm({network: OLD, faults: {post: 'neverArrives'}});
  expect((await send(SITE)).error.reason).toBe('notReceived');
});

test('a reconfigured device that goes before it replies is unconfirmed, not failed', async () => {
  const {send, phone, setup} = await atForm({
    network: OLD,
    faults: {post: 'unanswered', skipsConnecting: true},
    joinMs: 0,
  });
  await send(SITE, 1000);
  phone.joined = null;
  await wait(20_000);
  expect(setup.get().step).toMatchObject({name: 'done', isConfirmed: false});
});

test("nothing is sent once the phone has slipped onto another device's network", async () => {
  const {send, add, phone, device} = await atForm();
  const other = add();
  phone.joined = phone.strayTo = other;
  expect(await send(SITE)).toMatchObject({
    step: {name: 'blocked'},
    error: {reason: 'otherDevice'},
  });
  expect([...other.posts, ...device.posts]).toEqual([]);
  expect(phone.isBound).toBe(false);
});

test('time that the app spent asleep is not held against the device', async () => {
  const {send, setup} = await atForm({joinMs: 50_000});
  await send(SITE, 1000);
  jest.setSystemTime(Date.now() + 60_000);
  await wait(55_000);
  expect(setup.get().step.name).toBe('done');
});

test('a label acts again only after it has left the view', async () => {
  const {setup, device, phone} = await atForm();
  setup.scanAgain();
  for (let frame = 0; frame < 30; frame++) {
    await wait(100);
    setup.scan(device.code);
  }
  expect(setup.get().error.reason).toBe('repeatedLabel');
  await wait(3500);
  setup.scan(device.code);
  await wait(1000);
  expect([setup.get().step.name, phone.joins]).toEqual(['form', 2]);
});

describe('a device that says "connected" after falling back', () => {
  const faults = {fallsBackAsConnected: true};

  test.each([OLD, FAR])('to $ssid is not confirmed', async network => {
    const {send} = await atForm({network, faults});
    expect(await send(WRONG)).toMatchObject({
      step: {name: 'done', isConfirmed: false},
      keptSsid: null,
    });
  });

  test('is confirmed when it comes within reach at a new address', async () => {
    const {send} = await atForm({network: FAR, faults});
    expect((await send(SITE)).step.isConfirmed).toBe(true);
  });
});

test.each([true, false])(
  'a device whose router has gone is connected once it is found (saved: %s)',
  async isSaved => {
    const faults = {accessPointVanishes: 'forGood'};
    const {send} = await atForm({state: 'no_ap', isSaved, faults});
    expect((await send(SITE)).step.isConfirmed).toBe(true);
  },
);

test.each([{network: FAR}, {state: 'no_ap'}])(
  'a device in service elsewhere gets the kept network only after a tap: %j',
  async options => {
    const {send, setup, add} = await atForm();
    const other = add(options);
    await send(SITE);
    setup.scanAgain();
    setup.scan(other.code);
    await wait(20_000);
    expect([setup.get().error.reason, other.posts]).toEqual(['inService', []]);
    await send({ssid: SITE.ssid, password: ''});
    expect(other.radio.network).toBe(SITE);
  },
);

test('the form does not come back for a device that has lost power since it timed out', async () => {
  const {send, setup, device} = await atForm({joinMs: 90_000});
  expect((await send(SITE, 46_000)).step.name).toBe('timedOut');
  device.radio.accessPointUp = false;
  setup.connect();
  await wait(1000);
  expect(setup.get().step.name).toBe('blocked');
});
