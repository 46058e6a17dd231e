import {startPhone} from '../../test/native/phone';
import {radio} from '../../test/native/radio';
import {isAndroid, system} from '../../test/native/system';
import {network} from './network';
import {wifi} from './wifi';

const KEY = '12345678;90';
const JOINED = {ok: true, value: undefined};
const refusal = failure => ({ok: false, failure});
const wait = ms => jest.advanceTimersByTimeAsync(ms);
const hosts = async ssid =>
  (await wifi.accessPointAddresses(ssid)).map(({host}) => host);

function expectBackOnSite() {
  expect(radio.isBound()).toBe(false);
  expect(radio.localRoute()).toBe('Site');
  expect(radio.reachesInternet()).toBe(true);
}

beforeEach(() => {
  jest.useFakeTimers();
  system.reset();
  radio.reset();
  radio.onJoin = (_ssid, key) => key === KEY;
});
afterEach(async () => {
  await wifi.leave('Tank:1');
  await wifi.leave('Other');
  jest.useRealTimers();
});

describe.each(isAndroid ? [28, 29, 36] : [0])('API level %i', androidApi => {
  beforeEach(() => {
    system.androidApi = androidApi;
  });

  test('with mobile data on, traffic takes the setup network until it is left', async () => {
    expect(await wifi.join('Tank:1', KEY)).toEqual(JOINED);
    expect(radio.localRoute()).toBe('Tank:1');
    expect(await wifi.accessPointAddresses('Tank:1')).toEqual([
      {host: '127.0.7.1', port: 80},
      {host: '127.0.4.1', port: 80},
    ]);
    await wifi.leave('Tank:1');
    expectBackOnSite();
  });

  test('neither a catalog check nor a poll undoes the binding', async () => {
    await wifi.join('Tank:1', KEY);
    await wait(5000);
    await network.deviceOrigin({host: '127.0.0.9', port: 80});
    expect(await network.withInternet(async () => radio.localRoute())).toBe(
      'Tank:1',
    );
    expect(radio.localRoute()).toBe('Tank:1');
  });

  test('a dropped link has no address, and is bound again when it returns', async () => {
    await wifi.join('Tank:1', KEY);
    radio.moveTo(null);
    expect(await hosts('Tank:1')).toEqual([]);
    radio.dropLink();
    expect(await hosts('Tank:1')).toEqual([]);
    radio.joinByApp('Tank:1');
    expect(await hosts('Tank:1')).toContain('127.0.7.1');
    expect(radio.localRoute()).toBe('Tank:1');
  });

  test('leaving a network that has gone lets go of it', async () => {
    await wifi.join('Tank:1', KEY);
    radio.dropLink();
    await wifi.leave('Tank:1');
    expectBackOnSite();
  });

  test('a network joined by hand is bound with no permission', async () => {
    radio.joinByHand('Tank:1');
    await wifi.adopt('Tank:1');
    expect(radio.localRoute()).toBe('Tank:1');
    expect(await hosts('Tank:1')).toContain('127.0.7.1');
    radio.dropLink();
    await wifi.leave('Tank:1');
    expectBackOnSite();
    expect(system.prompts).toEqual([]);
  });
});

test.each([
  ['127.0.7.200', '255.255.255.128', ['127.0.7.129', '127.0.4.1']],
  ['127.9.7.23', '255.255.0.0', ['127.9.0.1', '127.0.4.1']],
  ['127.0.4.2', '255.255.255.0', ['127.0.4.1']],
  ['127.0.7.1', '255.255.255.0', ['127.0.4.1']],
])('a phone at %s/%s looks at %j', async (ip, subnet, expected) => {
  radio.moveTo({ssid: 'Tank:1', ip, subnet, hasInternet: false});
  await wifi.adopt('Tank:1');
  expect(await hosts('Tank:1')).toEqual(expected);
});

test('outside setup, asking for the addresses binds nothing', async () => {
  radio.joinByHand('Tank:1');
  expect(await hosts('Tank:1')).toContain('127.0.7.1');
  expect(radio.isBound()).toBe(false);
});

test('a name with quotes is still recognised', async () => {
  await wifi.join('Tank "1"', KEY);
  expect(await hosts('Tank "1"')).toHaveLength(2);
  await wifi.leave('Tank "1"');
});

test('adopting with no Wi-Fi returns, and binds nothing later', async () => {
  radio.moveTo(null);
  await wifi.adopt('Tank:1');
  expect(await hosts('Tank:1')).toEqual([]);
  await wifi.leave('Tank:1');
  radio.dropLink();
  await wait(0);
  expectBackOnSite();
});

test('a declined prompt is a refusal', async () => {
  radio.prompt = 'decline';
  expect(await wifi.join('Tank:1', KEY)).toEqual(refusal('refused'));
  expectBackOnSite();
});

test('a prompt that nobody answers ends as a refusal', async () => {
  radio.prompt = 'stay';
  const joining = wifi.join('Tank:1', KEY);
  await wait(120000);
  expect(await joining).toEqual(refusal('refused'));
  expectBackOnSite();
});

test('a leave ends a pending join, even if the person then agrees', async () => {
  radio.prompt = 'stay';
  const joining = wifi.join('Tank:1', KEY);
  await wait(0);
  await wifi.leave('Tank:1');
  expect(await joining).toEqual(refusal('refused'));
  radio.answerPrompt(true);
  await wait(0);
  expectBackOnSite();
});

test('a leave straight after a join call keeps the system from being asked', async () => {
  radio.onJoin = jest.fn();
  const joining = wifi.join('Tank:1', KEY);
  await wifi.leave('Tank:1');
  expect(await joining).toEqual(refusal('refused'));
  expect(radio.onJoin).not.toHaveBeenCalled();
});

test('neither an abandoned join nor its late leave ends the next one', async () => {
  radio.prompt = 'stay';
  wifi.join('Tank:1', KEY);
  await wait(0);
  await wifi.leave('Tank:1');
  radio.prompt = 'accept';
  await wifi.join('Other', KEY);
  await wifi.leave('Tank:1');
  await wait(600000);
  expect(radio.localRoute()).toBe('Other');
});

test('a rejoin that does not wait for the leave stays bound', async () => {
  await wifi.join('Tank:1', KEY);
  const leaving = wifi.leave('Tank:1');
  await wifi.join('Tank:1', KEY);
  await leaving;
  expect(radio.localRoute()).toBe('Tank:1');
});

test('a setup address has an origin only while the phone is on its network', async () => {
  const port = 8080;
  const onLeave = jest.fn();
  const {adapters} = startPhone({
    onJoin: () => ({host: '127.0.0.1', port}),
    onLeave,
  });
  await adapters.wifi.join('Tank:1', KEY);
  const [address] = await adapters.wifi.accessPointAddresses('Tank:1');
  expect(await adapters.network.deviceOrigin(address)).toBe(
    `http://127.0.0.1:${port}`,
  );
  await adapters.wifi.leave('Tank:1');
  await expect(adapters.network.deviceOrigin(address)).rejects.toThrow('route');
  expect(onLeave.mock.calls).toEqual([['Tank:1']]);
});

if (isAndroid) {
  test.each([
    ['locationDenied', () => (system.answer = 'deny')],
    ['locationDenied', () => (system.answer = 'roughly')],
    ['locationOff', () => (radio.locationOn = false)],
    ['wifiOff', () => (radio.wifiOn = false)],
    ['refused', () => (radio.onJoin = () => false)],
  ])('names the cause: %s', async (failure, arrange) => {
    arrange();
    expect(await wifi.join('Tank:1', KEY)).toEqual(refusal(failure));
    expectBackOnSite();
  });

  test.each([
    ['Tank:1', 'clé-secrète'],
    ['Tank:1', '        '],
    ['é'.repeat(17), KEY],
  ])('keeps %j with key %j from the system', async (ssid, key) => {
    radio.onJoin = jest.fn();
    expect(await wifi.join(ssid, key)).toEqual(refusal('byHandOnly'));
    expect(radio.onJoin).not.toHaveBeenCalled();
  });

  test('a join that the library could not confirm is tried', async () => {
    radio.dropsAtOnce = true;
    expect(await wifi.join('Tank:1', KEY)).toEqual(JOINED);
    expect(await hosts('Tank:1')).toContain('127.0.7.1');
    await wifi.leave('Tank:1');
    expectBackOnSite();
  });
} else {
  test('a phone that is on the network already counts as joined', async () => {
    radio.joinByHand('Tank:1');
    expect(await wifi.join('Tank:1', KEY)).toEqual(JOINED);
    expect(await hosts('Tank:1')).toContain('127.0.7.1');
  });

  test('a phone left with no Wi-Fi at all has not joined', async () => {
    radio.moveTo(null);
    expect(await wifi.join('Tank:1', 'wrong-key')).toEqual(refusal('refused'));
  });

  test('never asks for location', async () => {
    expect(await wifi.currentSsid()).toBeNull();
    await wifi.join('Tank:1', KEY);
    expect(await wifi.currentSsid()).toBe('Tank:1');
    expect(system.prompts).toEqual([]);
  });
}
