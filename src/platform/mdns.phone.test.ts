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

function browse() {
  const records: ServiceRecord[] = [];
  const stop = mdns.browse(record => records.push(record));
  return {records, stop, addresses: () => records.flatMap(r => r.addresses)};
}

jest.useFakeTimers();
beforeEach(bonjour.reset);
afterEach(async () => {
  mdns.browse(() => {})();
  await wait(1000);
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
      await wait(1000);
    }
  });

  test('keeps to NSD while it serves every device', async () => {
    bonjour.announce(tank);
    browse();
    await wait(10000);
    expect([...bonjour.scanning]).toEqual(['NSD']);
  });
}
