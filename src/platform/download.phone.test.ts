import {Cancelled} from 'tools/steps';
import {nextTransfer} from '../../test/native/downloader';
import {storage} from '../../test/native/fileSystem';
import {isAndroid} from '../../test/native/system';
import {download} from './download';

const DEVICE = 'http://127.0.0.9:80/api/files/log.csv';
const CATALOG = 'https://127.0.0.10/l200.bin';
const SAVED = '/documents/Mondev/logs/log.part';

async function begin(url = DEVICE, job = {}) {
  const reply = download(url, 'logs/log.part', job);
  reply.catch(() => {});
  return {reply, server: await nextTransfer()};
}
const settle = () => new Promise(resolve => setTimeout(resolve));

beforeEach(storage.reset);

test('saves the body, with progress, past any cache', async () => {
  const onProgress = jest.fn();
  const {reply, server} = await begin(DEVICE, {onProgress});
  server.answer(200, {'Content-Length': '4'}).send('ab').send('cd').end();
  expect(await reply).toEqual({status: 200, announcedBytes: 4});
  expect(storage.files()).toEqual([SAVED]);
  expect(storage.get(SAVED).toString()).toBe('abcd');
  expect(onProgress).toHaveBeenLastCalledWith(4, 4);
  expect(server.cacheable).toBe(false);
  expect(server.requestHeaders['Accept-Encoding']).toBe('identity');
});

test.each([
  [{'Content-Length': '10'}, 'abcd', 10],
  [{'content-length': '0'}, '', 0],
  [{}, 'abcd', null],
  [{'Content-Length': '2', 'Content-Encoding': 'gzip'}, 'abcd', null],
])(
  'with headers %j and body %j, %j bytes were announced',
  async (headers, body, announcedBytes) => {
    const {reply, server} = await begin();
    server.answer(200, headers);
    (body ? server.send(body) : server).end();
    expect(await reply).toEqual({status: 200, announcedBytes});
  },
);

test('an error reply is not saved, or waited for', async () => {
  const {reply, server} = await begin();
  server.answer(500).send('an error without end');
  expect(await reply).toMatchObject({status: 500});
  expect(storage.files()).toEqual([]);
});

test.each([{}, {ETag: '"1"'}])('a lost link rejects (%j)', async headers => {
  const {reply, server} = await begin();
  server.answer(200, headers).send('ab').drop();
  await expect(reply).rejects.toThrow('lost');
  await settle();
  expect(storage.files()).toEqual([]);
});

test('a cancel rejects at once, and the old transfer cannot spoil a retry', async () => {
  const stop = new AbortController();
  const onProgress = jest.fn();
  const first = await begin(DEVICE, {signal: stop.signal, onProgress});
  stop.abort();
  await expect(first.reply).rejects.toBeInstanceOf(Cancelled);
  expect(first.server.isStopped).toBe(true);

  const retry = await begin();
  retry.server.answer(200).send('whole').end();
  await retry.reply;
  if (isAndroid) {
    first.server.answer(200).send('late');
  }
  await settle();
  expect(storage.files()).toEqual([SAVED]);
  expect(storage.get(SAVED).toString()).toBe('whole');
  expect(onProgress).not.toHaveBeenCalled();
});

test('a download that is cancelled already asks for nothing', async () => {
  const stop = new AbortController();
  stop.abort();
  await expect(
    download(DEVICE, 'log', {signal: stop.signal}),
  ).rejects.toBeInstanceOf(Cancelled);
});

test.each([
  [DEVICE, 'http://127.0.0.11/x'],
  [DEVICE, 'https://127.0.0.11/x'],
  [CATALOG, 'http://127.0.0.10/x'],
])('a redirect from %s to %s is not followed', async (url, Location) => {
  const {reply, server} = await begin(url);
  server.answer(302, {Location}).end();
  expect(await reply).toMatchObject({status: 302});
});

test.each([
  ['https://127.0.0.11/x', 'https://127.0.0.11/x'],
  ['//127.0.0.11/x', 'https://127.0.0.11/x'],
  ['/x?y', 'https://127.0.0.10/x?y'],
])('firmware follows a redirect to %s', async (Location, url) => {
  const {reply, server} = await begin(CATALOG);
  server.answer(307, {Location}).end();
  const mirror = await nextTransfer();
  expect(mirror.url).toBe(url);
  mirror.answer(200).send('image').end();
  expect(await reply).toMatchObject({status: 200});
  expect(storage.get(SAVED).toString()).toBe('image');
});

test('a loop of redirects ends', async () => {
  const reply = download(CATALOG, 'image', {});
  for (let request = 0; request < 6; request++) {
    (await nextTransfer()).answer(301, {Location: CATALOG}).end();
  }
  expect(await reply).toMatchObject({status: 301});
});
