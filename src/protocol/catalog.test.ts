import fc from 'fast-check';
import {offerFor} from 'firmware/rules';
import {createServer} from 'node:http';
import {afterTest} from '../../test/app';
import {http} from 'platform/http';
import {downloadRelease, fetchCatalog} from './catalog';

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
    http,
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

test('any reply gives a failure, or releases that are safe to act on', async () => {
  const replies = {};
  const platform = await platformWith(CATALOG, replies);
  const link = fc
    .array(
      fc.constantFrom(
        'http:',
        'https:',
        '//',
        '/',
        '\\',
        '@',
        ' ',
        '\t',
        '?',
        '#',
        '127.0.0.1',
        'maker.example',
      ),
      {maxLength: 6},
    )
    .map(parts => parts.join(''));
  const odd = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    link,
    fc.constantFrom('1.4', `${'9'.repeat(30)}.0`, '1.4.0-'),
  );
  const release = fc
    .dictionary(fc.constantFrom(...Object.keys(RELEASE), '__proto__'), odd, {
      maxKeys: 3,
    })
    .map(changes => ({...RELEASE, ...changes}));
  const list = fc.array(release).map(all => JSON.stringify(all));
  const reply = fc.oneof(
    list,
    list,
    fc.json(),
    fc.tuple(list, fc.nat(400)).map(([text, end]) => text.slice(0, end)),
  );
  await fc.assert(
    fc.asyncProperty(reply, async text => {
      replies[CATALOG] = text;
      const {value: releases = []} = await fetchCatalog(platform);
      for (const {url, sizeBytes} of releases) {
        expect(url ?? CATALOG).toMatch(/^https:\/\/[^\s\\@/]+(\/|\?|#|$)/);
        expect(Number.isSafeInteger(sizeBytes) && sizeBytes >= 0).toBe(true);
      }
      const {kind} = offerFor(
        {...RELEASE, firmwareVersion: '0.0.0-0'},
        releases,
      );
      expect(['update', 'notListed']).toContain(kind);
    }),
    {seed: 9, numRuns: 150},
  );
});

test.each([
  ['over 1 MB', JSON.stringify(Array(6000).fill(RELEASE))],
  ['nested 100,000 deep', '['.repeat(1e5) + ']'.repeat(1e5)],
])('a catalog %s offers nothing', async (_, text) => {
  const platform = await platformWith(CATALOG, {[CATALOG]: text});
  expect((await fetchCatalog(platform)).value ?? []).toEqual([]);
});

test('release notes are cut to what a screen can lay out', async () => {
  const platform = await platformWith(CATALOG, {
    [CATALOG]: [{...RELEASE, notes: 'x'.repeat(500_000)}],
  });
  expect((await fetchCatalog(platform)).value[0].notes).toHaveLength(10_000);
});
