import fc from 'fast-check';
import {MAX_CODE_LENGTH, parseCode} from './code';

const read = (text, source) => parseCode(text, source).value;

const CODE = 'DEV1;F:tank;S:T1;AP:Tank:1;K:12345678;90';
const PARSED = {
  family: 'tank',
  serial: 'T1',
  apSsid: 'Tank:1',
  apKey: '12345678;90',
};
const SOURCES = ['scanned', 'typed'] as const;
const SEEDED = {seed: 3, numRuns: 500};

test.each([CODE, `\ufeff${CODE}`, `${CODE}\n`, `\ufeff${CODE}\r\n`])(
  'the key is all that follows its tag in %j',
  text => SOURCES.forEach(from => expect(read(text, from)).toEqual(PARSED)),
);

test('only a typed code is forgiven spaces and case, and never in its values', () => {
  const loose = '  dev1;f:LOGGER;s:aB1;ap:Tank X;k:PassWord ';
  expect(read(loose, 'scanned')).toBeUndefined();
  expect(read(loose, 'typed')).toEqual({
    family: 'logger',
    serial: 'aB1',
    apSsid: 'Tank X',
    apKey: 'PassWord',
  });
  expect(read(`${CODE} `, 'scanned').apKey).toBe('12345678;90 ');
});

test.each([
  '',
  'WIFI:T:WPA;S:Site;P:12345678;;',
  `https://example.com/${CODE}`,
  CODE.replace('DEV1', 'DEV2'),
  CODE.replace('tank', 'toaster'),
  CODE.replace('T1', ''),
  CODE.replace('T1', '__proto__'),
  CODE.replace(';S:T1', ''),
  CODE.replace('Tank:1', ''),
  CODE.replace('Tank:1', 'é'.repeat(17)),
  CODE.replace('12345678;90', '1234567'),
  CODE.replace('12345678;90', 'k'.repeat(64)),
  CODE.replace(';90', '\u0000'),
  `${CODE}\n${CODE}`,
])('%j is refused', text =>
  SOURCES.forEach(from => expect(read(text, from)).toBeUndefined()),
);

test.each([
  ['T1', 'start'],
  ['DEV1', 'family'],
  [CODE.replace('tank', 'tnak'), 'family'],
  [CODE.replace(';S:T1', ''), 'serial'],
  [CODE.replace(';AP:', ';A:'), 'apSsid'],
  [CODE.replace(';K:', ';'), 'apKey'],
  [CODE.slice(0, -5), 'apKey'],
])('the wrong part of %j is its %s', (text, part) => {
  expect(parseCode(text, 'typed').failure).toBe(part);
});

test(`text of more than ${MAX_CODE_LENGTH} characters is refused`, () => {
  expect(read(CODE.padEnd(MAX_CODE_LENGTH), 'typed')).toEqual(PARSED);
  expect(read(CODE.padEnd(MAX_CODE_LENGTH + 1), 'typed')).toBeUndefined();
});

const textOf = (units: string[], minLength: number, maxLength: number) =>
  fc.string({unit: fc.constantFrom(...units), minLength, maxLength});
const write = ({family, serial, apSsid, apKey}) =>
  `DEV1;F:${family};S:${serial};AP:${apSsid};K:${apKey}`;

test('every valid code reads back as it was written', () => {
  const codes = fc.record({
    family: fc.constantFrom('tank', 'logger'),
    serial: textOf([...'aZ9-:/ é'], 1, 64),
    apSsid: textOf([...'aZ9 ;:"é'], 1, 16),
    apKey: textOf([...'aK9 ;:\\é🧊'], 8, 63),
  });
  fc.assert(
    fc.property(codes, code => {
      expect(read(write(code), 'scanned')).toEqual(code);
    }),
    SEEDED,
  );
});

test('a damaged code is refused, or read as exactly what it says', () => {
  const insert = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom(';K:', ';AP:', ';S:', ';', ''),
  );
  fc.assert(
    fc.property(fc.nat(CODE.length), fc.nat(4), insert, (at, cut, extra) => {
      const text = CODE.slice(0, at) + extra + CODE.slice(at + cut);
      const code = read(text, 'scanned');
      if (code) {
        expect(write(code)).toBe(text.replace(/^\ufeff|[\r\n]+$/g, ''));
        expect(code.apSsid).not.toContain(';K:');
      }
    }),
    SEEDED,
  );
});
