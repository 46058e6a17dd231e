import {selectSync} from 'history';
import {advertsOf} from 'simulator/adverts';
import {HOUR, MINUTE} from 'tools/time';
import {
  requestsFromNow,
  gapsOf,
  simulatedAppPerTest,
} from '../../test/simulatedApp';
import {findOnNetwork} from './findOnNetwork';

const rig = simulatedAppPerTest();

describe('a saved device', () => {
  test.each([0, 1000, 2500, 4900])(
    'that moves %d ms after a poll is followed without going offline',
    async ms => {
      const fridge = await rig.addSaved();
      await rig.pass(MINUTE + ms);
      expect(rig.platform.mdns.active).toBe(0);
      await fridge.move();
      await rig.pass(9000);
      expect(rig.saved(fridge).ip).toBe(fridge.address.host);
      expect(rig.app.getState().misses).toEqual({});
      expect(rig.isOnline(fridge)).toBe(true);
    },
  );

  test('that announces itself after hours away, before it serves, is back in seconds', async () => {
    const fridge = await rig.addSaved({faults: {powerOff: true}});
    await rig.pass(2 * HOUR);
    fridge.set({record: 'stale'});
    await fridge.move();
    fridge.set({record: 'absent'});
    await rig.pass(2000);
    fridge.set({powerOff: false});
    await rig.pass(2000);
    expect(rig.isOnline(fridge)).toBe(true);
    await rig.pass(11_000);
    expect(rig.platform.mdns.active).toBe(0);
  });

  test('keeps its address when a record with its serial leads to another device', async () => {
    const fridge = await rig.addSaved();
    const [record] = advertsOf(fridge);
    fridge.set({powerOff: true});
    const stranger = await rig.plugIn();
    await rig.pass(MINUTE);
    rig.platform.mdns.report({...record, addresses: [stranger.address.host]});
    await rig.pass(MINUTE);
    expect(rig.saved(fridge).ip).toBe(fridge.address.host);
    expect(rig.saved(stranger)).toBeUndefined();
  });

  test.each(['fe80::1', '169.254.3.4'])(
    'keeps a working address in place of %s',
    async host => {
      const fridge = await rig.addSaved();
      await rig.plugIn({serial: fridge.serial, host});
      await rig.addSaved({faults: {powerOff: true}});
      await rig.pass(MINUTE);
      expect(rig.platform.mdns.browses).toBeGreaterThan(1);
      expect(rig.saved(fridge).ip).toBe(fridge.address.host);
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
    for (let count = 0; count < 5; count++) {
      await rig.addSaved({faults: {powerOff: true}});
    }
    await rig.pass(7 * MINUTE);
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
    const fridge = await rig.addSaved();
    await rig.pass(MINUTE);
    await fridge.move();
    happen();
    await rig.pass(100);
    expect(rig.saved(fridge).ip).toBe(fridge.address.host);
  });
});

test.each([
  [
    [1, 0],
    [0, 18],
  ],
  [
    [1, 0],
    [600, 0],
  ],
  [
    [1, 2, 0],
    [0, 0, 0],
  ],
  [
    [1, 2, 0],
    [40, 0, 18],
  ],
  [
    [2, 0, 3, 1],
    [0, 90, 45, 18],
  ],
])(
  'with no multicast, devices that take the addresses %j and start at %j s are all found',
  async (places, startsS) => {
    const all = [];
    while (all.length < places.length) {
      all.push(await rig.addSaved({faults: {record: 'absent'}}));
    }
    const hosts = all.map(({address}) => address.host);
    await rig.pass(MINUTE);
    all.forEach((device, index) => {
      const holder = all.find(one => one.address.host === hosts[places[index]]);
      rig.site.swap(device, holder);
      device.set({powerOff: true});
      setTimeout(() => device.set({powerOff: false}), 1000 * startsS[index]);
    });
    await rig.pass(12 * MINUTE);
    expect(
      all.map(device => [rig.saved(device).ip, rig.isOnline(device)]),
    ).toEqual(places.map(place => [hosts[place], true]));
  },
);

test.each([true, false])(
  'devices that swap addresses during their first sync are synced within a minute (announced: %s)',
  async announce => {
    const options = {logDays: 1, faults: {downloadMs: 4000}};
    const pair = [await rig.addSaved(options), await rig.addSaved(options)];
    const syncs = () =>
      pair.map(({serial}) => selectSync(rig.app.getState(), serial));
    await rig.pass(4000);
    expect(syncs().map(({progress}) => progress !== null)).toEqual([
      true,
      true,
    ]);
    rig.site.swap(pair[0], pair[1], {announce});
    await rig.pass(MINUTE);
    expect(syncs()).toMatchObject(
      Array(2).fill({failure: null, lastSyncAt: expect.any(Number)}),
    );
  },
);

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
    await rig.plugIn();
    const fridge = await rig.plugIn({
      faults: {powerOff: true, record: 'stale'},
    });
    const search = find(fridge.serial);
    await rig.pass(3000);
    expect(search.result).toBe('pending');
    fridge.set({powerOff: false});
    await rig.pass(600);
    expect(search.result).toMatchObject({
      address: {host: fridge.address.host},
      info: {serial: fridge.serial},
    });
    expect(rig.platform.mdns.active).toBe(0);
  });

  test('browses afresh for a device whose announcement was lost', async () => {
    const search = find('late');
    await rig.pass(1000);
    const late = await rig.plugIn({serial: 'late', faults: {record: 'absent'}});
    delete late.faults.record;
    await rig.pass(8000);
    expect(search.result.info.serial).toBe('late');
  });

  test('tries the saved address where multicast is blocked', async () => {
    rig.platform.mdns.blocked = true;
    const fridge = await rig.addSaved();
    rig.app.services.poller.pause();
    fridge.fw = '1.3.0';
    const search = find(fridge.serial);
    await rig.pass(100);
    expect(search.result.info.fw).toBe('1.3.0');
    expect(rig.saved(fridge).firmwareVersion).toBe('1.3.0');
  });

  test('takes no answer from the setup access point, and ends with its signal', async () => {
    const fridge = await rig.plugIn();
    const asked = requestsFromNow(fridge);
    rig.platform.wifi.accessPointAddresses = async () => [
      {host: fridge.address.host, port: 80},
    ];
    const controller = new AbortController();
    const found = findOnNetwork(
      rig.app,
      fridge.serial,
      controller.signal,
      'Setup',
    );
    await rig.pass(MINUTE);
    controller.abort();
    expect([await found, asked()]).toEqual([undefined, []]);
  });
});
