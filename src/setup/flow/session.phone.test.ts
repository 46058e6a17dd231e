/** Setup on the real Wi-Fi, network, mDNS and permission adapters. */
import {devices} from 'devices/state';
import {permissions} from 'platform/permissions';
import {listen, send as reply} from '../../../standin/wire';
import {
  afterTest,
  eventually,
  startTestApp,
  startTestSite,
} from '../../../test/app';
import {startPhone} from '../../../test/native/phone';
import {radio} from '../../../test/native/radio';
import {isAndroid, system} from '../../../test/native/system';
import {createNodePlatform} from '../../../test/nodePlatform';
import {drive} from '../testing/drive';

// The mDNS fake reports its last stop a moment later.
afterAll(() => new Promise(resolve => setTimeout(resolve, 300)));

async function start(faults = {}) {
  const site = await startTestSite();
  const router = await listen({host: '127.0.0.1', port: 0}, (_, response) =>
    reply(response, 404, 'text/html', '<h1>Not found</h1>'),
  );
  afterTest(router.close);
  const phone = startPhone({
    router: router.address,
    onJoin: (ssid, key) => site.join(ssid, key),
    onLeave: () => site.leave(),
  });
  site.onAdvert(phone.announce);
  site.onPhoneMove(() => {
    if (!site.phone.joined && radio.link?.joinedByApp) {
      radio.dropLink();
    }
  });
  const tank = await site.add({kind: 'tank', boxed: true, faults});
  const platform = {
    ...createNodePlatform(site),
    ...phone.adapters,
    permissions,
  };
  const {app} = await startTestApp({site, platform});
  const driver = drive(app);
  afterTest(async () => {
    driver.setup.close();
    await platform.wifi.leave(tank.accessPoint.ssid);
  });
  return {
    ...driver,
    app,
    site,
    tank,
    phone,
    platform,
    goAwayAndReturn(meanwhile) {
      platform.appState.setActive(false);
      meanwhile();
      platform.appState.setActive(true);
    },
    expectBackOnSite: () =>
      eventually(() => {
        expect(radio.isBound()).toBe(false);
        expect(radio.localRoute()).toBe('Site');
        expect(radio.reachesInternet()).toBe(true);
      }),
  };
}

test.each([undefined, 'forGood'])(
  'with mobile data on, the password takes only the setup network (it vanishes: %s)',
  async accessPointVanishes => {
    const {app, site, tank, scan, send, expectBackOnSite} = await start({
      accessPointVanishes,
    });
    await scan(tank.setupCode);
    expect((await send(site.wifi)).step.isConfirmed).toBe(true);
    expect(tank.sent('POST', '/api/wifi')).toMatchObject([
      {route: 'accessPoint'},
    ]);
    expect(devices.one(app.getState(), tank.serial).ip).toBe(tank.address.host);
    await expectBackOnSite();
  },
);

test('Ready waits for a link that drops after the join and comes back', async () => {
  const {tank, setup, until, settled} = await start();
  radio.dropsAtOnce = true;
  tank.set({linkDrop: {afterMs: 0, forMs: 1200}});
  setup.scan(tank.setupCode);
  await until(({step}) => step.stage === 'reading');
  expect(tank.received).toEqual([]);
  await until(({step}) => step.stage === 'ready');
  expect(tank.sent('GET', '/api/info')).toHaveLength(1);
  expect((await settled()).networks).toHaveLength(3);
});

test('Send carries on over a link that dropped under the form', async () => {
  const {site, tank, scan, send} = await start();
  await scan(tank.setupCode);
  radio.dropLink();
  expect((await send(site.wifi)).step.name).toBe('done');
});

test('the network is rejoined when the app returns without it', async () => {
  const {tank, scan, until, settled, goAwayAndReturn} = await start();
  await scan(tank.setupCode);
  goAwayAndReturn(radio.dropLink);
  await until(({step}) => step.name === 'connecting');
  expect((await settled()).step.name).toBe('form');
  expect(radio.localRoute()).toBe(tank.accessPoint.ssid);
});

test.each(['joining', 'reading', 'ready', 'form', 'sending', 'waiting'])(
  'leaving at "%s" lets devices and the catalog work again',
  async stage => {
    const {app, site, tank, setup, until, expectBackOnSite} = await start({
      wifiResult: 'connecting',
    });
    const fridge = await site.add({kind: 'fridge'});
    until(({step}) => step.name === 'form').then(
      () => stage === 'form' || setup.send(site.wifi),
    );
    setup.scan(tank.setupCode);
    await until(({step}) => (step.stage ?? step.name) === stage);
    setup.close();
    await expectBackOnSite();
    expect((await app.client.info(fridge.address)).ok).toBe(true);
  },
);

test('a join that is agreed to after Cancel is undone', async () => {
  const {tank, setup, expectBackOnSite} = await start();
  const {answerPrompt} = radio;
  radio.prompt = 'stay';
  setup.scan(tank.setupCode);
  await eventually(() => expect(radio.answerPrompt).not.toBe(answerPrompt));
  setup.scanAgain();
  const onJoin = jest.spyOn(radio, 'onJoin');
  radio.answerPrompt(true);
  await new Promise(resolve => setTimeout(resolve));
  await Promise.all(onJoin.mock.results.map(({value}) => value));
  await new Promise(resolve => setTimeout(resolve));
  await expectBackOnSite();
});

test('a refused join is made by hand, and bound although mobile data is on', async () => {
  const {site, tank, phone, setup, scan, send, settled} = await start();
  radio.prompt = 'decline';
  expect((await scan(tank.setupCode)).error.reason).toBe('refused');
  expect(setup.accessPointKey()).toBeUndefined();
  setup.joinByHand();
  await phone.joinByHand(tank.accessPoint.ssid, setup.accessPointKey());
  setup.haveJoined();
  expect((await settled()).step.name).toBe('form');
  const wrong = {...site.wifi, password: 'not-the-password'};
  expect((await send(wrong)).error.reason).toBe('wrong_password');
});

test('a wrong key is a refused join, although the home router answers', async () => {
  const {tank, scan, states} = await start();
  expect((await scan(`${tank.setupCode}0`)).error.reason).toBe('refused');
  expect(states.map(({step}) => step.stage)).not.toContain('reading');
});

const wifiOff = isOff => {
  radio.wifiOn = !isOff;
  radio.moveTo(isOff ? null : radio.site);
};

test.each(
  isAndroid
    ? [
        ['locationDenied', isOn => (system.answer = isOn ? 'deny' : 'allow')],
        ['locationOff', isOn => (radio.locationOn = !isOn)],
        ['wifiOff', wifiOff],
      ]
    : [['perhapsWifiOff', wifiOff]],
)(
  '%s is named, and coming back from Settings carries on',
  async (name, set) => {
    const {tank, scan, settled, goAwayAndReturn} = await start();
    set(true);
    expect((await scan(tank.setupCode)).error.reason).toBe(name);
    goAwayAndReturn(() => set(false));
    expect((await settled()).step.name).toBe('form');
  },
);

if (isAndroid) {
  test("the permission dialog's own return asks nothing again", async () => {
    const {tank, platform, setup, settled} = await start();
    system.answer = 'deny';
    setup.scan(tank.setupCode);
    platform.appState.setActive(false);
    await settled();
    platform.appState.setActive(true);
    expect((await settled()).error.reason).toBe('locationDenied');
    expect(system.prompts).toEqual(['location']);
  });
} else {
  test('silence on the right network points to the local network', async () => {
    const {tank, platform, setup, expectBackOnSite} = await start();
    platform.network.deviceOrigin = () => Promise.reject(new Error('Denied'));
    await platform.wifi.join(tank.accessPoint.ssid, tank.accessPoint.key);
    jest.useFakeTimers();
    setup.scan(tank.setupCode);
    await jest.advanceTimersByTimeAsync(16_000);
    jest.useRealTimers();
    expect(setup.get()).toMatchObject({
      step: {name: 'blocked'},
      error: {reason: 'localNetwork'},
    });
    await expectBackOnSite();
  });
}
