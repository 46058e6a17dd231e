import fc from 'fast-check';
import {fold, freeName, nameProblem, safeName, typeOf} from './names';

test.each([
  ['log 01.csv', 'log 01.csv'],
  ['a+b&c#1%.csv', 'a+b&c#1%.csv'],
  ['/day:1.csv', 'day_1.csv'],
  ['../x.csv', 'x.csv'],
  ['..\\..\\x.csv', 'x.csv'],
  ['logs/../x.csv', 'logs_.._x.csv'],
  ['.csv', 'file.csv'],
  ['..', 'file'],
  ['Cold room 2. ', 'Cold room 2'],
  ['a\u202efdp.exe', 'a_fdp.exe'],
  ['Kühlraum 🧊.csv', 'Kühlraum 🧊.csv'],
])('%j is saved as %j', (name, safe) => {
  expect(safeName(name)).toBe(safe);
});

test('a long name is cut between characters and keeps its ending', () => {
  expect(safeName(`${'🧊'.repeat(100)}.csv`)).toBe(`${'🧊'.repeat(59)}.csv`);
});

test('any text gives one visible name that fits, even when numbered', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      '.',
      '..',
      '/',
      '\\',
      ' ',
      '\0',
      '\ud83e',
      '.csv',
      'é'.repeat(90),
    ),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const name = safeName(pieces.join(''));
      expect(name).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(() => encodeURIComponent(name)).not.toThrow();
      const numbered = freeName(name, new Set([fold(name)]));
      expect(Buffer.byteLength(numbered.normalize('NFD'))).toBeLessThan(256);
    }),
    {seed: 8, numRuns: 300},
  );
});

test('a duplicate takes the first free number, whatever the case or form of the others', () => {
  const taken = (...names) => new Set(names.map(fold));
  expect(freeName('log.csv', taken('other.csv'))).toBe('log.csv');
  expect(freeName('log.csv', taken('LOG.CSV'))).toBe('log (2).csv');
  expect(freeName('log.csv', taken('log.csv', 'Log (2).csv'))).toBe(
    'log (3).csv',
  );
  expect(freeName('\u00e9', taken('e\u0301'))).toBe('\u00e9 (2)');
});

test('a typed name is refused, not quietly changed', () => {
  expect(
    ['May.csv', ' .csv', 'a/b.csv', '.a.csv', `${'x'.repeat(240)}.csv`].map(
      nameProblem,
    ),
  ).toEqual([undefined, 'empty', 'unsafe', 'unsafe', 'tooLong']);
});

test("a file's type is the listed one, else its ending's", () => {
  expect(typeOf('LOG0001', 'csv')).toBe('csv');
  expect(typeOf('LOG.CSV', 'bin')).toBe('csv');
  expect(typeOf('dump.bin', 'bin')).toBe('other');
  expect(typeOf('x.constructor')).toBe('other');
});
