import {createServer} from 'node:http';
import {afterTest} from '../../test/app';
import {downloadRelease, fetchCatalog, followLink, isSafeUrl} from './catalog';

const RELEASE = {
  family: 'logger',
  model: 'L200',
  version: '1.3.0',
  url: 'https://maker.example/l200.bin',
  sha256: 'AB'.repeat(32),
  sizeBytes: 524288,
  notes: 'Fixes',
};

/** A platform whose catalog is at `catalogUrl`, with every request served by `replies` on loopback. */
async function platformWith(catalogUrl, replies = {}) {
  const asked = [];
  let unbound = false;
  const server = createServer((request, response) => {
    const url = decodeURIComponent(request.url.slice(1));
    const reply = unbound ? replies[url] : undefined;
    asked.push(url);
    if (reply?.movedTo) {
      response.writeHead(302, {Location: reply.movedTo}).end();
    } else {
      response
        .writeHead(reply ? 200 : 404)
        .end(typeof reply === 'string' ? reply : JSON.stringify(reply));
    }
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  afterTest(() => server.close().closeAllConnections());
  return {
    asked,
    build: {catalogUrl: async () => catalogUrl},
    network: {
      internetUrl: url =>
        `http://127.0.0.1:${server.address().port}/${encodeURIComponent(url)}`,
      withInternet(job) {
        unbound = true;
        return job();
      },
    },
  };
}

const CATALOG = 'https://maker.example/fw/catalog.json';

test.each([
  ['https://maker.example/a.json?x=1', true],
  ['HTTPS://Maker.example:8443', true],
  ['http://127.0.0.1:4780/a.json', true],
  ['http://localhost/a.json', true],
  ['http://maker.example/a.json', false],
  ['http://127.0.0.1.maker.example/a.json', false],
  ['http://127.0.0.1@maker.example/a.json', false],
  ['http://localhost\\@maker.example/', false],
  ['file:///a.json', false],
  ['', false],
])('%j is safe to fetch: %s', (url, isSafe) => {
  expect(isSafeUrl(url)).toBe(isSafe);
});

test.each([
  ['v2.json', 'https://maker.example/fw/v2.json'],
  ['/v2.json', 'https://maker.example/v2.json'],
  ['//cdn.example/v2.json', 'https://cdn.example/v2.json'],
  ['http://maker.example/v2.json', null],
  ['http://127.0.0.1/v2.json', null],
  ['', null],
])('the link %j leads to %j', (link, url) => {
  expect(followLink(CATALOG, link)).toBe(url);
});

test('reads the releases, and one bad entry spoils no other', async () => {
  const plain = {...RELEASE, url: 'http://maker.example/l200.bin', notes: null};
  const platform = await platformWith(CATALOG, {
    [CATALOG]: [7, RELEASE, plain],
  });
  expect((await fetchCatalog(platform)).value).toEqual([
    {...RELEASE, sha256: 'ab'.repeat(32)},
    {...RELEASE, sha256: 'ab'.repeat(32), url: null, notes: ''},
  ]);
});

test('follows HTTPS redirects', async () => {
  const platform = await platformWith(CATALOG, {
    [CATALOG]: {movedTo: 'https://cdn.example/a.json'},
    'https://cdn.example/a.json': {movedTo: '/b.json'},
    'https://cdn.example/b.json': [RELEASE],
  });
  expect((await fetchCatalog(platform)).value).toHaveLength(1);
});

test.each([
  ['to plain HTTP', 'http://maker.example/a.json', 1],
  ['in a circle', CATALOG, 6],
])('gives up on a redirect %s', async (_, movedTo, requests) => {
  const platform = await platformWith(CATALOG, {[CATALOG]: {movedTo}});
  expect((await fetchCatalog(platform)).failure).toEqual({
    reason: 'refused',
    status: 302,
  });
  expect(platform.asked).toHaveLength(requests);
});

test.each([null, 'http://maker.example/a.json'])(
  'asks nobody when the address is %j',
  async url => {
    const platform = await platformWith(url);
    expect((await fetchCatalog(platform)).failure).toBe('noCatalog');
    expect(platform.asked).toEqual([]);
  },
);

test("a guest network's sign-in page is no catalog", async () => {
  const platform = await platformWith(CATALOG, {[CATALOG]: '<h1>Sign in</h1>'});
  expect((await fetchCatalog(platform)).failure).toEqual({
    reason: 'notProtocol',
  });
});

test('a binary over the limit is not fetched', async () => {
  const platform = await platformWith(CATALOG);
  const result = await downloadRelease(
    platform,
    {...RELEASE, sizeBytes: 32_000_001},
    {path: 'binary'},
  );
  expect(result.failure).toEqual({reason: 'tooLarge'});
});
