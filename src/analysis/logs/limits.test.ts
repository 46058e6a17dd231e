import fc from 'fast-check';
import {strings} from 'strings';
import {runAtOnce} from 'tools/steps';
import {NumberList} from './columns';
import {MAX_DATE_CHANGES, MAX_UNTIMED} from './limits';
import {failureOf, lines, read, stamp, table} from './testing/read';

const ROWS = 100;
const TABLE = table('temp_c', Array(ROWS).fill(5.5));
const RECORDS = lines(
  ...Array.from({length: ROWS}, (_, row) => `{"time":"${stamp(row)}","t":5}`),
);

test.each(['\n', ',\r\n', '"",""\n'])(
  "a spreadsheet's million empty rows, %j, change nothing",
  empty => {
    expect(read(TABLE + empty.repeat(2 ** 20))).toEqual(read(TABLE));
  },
);

test.each([
  ['words', TABLE, 'a\n'],
  ['rows that have slipped', TABLE, '1,2,3\n'],
  ['records', RECORDS, '7\n'],
])('a log that goes on as %s with no time is refused', (_, start, junk) => {
  expect(failureOf(start + junk.repeat(1.1 * MAX_UNTIMED))?.message).toBe(
    strings.logs.mostlyUntimed,
  );
  expect(read(start + junk.repeat(1000)).times).toHaveLength(ROWS);
});

test('a long list with no time at all is refused', () => {
  expect(failureOf(`[${'{},'.repeat(1.1 * MAX_UNTIMED)}`)?.message).toBe(
    strings.logs.mostlyUntimed,
  );
});

test('a list that is broken over and over is refused', () => {
  const list = `[${RECORDS.replaceAll('\n', ',')}`;
  expect(read(list + '{x},'.repeat(50)).times).toHaveLength(ROWS);
  expect(failureOf(list + '{x},'.repeat(6000))?.message).toBe(
    strings.logs.damagedJson,
  );
});

test('a date that changes on a million rows is refused', () => {
  const rows = '1.2.26,1\n2.2.26,1\n'.repeat(MAX_DATE_CHANGES / 2 + 1);
  expect(failureOf(`date,temp\n${rows}`)?.message).toBe(
    strings.logs.tooManyDates,
  );
});

test('blocks of any size, with gaps between them, join in their places', () => {
  const size = fc.integer({min: 0, max: 5000});
  fc.assert(
    fc.property(fc.array(fc.tuple(size, size), {maxLength: 12}), blocks => {
      const list = new NumberList();
      const wanted: number[] = [];
      for (const [length, gap] of blocks) {
        const values = Float64Array.from({length}, (_, at) => at + gap);
        list.add(wanted.length, values);
        wanted.push(...values, ...Array(gap).fill(NaN));
      }
      expect(runAtOnce(list.join(wanted.length)).join()).toBe(wanted.join());
    }),
    {seed: 1, numRuns: 25},
  );
});
