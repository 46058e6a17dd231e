import {
  gapsOf,
  logRequests,
  pass,
  wiredAppPerTest,
} from 'devices/testing/fakeClock';
import {recordOf} from 'devices/testing/wiredApp';
import {HOUR, MINUTE} from 'tools/time';
import {findOnNetwork} from './findOnNetwork';

const rig = wiredAppPerTest();

describe('a saved device', () => {
  test.each([0, 1000, 2500, 4900])(
    'that moves %d ms after a poll is followed without going offline',
    async ms => {
      const fridge = rig.addSaved();
      await pass(MINUTE + ms);
      expect(rig.platform.mdns.active).toBe(0);
      rig.move(fridge);
      await pass(9000);
      expect(rig.saved(fridge).ip).toBe(fridge.host);
      expect(rig.app.getState().misses).toEqual({});
      expect(rig.isOnline(fridge)).toBe(true);
    },
  );

  test('that announces itself after hours away, before it serves, is back in seconds', async () => {
    const fridge = rig.addSaved({mode: 'off', advertises: false});
    await pass(2 * HOUR);
    rig.move(fridge);
    await pass(2000);
    fridge.mode = 'live';
    await pass(2000);
    expect(rig.isOnline(fridge)).toBe(true);
    await pass(11_000);
    expect(rig.platform.mdns.active).toBe(0);
  });

  test('keeps its address when a record with its serial leads to another device', async () => {
    const fridge = rig.addSaved({mode: 'off'});
    const stranger = rig.plugIn();
    await pass(MINUTE);
    rig.platform.mdns.report({...recordOf(fridge), addresses: [stranger.host]});
    await pass(MINUTE);
    expect(rig.saved(fridge).ip).toBe(fridge.host);
    expect(rig.saved(stranger)).toBeUndefined();
  });

  test.each(['fe80::1', '169.254.3.4'])(
    'keeps a working address in place of %s',
    async host => {
      const fridge = rig.addSaved();
      rig.plugIn({serial: fridge.serial, host});
      rig.addSaved({mode: 'off'});
      await pass(MINUTE);
      expect(rig.platform.mdns.browses).toBeGreaterThan(1);
      expect(rig.saved(fridge).ip).toBe(fridge.host);
    },
  );

  test('is looked for afresh less and less often, in one browse', async () => {
    const {mdns} = rig.platform;
    const {browse} = mdns;
    const starts = [];
    mdns.browse = onRecord => {
      expect(mdns.active).toBe(0);
      starts.push(Date.now());
      return browse(onRecord);
    };
    Array.from({length: 5}, () => rig.addSaved({mode: 'off'}));
    await pass(7 * MINUTE);
    expect(gapsOf(starts)).toEqual(
      [10, 20, 40, 80, 120, 120].map(s => s * 1000),
    );
  });

  test.each([
    ['the network changes', () => rig.platform.network.set({ip: '127.9.9.9'})],
    [
      'the app comes to the front',
      () => [false, true].forEach(rig.platform.appState.setActive),
    ],
  ])('is followed at once when %s', async (_, happen) => {
    const fridge = rig.addSaved();
    await pass(MINUTE);
    rig.move(fridge);
    happen();
    await pass(100);
    expect(rig.saved(fridge).ip).toBe(fridge.host);
  });
});

describe('findOnNetwork', () => {
  function find(serial) {
    const search = {controller: new AbortController(), result: 'pending'};
    void findOnNetwork(rig.app, serial, search.controller.signal).then(
      found => {
        search.result = found;
      },
    );
    return search;
  }

  test('waits past a stale record until the serial really answers', async () => {
    rig.app.services.poller.pause();
    rig.plugIn();
    const fridge = rig.plugIn({mode: 'off'});
    const search = find(fridge.serial);
    rig.platform.mdns.report(recordOf(fridge));
    await pass(3000);
    expect(search.result).toBe('pending');
    fridge.mode = 'live';
    await pass(600);
    expect(search.result).toMatchObject({
      address: {host: fridge.host},
      info: {serial: fridge.serial},
    });
    expect(rig.platform.mdns.active).toBe(0);
  });

  test('browses afresh for a device whose announcement was lost', async () => {
    const search = find('late');
    await pass(1000);
    rig.plugIn({serial: 'late'});
    await pass(8000);
    expect(search.result.info.serial).toBe('late');
  });

  test('tries the saved address where multicast is blocked', async () => {
    rig.platform.mdns.blocked = true;
    const fridge = rig.addSaved();
    rig.app.services.poller.pause();
    fridge.fw = '1.3.0';
    const search = find(fridge.serial);
    await pass(100);
    expect(search.result.info.fw).toBe('1.3.0');
    expect(rig.saved(fridge).firmwareVersion).toBe('1.3.0');
  });

  test('takes no answer from the setup access point, and ends with its signal', async () => {
    const fridge = rig.plugIn();
    const asked = logRequests(fridge);
    rig.platform.wifi.accessPointAddresses = async () => [
      {host: fridge.host, port: 80},
    ];
    const controller = new AbortController();
    const found = findOnNetwork(
      rig.app,
      fridge.serial,
      controller.signal,
      'Setup',
    );
    await pass(MINUTE);
    controller.abort();
    expect([await found, asked]).toEqual([undefined, []]);
  });
});
