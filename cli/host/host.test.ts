import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startSite, type Site} from '../../standin';
import {wait} from '../../standin/wire';
import {startHost, type Host} from './host';
import {standInWorld} from './standInWorld';

let root: string;
let site: Site;
let host: Host;

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'mondev-host-'));
  const folder = join(root, 'web');
  mkdirSync(folder);
  writeFileSync(join(folder, 'index.html'), 'the app');
  writeFileSync(join(root, 'beside.txt'), 'not served');
  site = await startSite({mdns: process.platform === 'linux'});
  host = await startHost({
    port: 0,
    site,
    app: {folder, world: standInWorld(site)},
  });
});

afterEach(async () => {
  await Promise.all([host.close(), site.close()]);
  rmSync(root, {recursive: true});
  jest.restoreAllMocks();
});

/** Unlike fetch, it sends paths and headers exactly as given. */
const ask = (origin: string, path: string, {body, ...options} = {} as any) =>
  new Promise<{status; headers; text: string}>((resolve, reject) => {
    const method = body === undefined ? 'GET' : 'POST';
    request(origin, {path, method, agent: false, ...options}, reply => {
      let text = '';
      reply.on('data', piece => (text += piece)).on('error', reject);
      reply.on('end', () =>
        resolve({status: reply.statusCode, headers: reply.headers, text}),
      );
    })
      .on('error', reject)
      .end(body);
  });

const call = (name: string, argument: unknown) =>
  ask(host.url, `/host/${name}`, {body: JSON.stringify(argument)});

const relayTo = async ({address}) =>
  JSON.parse((await call('relay', address)).text);

const internet = (url: string) =>
  ask(host.url, `/host/internet?url=${encodeURIComponent(url)}`);

describe('who may ask', () => {
  test('the app is served, and nothing beside its folder', async () => {
    expect((await ask(host.url, '/')).text).toBe('the app');
    for (const path of ['/../beside.txt', '/..%2fbeside.txt']) {
      expect((await ask(host.url, path)).status).toBe(404);
    }
  });

  test.each([
    {Host: 'elsewhere.example'},
    {Origin: 'https://elsewhere.example'},
    {Origin: 'http://127.0.0.1:1'},
    {Origin: 'null'},
    {'Sec-Fetch-Site': 'cross-site'},
    {'Sec-Fetch-Site': 'same-site'},
  ])('%j is refused by the host and by a relay', async headers => {
    const device = await site.add({kind: 'tank'});
    const replies = await Promise.all([
      ask(host.url, '/', {headers}),
      ask(host.url, '/host/network', {headers, body: '{}'}),
      ask(host.url, '/stand-ins', {headers, body: 'of=device-0&switch=Silent'}),
      ask(await relayTo(device), '/api/info', {headers}),
    ]);
    expect(replies.map(({status}) => status)).toEqual([403, 403, 403, 403]);
    expect(device.received).toEqual([]);
    expect(device.faults).toEqual({});
  });

  test('another site may link to the app, and to nothing else', async () => {
    const headers = {
      'Sec-Fetch-Site': 'cross-site',
      'Sec-Fetch-Dest': 'document',
    };
    expect((await ask(host.url, '/', {headers})).status).toBe(200);
    expect((await ask(host.url, '/host/browse', {headers})).status).toBe(403);
  });

  test('a bad call is refused without quoting it', async () => {
    expect(
      await ask(host.url, '/host/join', {body: '{"key": secret'}),
    ).toMatchObject({status: 400, text: 'The host cannot read that call.'});
    expect((await call('relay', {host: 'a', port: 70000})).status).toBe(400);
    expect((await call('constructor', {})).status).toBe(404);
    expect((await call('join', {ssid: 'x'.repeat(5000)})).status).toBe(413);
  });
});

describe('the relay', () => {
  test('reaches only the stand-ins of its own site', async () => {
    const otherSite = await startSite();
    const stranger = await otherSite.add({kind: 'tank'});
    const {status} = await call('relay', stranger.address);
    await otherSite.close();
    expect(status).toBe(403);
  });

  test('passes only calls of the protocol', async () => {
    const device = await site.add({kind: 'tank', faults: {oddFileNames: true}});
    const relay = await relayTo(device);
    const refused = [
      '/',
      '/api/ota',
      '/api/info?x',
      '/api/files/..',
      '/api/files/%2E%2e',
      '/api/files/a/b',
    ];
    for (const path of refused) {
      expect((await ask(relay, path)).status).toBe(403);
    }
    expect((await ask(relay, '/api/info', {body: ''})).status).toBe(403);
    expect(device.received).toEqual([]);
    expect((await ask(relay, '/api/files/..%2Fx.csv')).text).toMatch(/^Time,/);
  });

  test('neither follows a redirect nor lets the page, and logs nothing', async () => {
    const logs = (['log', 'warn', 'error'] as const).map(name =>
      jest.spyOn(console, name),
    );
    const other = await site.add({kind: 'tank'});
    const device = await site.add({
      kind: 'tank',
      faults: {badReply: 'redirect', redirectTo: other.origin},
    });
    const body = '{"ssid":"a","password":"marked password"}';
    const reply = await ask(await relayTo(device), '/api/wifi', {body});
    expect(reply.status).toBe(307);
    expect(reply.headers.location).toBeUndefined();
    expect(device.received[0].body.toString()).toBe(body);
    expect(other.received).toEqual([]);
    expect(logs.flatMap(log => log.mock.calls)).toEqual([]);
  });

  test('a dead device and a cut-off reply are failed links', async () => {
    const device = await site.add({kind: 'tank', faults: {download: 'cutOff'}});
    const relay = await relayTo(device);
    device.putFile('log.csv', '0123456789');
    await expect(ask(relay, '/api/files/log.csv')).rejects.toThrow();
    device.set({powerOff: true});
    await expect(ask(relay, '/api/info')).rejects.toThrow();
  });

  test('a silent device hangs, and is let go when the page gives up', async () => {
    const device = await site.add({kind: 'tank', faults: {silent: true}});
    const giveUp = new AbortController();
    const asking = ask(await relayTo(device), '/api/info', {
      signal: giveUp.signal,
    });
    while (device.openRequests === 0) {
      await wait(5);
    }
    giveUp.abort();
    await expect(asking).rejects.toMatchObject({name: 'AbortError'});
    while (device.openRequests > 0) {
      await wait(5);
    }
  });
});

describe('the catalog', () => {
  test('only it and the binaries that it lists are relayed', async () => {
    const [{url, sizeBytes}] = JSON.parse(
      (await internet(site.catalog.url)).text,
    );
    expect((await internet(url)).text).toHaveLength(sizeBytes);
    const device = await site.add({kind: 'tank'});
    for (const other of [`${device.origin}/api/info`, `${url}x`, '']) {
      expect((await internet(other)).status).toBe(403);
    }
    expect(site.catalog.received).toHaveLength(2);
  });

  test('it cannot lead the host to another server on this computer', async () => {
    const device = await site.add({kind: 'tank'});
    const catalogUrl = site.catalog.url;
    site.catalog.origin = device.origin;
    const [{url}] = JSON.parse((await internet(catalogUrl)).text);
    expect((await internet(url)).status).toBe(403);
    expect(device.received).toEqual([]);
  });

  test('a page in its place is never served as a page', async () => {
    site.catalog.set({notJson: true});
    const {headers} = await internet(site.catalog.url);
    expect(headers['content-type']).toBe('application/octet-stream');
    site.catalog.set({unreachable: true});
    await expect(internet(site.catalog.url)).rejects.toThrow();
  });
});

test('a browse hears its own site alone, and follows a move', async () => {
  const otherSite = await startSite({mdns: site.speaksMdns});
  const device = await site.add({kind: 'tank', name: 'Café 🧊'});
  const heard = [];
  const stop = standInWorld(site).browse(record => heard.push(record));
  const hears = async () => {
    while (!heard.some(({port}) => port === device.address.port)) {
      await wait(5);
    }
  };
  await hears();
  await otherSite.add({kind: 'fridge'});
  await device.move();
  await hears();
  stop();
  await otherSite.close();
  expect(new Set(heard.map(({name}) => name))).toEqual(new Set(['Café 🧊']));
  expect(heard.at(-1)).toEqual(site.adverts()[0]);
});
