import {isAndroid} from '../../test/native/system';
import {bonjour} from '../../test/native/zeroconf';
import type {ServiceRecord} from './contracts';
import {mdns} from './mdns';

const tank = {
  name: 'tank',
  port: 8080,
  addresses: ['127.0.0.7'],
  txt: {serial: 'T1'},
};
const wait = ms => jest.advanceTimersByTimeAsync(ms);

function browse(thorough = true) {
  const records: ServiceRecord[] = [];
  const stop = mdns.browse(record => records.push(record), {thorough});
  return {records, stop, addresses: () => records.flatMap(r => r.addresses)};
}

jest.useFakeTimers();
beforeEach(bonjour.reset);
afterEach(async () => {
  // A service that NSD finds makes the adapter trust it again.
  bonjour.nsd = 'works';
  bonjour.announce(tank);
  const {stop} = browse(false);
  await wait(1000);
  stop();
  await wait(6000);
  expect(bonjour.scanning.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('reports services at once, and those that come later', async () => {
  bonjour.announce(tank);
  const {records} = browse();
  await wait(0);
  expect(records).toEqual([
    {...tank, hostname: isAndroid ? null : 'tank.local'},
  ]);
  await wait(9000);
  bonjour.announce({name: 'bare', port: 80, addresses: []});
  expect(records[1]).toMatchObject({name: 'bare', addresses: [], txt: {}});
});

test.each([true, false])(
  'a second search finds the same devices (first stopped: %s)',
  async stopsFirst => {
    bonjour.announce(tank);
    const first = browse();
    await wait(100);
    if (stopsFirst) {
      first.stop();
    }
    const second = browse();
    first.stop();
    await wait(1000);
    expect(first.records).toHaveLength(1);
    expect(second.records).toEqual(first.records);
  },
);

test('a search that is stopped before it starts never starts', async () => {
  browse().stop();
  browse().stop();
  await wait(10000);
  expect(bonjour.scanning.size).toBe(0);
});

test('a service that never resolves does not end the search', async () => {
  bonjour.announce({...tank, name: 'ghost', resolves: false});
  const {records} = browse();
  await wait(1000);
  bonjour.announce(tank);
  expect(records.map(({name}) => name)).toEqual(['tank']);
});

test('finds the IPv4 address of a service that lists IPv6 first', async () => {
  bonjour.announce(tank);
  bonjour.announce({
    ...tank,
    name: 'dual',
    addresses: ['fe80::1', '127.0.0.8'],
  });
  const {addresses} = browse();
  await wait(3000);
  expect(addresses()).toContain('127.0.0.8');
});

if (isAndroid) {
  test.each([
    ['silent', 3000],
    ['failsToStart', 0],
    ['jammed', 0],
  ] as const)('falls back when NSD is %s', async (fault, ms) => {
    bonjour.nsd = fault;
    bonjour.announce(tank);
    for (let search = 0; search < 2; search++) {
      const {records, stop} = browse();
      await wait(ms);
      expect(records).toEqual([{...tank, hostname: null}]);
      stop();
      await wait(6000);
    }
  });

  test("the other engine's late exit does not deafen the next search", async () => {
    bonjour.nsd = 'silent';
    browse();
    await wait(4000);
    const {records} = browse();
    await wait(7000);
    bonjour.announce(tank);
    expect(records).toHaveLength(1);
  });

  test('silence starts the other engine once for a person, and never in the background', async () => {
    bonjour.announce({...tank, name: 'ghost', resolves: false});
    for (const thorough of [false, true, false, false]) {
      browse(thorough);
      await wait(20000);
    }
    expect(bonjour.dnssdScans).toBe(1);
  });

  test('once only the other engine has found a device, the background uses it too', async () => {
    bonjour.nsd = 'silent';
    bonjour.announce(tank);
    browse();
    await wait(10000);
    const {records} = browse(false);
    await wait(10000);
    expect(records).toHaveLength(1);
  });

  test('keeps to NSD while it serves every device', async () => {
    bonjour.announce(tank);
    browse();
    await wait(10000);
    expect([...bonjour.scanning]).toEqual(['NSD']);
  });
}
