import {radio} from '../../test/native/radio';
import {isAndroid} from '../../test/native/system';
import {network} from './network';

const DEVICE = {host: '127.0.0.9', port: 8080};
const SHED = {
  ssid: 'Shed',
  ip: '127.0.3.8',
  subnet: '255.255.255.0',
  hasInternet: false,
};
const wait = ms => jest.advanceTimersByTimeAsync(ms);

async function routeOfRequest() {
  expect(await network.deviceOrigin(DEVICE)).toBe('http://127.0.0.9:8080');
  return radio.localRoute();
}

jest.useFakeTimers();
const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());

beforeEach(async () => {
  radio.reset();
  radio.dropLink();
  await wait(5000);
});

test('never asks a server whether the internet is there', async () => {
  const stop = network.onChange(() => {});
  await network.current();
  await wait(120000);
  stop();
  expect(fetch).not.toHaveBeenCalled();
});

test('sees Wi-Fi that mobile data has displaced, and its absence', async () => {
  radio.moveTo(SHED);
  expect(await network.current()).toEqual({
    onWifi: true,
    ip: '127.0.3.8',
    subnet: '255.255.255.0',
  });
  radio.moveTo(null);
  expect(await network.current()).toEqual({
    onWifi: false,
    ip: null,
    subnet: null,
  });
});

test('reports each change once, also those that the OS does not', async () => {
  const seen: unknown[] = [];
  const stop = network.onChange(({ip}) => seen.push(ip));
  for (const link of [radio.site, null, SHED, SHED]) {
    await wait(10000);
    radio.moveTo(link);
  }
  await wait(10000);
  stop();
  radio.dropLink();
  await wait(10000);
  expect(seen).toEqual([null, '127.0.3.8']);
});

test('stays unbound on Wi-Fi that has internet', async () => {
  expect(await routeOfRequest()).toBe('Site');
  expect(radio.isBound()).toBe(false);
});

test('reaches devices on Wi-Fi with no internet, and the catalog by mobile data', async () => {
  radio.moveTo(SHED);
  expect(await routeOfRequest()).toBe('Shed');
  const failing = network.withInternet(async () => {
    await network.withInternet(async () => {});
    expect(radio.reachesInternet()).toBe(true);
    throw new Error('catalog down');
  });
  await expect(failing).rejects.toThrow('catalog down');
  expect(await routeOfRequest()).toBe('Shed');
});

test('does not stay bound to a link that has gone', async () => {
  radio.moveTo(SHED);
  await routeOfRequest();
  radio.moveTo(SHED);
  await wait(2000);
  expect(await routeOfRequest()).toBe('Shed');
  radio.dropLink();
  await wait(2000);
  expect(await routeOfRequest()).toBe('Site');
  expect(radio.isBound()).toBe(false);
});

test.each(['named', 'asCarrier'])(
  'reaches devices on Wi-Fi beside a VPN that is %s',
  async vpn => {
    radio.moveTo(SHED);
    radio.startVpn(vpn);
    expect(await routeOfRequest()).toBe('Shed');
  },
);

test.each(['127.0.3.0', '127.0.200.255'])(
  '%s on a wide subnet is an address like any other',
  async ip => {
    radio.moveTo({...SHED, ip, subnet: '255.255.0.0'});
    expect(await network.current()).toMatchObject({onWifi: true, ip});
    expect(await routeOfRequest()).toBe('Shed');
  },
);

if (isAndroid) {
  test('a bind that Wi-Fi vanished under holds up nothing, and is undone when it lands', async () => {
    radio.moveTo(SHED);
    const manager = require('react-native').NativeModules.WifiManager;
    const force = manager.forceWifiUsageWithOptions;
    jest
      .spyOn(manager, 'forceWifiUsageWithOptions')
      .mockImplementationOnce((...args) => {
        radio.moveTo(null);
        return force(...args);
      });
    const request = routeOfRequest();
    await wait(2000);
    expect(await request).toBeNull();
    radio.dropLink();
    await wait(0);
    expect(radio.isBound()).toBe(false);
  });
}
