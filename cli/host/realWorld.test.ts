import {isCatalogAddress} from './catalogRelay';
import {realWorld} from './realWorld';

const link = (address: string, netmask = '255.255.255.0') => [
  {family: 'IPv4', address, netmask},
];

/** The system is made up, so these tests open no socket. */
const worldWith = (interfaces, names = {}) =>
  realWorld(null, {
    networkInterfaces: () => interfaces,
    lookup: async name => ({address: names[name] ?? name, family: 4}),
  });

test.each([
  ['10.1.2.3', '10.1.2.3'],
  ['172.31.0.9', '172.31.0.9'],
  ['tank.local', '10.0.0.7'],
  ['172.32.0.9', null],
  ['127.0.0.1', null],
  ['0.0.0.0', null],
  ['169.254.169.254', null],
  ['outside.local', null],
])('%s is relayed to %s', async (host, target) => {
  const world = worldWith(
    {},
    {'tank.local': '10.0.0.7', 'outside.local': '203.0.113.5'},
  );
  expect(await world.locate({host, port: 80})).toBe(target);
});

test('the access point is the first host of the subnet, Wi-Fi first', async () => {
  const world = worldWith({
    lo: link('127.0.0.1', '255.0.0.0'),
    docker0: link('172.17.0.1', '255.255.0.0'),
    eth0: link('10.9.5.20', '255.255.252.0'),
    wlan0: link('10.20.30.2'),
  });
  expect(await world.join('Tank', '12345678')).toBe('byHandOnly');
  expect(world.network()).toMatchObject({onWifi: true, ip: '10.20.30.2'});
  expect(world.accessPoints('Tank')).toEqual([
    {host: '10.20.30.1', port: 80},
    {host: '10.9.4.1', port: 80},
  ]);
  expect(worldWith({lo: link('127.0.0.1')}).network().onWifi).toBe(false);
});

test.each([
  ['https://firmware.example/list.json', true],
  ['http://127.0.0.1:8000/list.json', true],
  ['http://firmware.example/list.json', false],
  ['http://127.0.0.1.example/list.json', false],
  ['file:///list.json', false],
  ['list.json', false],
])('%s as a catalog: %s', (url, allowed) => {
  expect(isCatalogAddress(url)).toBe(allowed);
});
