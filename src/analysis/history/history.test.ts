import {holdEnd, toSeries} from 'analysis/series';
import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {UTC} from 'tools/zone';
import {z} from 'zod';
import {decodeBlock, encodeBlocks} from './blocks';
import {findZeros, wholeLines} from './fileBytes';
import {addedRows, samplesOf} from './growth';
import {findJoins} from './joins';
import * as journal from './journal';
import {
  decodePoints,
  encodePoints,
  packPoints,
  unpackPoints,
} from './livePoints';
import {mergePieces} from './merge';
import {overlayLive} from './overlay';
import {concat, seriesOfColumn} from './pieces';

const check = property => fc.assert(property, {seed: 5, numRuns: 200});

const reading = fc.oneof(
  fc.integer({min: -900, max: 900}).map(tenths => tenths / 10),
  fc.double({noNaN: true, noDefaultInfinity: true}).map(value => value + 0),
);
const rows = (time, value) => fc.array(fc.tuple(time, value), {maxLength: 60});
const seriesOf = list =>
  toSeries(
    list.map(([time]) => time),
    list.map(([, value]) => value),
  );

function stored(series) {
  const {bytes, blocks} = runAtOnce(encodeBlocks([series]));
  const pieces = blocks[0].map(([, , start, end]) =>
    decodeBlock(bytes.subarray(start, end)),
  );
  return {size: bytes.length, back: runAtOnce(concat(pieces))};
}

describe('stored series', () => {
  test('give back every number exactly', () => {
    const time = fc.oneof(
      fc.nat(40).map(n => 1.7e12 + n * 6e4),
      fc.maxSafeNat(),
    );
    const tenths = fc.integer({min: -900, max: 900}).map(n => n / 10);
    for (const value of [reading, tenths]) {
      check(
        fc.property(rows(time, value), list => {
          expect(stored(seriesOf(list)).back).toEqual(seriesOf(list));
        }),
      );
    }
  });

  test('take about one byte for a steady reading', () => {
    const series = seriesOf(
      Array.from({length: 20000}, (_, n) => [
        1.7e12 + n * 6e4,
        (20 + (n % 60)) / 10,
      ]),
    );
    const {size, back} = stored(series);
    expect(size).toBeLessThan(1.1 * 20000);
    expect(
      Buffer.from(back.values.buffer).equals(Buffer.from(series.values.buffer)),
    ).toBe(true);
  });
});

describe('a column read in steps', () => {
  const inSteps = (times, values) =>
    runAtOnce(
      seriesOfColumn(
        {times: Float64Array.from(times)},
        {values: Float64Array.from(values)},
      ),
    );

  test('equals the same rows sorted first, in any row order', () =>
    check(
      fc.property(rows(fc.nat(40), fc.constantFrom(1, 2, 3, NaN)), list => {
        expect(
          inSteps(
            list.map(([t]) => t),
            list.map(([, v]) => v),
          ),
        ).toEqual(seriesOf([...list].sort((a, b) => a[0] - b[0])));
      }),
    ));

  test("gives unsteady rows the whole log's median spacing, however long it is", () => {
    let time = 0;
    const times = Array.from(
      {length: 150_000},
      (_, row) => (time += row < 90_000 ? 6e4 : row % 2 ? 6e5 : 9e5),
    );
    expect(new Set(inSteps(times, times).intervals)).toEqual(new Set([6e4]));
  });

  test('keeps every row and interval of a long newest-first log', () => {
    const times = Array.from(
      {length: 70000},
      (_, n) => (n < 35002 ? n : 35002 + (n - 35002) * 10) * 6e4,
    ).reverse();
    const series = inSteps(times, times);
    const whole = toSeries(times, times);
    for (const part of ['times', 'values', 'intervals']) {
      expect(
        Buffer.from(series[part].buffer).equals(
          Buffer.from(whole[part].buffer),
        ),
      ).toBe(true);
    }
  });
});

test('merging keeps every time, and the later piece at a shared one', () =>
  check(
    fc.property(
      fc.array(rows(fc.nat(80), fc.nat(5)), {maxLength: 6}),
      lists => {
        const expected = [...new Map(lists.flat())].sort((a, b) => a[0] - b[0]);
        const {times, values} = runAtOnce(mergePieces(lists.map(seriesOf)));
        expect(
          Array.from(times, (time, index) => [time, values[index]]),
        ).toEqual(expected);
      },
    ),
  ));

describe('live points over a log', () => {
  const at = (times, interval) => toSeries(times, times, interval);
  const covers = (series, time) =>
    series.times.some(
      (from, index) => from <= time && time < holdEnd(series, index),
    );
  const moments = Array.from({length: 250}, (_, time) => time);
  const times = fc.uniqueArray(fc.nat(200), {maxLength: 12});

  test('keep every reading, and cover what either covers', () =>
    check(
      fc.property(
        times,
        times,
        fc.constantFrom(1, 4, 20),
        (logged, points, interval) => {
          const [log, live] = [at(logged, interval), at(points, 4)];
          const both = runAtOnce(overlayLive(log, live));
          const lastRow = Math.max(...logged);
          // So that a gap shows between the last row and a poll that it does not reach.
          const isCutShort = time =>
            time > lastRow && points.some(point => point > lastRow + interval);
          expect(new Set(both.times)).toEqual(new Set([...logged, ...points]));
          expect(
            moments.filter(
              time =>
                ((covers(log, time) && !isCutShort(time)) ||
                  covers(live, time)) &&
                !covers(both, time),
            ),
          ).toEqual([]);
        },
      ),
    ));

  test('neither make nor hide a gap where the log covers them', () =>
    check(
      fc.property(times, times, (logged, points) => {
        const log = at(logged, 20);
        const both = runAtOnce(
          overlayLive(
            log,
            at(
              points.filter(time => covers(log, time)),
              0.4,
            ),
          ),
        );
        expect(moments.map(time => covers(both, time))).toEqual(
          moments.map(time => covers(log, time)),
        );
        expect(Math.max(...both.intervals)).toBeLessThanOrEqual(20);
      }),
    ));
});

describe('a journal', () => {
  const encodeLines = list => runAtOnce(journal.encodeLines(list));
  const read = bytes => runAtOnce(journal.decodeLines(bytes, z.string()));
  const entries = ['a\tb\nc;', 'Kühlraum 🧊'];
  const bytes = encodeLines(entries);

  test('cut at any byte keeps its whole lines and takes more', () => {
    for (let length = 0; length <= bytes.length; length++) {
      const whole = entries.filter(
        (_, index) => encodeLines(entries.slice(0, index + 1)).length <= length,
      );
      expect(
        read(Buffer.concat([bytes.subarray(0, length), encodeLines(['next'])])),
      ).toEqual({
        entries: [...whole, 'next'],
        damaged: false,
      });
    }
  });

  test('never gives a changed entry', () => {
    bytes.forEach((byte, index) => {
      const flipped = bytes.map((other, place) =>
        place === index ? byte ^ 1 : other,
      );
      const result = read(flipped);
      expect(entries).toEqual(expect.arrayContaining(result.entries));
      expect(result.damaged).toBe(true);
    });
  });
});

test('a live record with any bit changed is dropped', () => {
  const bytes = encodePoints([{time: 1.7e12, value: 4.5, cadence: 5000}]);
  for (let bit = 0; bit < bytes.length * 8; bit++) {
    const flipped = bytes.map((byte, index) =>
      index === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte,
    );
    expect(decodePoints(flipped).points).toEqual([]);
  }
});

test('a packed day gives back every point', () =>
  check(
    fc.property(
      fc.array(
        fc.record({
          time: fc.nat(864e5).map(ms => 1.7e12 + ms),
          value: reading,
          cadence: fc.constantFrom(0, 600_000),
        }),
        {minLength: 1},
      ),
      points => {
        expect(unpackPoints(packPoints(points))).toEqual({
          points: [...points].sort((a, b) => a.time - b.time),
          damaged: false,
        });
      },
    ),
  ));

test('a run of zeros is found wherever it lies, and a short one is not', () =>
  check(
    fc.property(fc.nat(60), fc.nat(40), (start, length) => {
      const bytes = new Uint8Array(100).fill(65).fill(0, start, start + length);
      expect(runAtOnce(findZeros(bytes))).toBe(length >= 16 ? start : -1);
    }),
  ));

test.each([
  ['a,1\nb,1', 'a,1\n'],
  ['a,1\r\nb,12\r\n', 'a,1\r\nb,12\r\n'],
  ['[\n{"a":1}]', '[\n{"a":1}]'],
  ['{"a":1}\n{"a":1', '{"a":1}\n'],
])('the whole lines of %j, in any encoding', (text, whole) => {
  for (const encoding of ['utf8', 'utf16le']) {
    expect(wholeLines(Buffer.from(text, encoding)).toString(encoding)).toBe(
      whole,
    );
  }
});

test("a long file's new rows are read from short samples, if those agree with what is stored", () => {
  const lines = Array.from(
    {length: 20000},
    (_, row) => `${1.7e9 + row * 60},${row % 9}\n`,
  );
  const old = `Time,Temp (°C)\n${lines.slice(0, -2).join('')}`;
  const samples = samplesOf(
    Buffer.from(old + lines.slice(-2).join('')),
    Buffer.byteLength(old),
  );
  const added = last =>
    runAtOnce(
      addedRows(
        samples,
        {
          statesZone: true,
          columns: [{name: 'Temp (°C)', kind: 'temperature', unit: '°C', last}],
        },
        {zone: UTC},
      ),
    );
  expect(samples[1].length).toBeLessThan(70_000);
  expect([...added(1.7e12 + 19997 * 6e4).columns[0].values]).toEqual([0, 1]);
  expect(added(1.7e12)).toBeUndefined();
});

describe('a column joins a live reading', () => {
  const temperature = {kind: 'temperature', unit: '°C'};
  const column = (name, more = {}) => ({
    name,
    ...temperature,
    first: 0,
    last: 9,
    ...more,
  });
  const live = (key, more = {}) => ({key, label: key, ...temperature, ...more});
  test.each([
    [
      'as the only one of its kind',
      [column('T', {unit: '°F'})],
      [live('a')],
      ['a'],
    ],
    [
      'by name among several',
      [column('Air (°C)'), column('Probe')],
      [live('probe'), live('air')],
      ['air', 'probe'],
    ],
    [
      'not when two readings fit',
      [column('T')],
      [live('a'), live('b')],
      [null],
    ],
    [
      'not when two columns fit',
      [column('T1'), column('T2')],
      [live('a')],
      [null, null],
    ],
    [
      'not beside a column of its name',
      [column('Air'), column('T2')],
      [live('air')],
      ['air', null],
    ],
    [
      'under a new header in later files',
      [column('T1'), column('T2', {first: 10, last: 20})],
      [live('a')],
      ['a', 'a'],
    ],
    ['not with no unit', [column('a', {unit: null})], [live('a')], [null]],
    [
      'not as centimetres to litres',
      [column('a', {kind: 'level', unit: 'cm'})],
      [live('a', {kind: 'level', unit: 'L'})],
      [null],
    ],
    [
      'as the person says',
      [column('T1', {joins: 'b'}), column('a', {joins: null})],
      [live('a'), live('b')],
      ['b', null],
    ],
  ])('%s', (_, columns, readings, expected) => {
    expect(findJoins(columns, readings)).toEqual(expected);
  });
});
