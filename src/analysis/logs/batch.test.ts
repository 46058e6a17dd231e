import fc from 'fast-check';
import Papa from 'papaparse';
import {batchOf, splitEvenLines, type Batch} from './batch';
import {mendLineEnds} from './lines';
import {splitRows} from './rows';

const cell = fc.string({
  unit: fc.constantFrom(...'0159.-: aé°#\\,;\t|'),
  maxLength: 4,
});

/** Tables of one width, some with ragged rows among them, and any line end. */
const tables = fc
  .record({
    delimiter: fc.constantFrom(...',;\t|~^'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    width: fc.integer({min: 1, max: 5}),
    rows: fc.array(fc.array(cell, {minLength: 8, maxLength: 8}), {
      minLength: 1,
    }),
    lengths: fc.array(fc.nat(8), {maxLength: 3}),
    isOpen: fc.boolean(),
  })
  .map(({rows, lengths, isOpen, ...table}) => ({
    ...table,
    text:
      rows
        .map((row, at) =>
          row
            .slice(0, lengths[rows.length - 1 - at] ?? table.width)
            .map(text => text.replaceAll(table.delimiter, ''))
            .join(table.delimiter),
        )
        .join(table.newline) + (isOpen ? '' : table.newline),
  }));

const withoutReturns = (rows: string[][]) =>
  rows.map(row => row.map(text => text.replace(/\r$/, '')));

function columnOf(batch: Batch, index: number) {
  const {all, first, step, count} = batch.column(index);
  return Array.from({length: count}, (_, row) => all[first + row * step]);
}

test('text with no quotes is split just as papaparse splits it', () => {
  const taken = {even: 0, ragged: 0};
  fc.assert(
    fc.property(tables, ({text, delimiter, newline, width}) => {
      const expected = Papa.parse<string[]>(text, {delimiter, newline}).data;
      const isWhole = text.endsWith(newline);
      expected.length -= isWhole ? 1 : 0;
      const piece = mendLineEnds(text);
      const {rows} = splitRows(piece, delimiter, true);
      expect(withoutReturns(rows)).toEqual(expected);

      const even = splitEvenLines(piece, delimiter, width);
      expect(even !== undefined).toBe(
        isWhole && expected.every(row => row.length === width),
      );
      taken[even ? 'even' : 'ragged']++;
      if (even) {
        expect(even.rows()).toEqual(rows);
        for (let index = 0; index <= width + 1; index++) {
          expect(columnOf(even, index)).toEqual(columnOf(batchOf(rows), index));
        }
      }
    }),
    {seed: 18, numRuns: 2000},
  );
  expect(Math.min(taken.even, taken.ragged)).toBeGreaterThan(200);
});

test.each([
  ['a quote', 'a,"b"\n'],
  ['a short row that a long one makes up for', 'a\nb,c,d\n'],
  ['two empty lines in the place of a row', 'a,b\n\n\nc,d\n'],
  ['a row of twice the width', 'a,b,c,d,e\n'],
])('lines with %s are not even', (_, text) => {
  expect(splitEvenLines(text, ',', 2)).toBeUndefined();
});
