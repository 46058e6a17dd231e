import {createHash} from 'node:crypto';
import {startSite, type Faults, type Site, type StandIn} from '.';
import {originOf, wait} from './wire';

let site: Site;
beforeEach(async () => {
  site = await startSite();
});
afterEach(() => site.close());

const json = async (url: string) => (await fetch(url)).json();

async function until(isDone: () => unknown) {
  while (!(await isDone())) {
    await wait(5);
  }
}

async function sendWifi(device: StandIn, ssid: string, password: string) {
  const {accessPoint} = device;
  const origin = originOf(
    (await site.join(accessPoint.ssid, accessPoint.key))!,
  );
  const body = JSON.stringify({ssid, password});
  const reply = await fetch(`${origin}/api/wifi`, {method: 'POST', body});
  expect(reply.status).toBe(202);
  await until(() => device.radio.state !== 'connecting');
  return async () => (await json(`${origin}/api/status`)).wifiState;
}

describe('setup', () => {
  test('a boxed device is reached only through a join with its key', async () => {
    const device = await site.add({kind: 'tank', boxed: true});
    const other = await site.add({kind: 'fridge'});
    const {ssid, key} = device.accessPoint;
    await expect(fetch(`${device.origin}/api/info`)).rejects.toThrow();
    expect(await site.join(ssid, 'another key')).toBeNull();

    const info = `${originOf((await site.join(ssid, key))!)}/api/info`;
    expect(await json(info)).toMatchObject({
      serial: device.serial,
      family: 'tank',
    });
    await expect(fetch(`${other.origin}/api/info`)).rejects.toThrow();
    await expect(fetch(site.catalog.url)).rejects.toThrow();

    site.leave();
    await expect(fetch(info)).rejects.toThrow();
    expect(device.received.map(({route}) => route)).toEqual(['accessPoint']);
  });

  test.each([
    ['Site Wi-Fi', 'cold-and-full', 'connected', 1],
    ['Site Wi-Fi', 'cold-and-empty', 'wrong_password', 0],
    ['Site Wi-Fi 5G', 'cold-and-full', 'no_ap', 0],
    ['Guest', '', 'connected', 0],
  ])('%s with "%s" ends in %s', async (ssid, password, state, adverts) => {
    const device = await site.add({kind: 'tank', boxed: true});
    const poll = await sendWifi(device, ssid, password);
    expect([await poll(), await poll()]).toEqual(['connecting', state]);
    site.leave();
    expect(site.adverts()).toHaveLength(adverts);
  });

  test('a stale state comes before connecting', async () => {
    const device = await site.add({kind: 'tank', faults: {staleWifiPolls: 1}});
    const poll = await sendWifi(device, site.wifi.ssid, 'a wrong one');
    expect([await poll(), await poll(), await poll()]).toEqual([
      'connected',
      'connecting',
      'wrong_password',
    ]);
  });

  test.each([
    ['forGood', false],
    ['whileConnecting', true],
  ] as const)('an access point vanishes %s', async (when, comesBack) => {
    const device = await site.add({
      kind: 'tank',
      boxed: true,
      faults: {accessPointVanishes: when},
    });
    const poll = await sendWifi(device, site.wifi.ssid, site.wifi.password);
    expect(await poll()).toBe('connecting');
    await until(() => !site.phone.joined);
    await expect(poll()).rejects.toThrow();
    expect(site.phone.bound).toBe(true);
    const {ssid, key} = device.accessPoint;
    expect((await site.join(ssid, key)) !== null).toBe(comesBack);
  });
});

describe('on the network', () => {
  test('devices move and swap addresses', async () => {
    const one = await site.add({kind: 'tank'});
    const other = await site.add({kind: 'fridge'});
    const info = `${one.origin}/api/info`;
    site.swap(one, other);
    expect((await json(info)).serial).toBe(other.serial);

    const heard: string[] = [];
    site.onAdvert(({addresses}) => heard.push(...addresses));
    await other.move();
    await expect(fetch(info)).rejects.toThrow();
    expect(heard).toEqual([other.address.host]);
  });

  test('a stale record outlives the power', async () => {
    const device = await site.add({kind: 'tank', faults: {powerOff: true}});
    expect(site.adverts()).toEqual([]);
    device.set({record: 'stale'});
    expect(site.adverts()).toMatchObject([{txt: {serial: device.serial}}]);
  });

  test.each<[Faults, string]>([
    [{badReading: 'nan'}, '"value":nan,'],
    [{badReading: 'null'}, '"value":null,'],
    [{wrongClock: '1970'}, '"readingAt":"1970-01-01T'],
    [{frozenAt: Date.UTC(2026, 4, 1)}, '"readingAt":"2026-05-01T'],
    [{badReply: 'notJson'}, '<h1>'],
  ])('status with %j', async (faults, text) => {
    const {origin} = await site.add({kind: 'fridge', faults});
    expect(await (await fetch(`${origin}/api/status`)).text()).toContain(text);
  });

  test('counts requests as parallel only when they are', async () => {
    const device = await site.add({kind: 'tank'});
    const info = `${device.origin}/api/info`;
    for (let turn = 0; turn < 20; turn++) {
      await json(info);
    }
    expect(device.mostAtOnce).toBe(1);
    device.set({silent: true});
    const asks = Promise.allSettled([fetch(info), fetch(info)]);
    await until(() => device.received.length === 22);
    expect(device.mostAtOnce).toBe(2);
    device.set({powerOff: true});
    await asks;
  });

  test('oddly named files come back at their listed length', async () => {
    const {origin} = await site.add({
      kind: 'fridge',
      logDays: 1,
      faults: {oddFileNames: true},
    });
    const files = await json(`${origin}/api/files`);
    expect(files).toContainEqual(expect.objectContaining({name: '../x.csv'}));
    for (const {name, sizeBytes} of files.slice(-4)) {
      const reply = await fetch(
        `${origin}/api/files/${encodeURIComponent(name)}`,
      );
      expect((await reply.arrayBuffer()).byteLength).toBe(sizeBytes);
    }
  });
});

describe('firmware', () => {
  async function update(faults: Faults) {
    const device = await site.add({kind: 'fridge', faults});
    const [{url, sha256}] = await json(site.catalog.url);
    const body = Buffer.from(await (await fetch(url)).arrayBuffer());
    await fetch(`${device.origin}/api/ota`, {
      method: 'POST',
      headers: {'X-SHA256': sha256},
      body,
    }).catch(() => {});
    await until(() => !/ing$/.test(device.ota.state) && device.running);
    const isSound = createHash('sha256').update(body).digest('hex') === sha256;
    const {state} = await json(`${device.origin}/api/ota/status`);
    return {isSound, state, fw: (await json(`${device.origin}/api/info`)).fw};
  }

  test.each<[Faults['ota'], string, string]>([
    [undefined, 'done', '1.3.0'],
    ['resetsAfterLastByte', 'done', '1.3.0'],
    ['returnsAtNewAddress', 'done', '1.3.0'],
    ['returnsWithOldVersion', 'idle', '1.2.0'],
    ['failsVerifying', 'failed', '1.2.0'],
    ['refuses', 'idle', '1.2.0'],
    ['cutOff', 'idle', '1.2.0'],
  ])('with the fault %s it ends %s on %s', async (ota, state, fw) => {
    expect(await update({ota})).toEqual({isSound: true, state, fw});
  });

  test('a corrupt hash does not match, and the device refuses it', async () => {
    site.catalog.set({corruptHash: true});
    expect(await update({})).toEqual({
      isSound: false,
      state: 'failed',
      fw: '1.2.0',
    });
  });
});
