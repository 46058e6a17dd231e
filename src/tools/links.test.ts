import {followLink, isSafeUrl} from './links';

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
  ['?page=2', 'https://maker.example/fw/catalog.json?page=2'],
  ['L200 1.3.bin', 'https://maker.example/fw/L200%201.3.bin'],
  ['', null],
])('the link %j leads to %j', (link, url) => {
  expect(followLink(CATALOG, link)).toBe(url);
});
