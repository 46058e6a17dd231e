import fc from 'fast-check';
import {eventually, startTestApp} from '../../test/app';
import {readJson} from './http';
import {
  filesSchema,
  infoSchema,
  networksSchema,
  otaStatusSchema,
  statusSchema,
} from './replies';

async function start(faults = {}) {
  const {app, site, platform} = await startTestApp({polling: false});
  const device = await site.add({kind: 'fridge', logDays: 2, faults});
  device.setFiles({'log.csv': 'x'.repeat(200_000)});
  const download = (options = {}) =>
    app.client.download(
      device.address,
      {name: 'log.csv', sizeBytes: 200_000},
      {path: 'part', ...options},
    );
  return {client: app.client, device, disk: platform.disk, download};
}

test('calls to one device never overlap', async () => {
  const {client, device, download} = await start({oneAtATime: true});
  const {address} = device;
  const replies = await Promise.all([
    client.status(address),
    download(),
    client.info(address),
    client.files(address),
  ]);
  expect(replies.map(({ok}) => ok)).toEqual([true, true, true, true]);
  expect(device.mostAtOnce).toBe(1);
});

test("a sync gives way to a person's call, and leaves no file", async () => {
  const {client, device, disk, download} = await start({download: 'stalls'});
  const syncing = download({priority: 'sync'});
  await eventually(() => expect(device.received).toHaveLength(1));
  expect((await client.info(device.address)).ok).toBe(true);
  expect((await syncing).failure).toEqual({reason: 'cancelled'});
  expect(await disk.size('part')).toBeNull();
});

test('a call that is cancelled while it waits is never sent', async () => {
  const {client, device, download} = await start({downloadMs: 100});
  const controller = new AbortController();
  const first = download();
  const second = client.info(device.address, {signal: controller.signal});
  controller.abort();
  expect((await second).failure).toEqual({reason: 'cancelled'});
  expect((await first).ok).toBe(true);
  expect(device.sent('GET', '/api/info')).toEqual([]);
});

test.each([
  [{badReply: 'notJson'}, {reason: 'notProtocol'}],
  [{badReply: 'wrongShape'}, {reason: 'notProtocol'}],
  [{badReply: 'oversized'}, {reason: 'tooLarge'}],
  [{badReply: 'error'}, {reason: 'refused', status: 500}],
  [{powerOff: true}, {reason: 'unreachable'}],
])('%j fails as %j', async (faults, failure) => {
  const {client, device} = await start(faults);
  expect((await client.status(device.address)).failure).toEqual(failure);
});

test('a silent device times out', async () => {
  const {client, device} = await start({silent: true});
  expect((await client.status(device.address, {limitMs: 50})).failure).toEqual({
    reason: 'timeout',
  });
});

test('credentials follow no redirect, and their failure does not hold them', async () => {
  const {client, device} = await start({badReply: 'redirect'});
  const reply = await client.sendWifi(device.address, {
    ssid: 'Site',
    password: 'marked-secret',
  });
  expect(reply.failure.reason).toBe('refused');
  expect(JSON.stringify(reply)).not.toContain('marked-secret');
  expect(device.received).toHaveLength(1);
});

test('a bare nan spoils neither the other readings nor text that says nan', () => {
  const data =
    '{"readings":[{"key":"nan","label":"Banana \\" inf","value":-nan,"unit":"°C"},7,{"key":"b","value":true}],"readingAt":1800000000}';
  expect(readJson({status: 200, data}, statusSchema).value).toMatchObject({
    readingAt: 1.8e12,
    readings: [
      {key: 'nan', label: 'Banana " inf', value: null},
      {key: 'b', label: 'b', value: 1},
    ],
  });
});

test.each(['__proto__', 'constructor', '', 'a\nb'])('%j is no serial', serial =>
  expect(infoSchema.safeParse({serial, family: 'tank'}).success).toBe(false),
);

test('any reply is read or refused, and never throws', () => {
  const keys = fc.constantFrom(
    'serial',
    'family',
    'readings',
    'key',
    'value',
    'readingAt',
    'name',
    'sizeBytes',
    'ssid',
    'state',
    '__proto__',
  );
  const {shape} = fc.letrec(tie => ({
    shape: fc.oneof(
      {maxDepth: 3},
      fc.jsonValue({maxDepth: 0}),
      fc.array(tie('shape'), {maxLength: 3}),
      fc.dictionary(keys, tie('shape'), {maxKeys: 5}),
    ),
  }));
  const replies = fc.oneof(
    shape.map(value => JSON.stringify(value)),
    fc.string({unit: 'binary'}),
    fc.constantFrom(
      '['.repeat(5e5),
      '['.repeat(1e5) + ']'.repeat(1e5),
      '"\\'.repeat(4e5),
    ),
  );
  const schemas = fc.constantFrom(
    infoSchema,
    statusSchema,
    networksSchema,
    filesSchema,
    otaStatusSchema,
  );
  fc.assert(
    fc.property(replies, schemas, (data, schema) => {
      const reply = readJson({status: 200, data}, schema);
      expect(reply.ok || reply.failure.reason === 'notProtocol').toBe(true);
    }),
    {seed: 1, numRuns: 200},
  );
});

test('12,000 files are listed, and too many are refused with the limit', async () => {
  const {client, device} = await start({});
  const listOf = count => {
    const names = Array.from(
      {length: count},
      (_, day) => `temperature-${day}.csv`,
    );
    device.setFiles(Object.fromEntries(names.map(name => [name, 'x'])));
    return client.files(device.address);
  };
  expect((await listOf(12_000)).value).toHaveLength(12_000);
  expect((await listOf(30_000)).failure).toEqual({reason: 'tooManyFiles'});
});
