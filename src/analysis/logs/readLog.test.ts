import fc from 'fast-check';
import {UTC} from 'tools/zone';
import {MAX_LOG_BYTES, readLog} from './readLog';
import {summarizeLog} from './summary';
import {readTable} from './table';
import {attempt, failureOf, lines, read, stamp, table} from './testing/read';

test('whatever is written is read back, across the pieces of a long file', () => {
  const cents = fc.option(fc.integer({min: -9000, max: 9000}), {freq: 12});
  fc.assert(
    fc.property(
      fc.record({
        pattern: fc.array(cents, {minLength: 1, maxLength: 40}),
        count: fc.constantFrom(2, 70, 2500),
        step: fc.integer({min: 1, max: 4e7}),
        form: fc.constantFrom(time => new Date(time).toISOString(), String),
        delimiter: fc.constantFrom(',', ';', '\t'),
        decimal: fc.constantFrom('.', ','),
        lineEnd: fc.constantFrom('\n', '\r\n'),
        note: fc.constantFrom('', 'é°', 'two\nlines, "quoted"'),
        quoteAll: fc.boolean(),
        encoding: fc.constantFrom<BufferEncoding>('utf8', 'utf16le'),
      }),
      ({
        pattern,
        count,
        step,
        form,
        delimiter,
        decimal,
        lineEnd,
        note,
        quoteAll,
        encoding,
      }) => {
        const quote = (cell: string) =>
          quoteAll || cell.includes(delimiter) || cell.includes('"')
            ? `"${cell.replaceAll('"', '""')}"`
            : cell;
        const times = Array.from(
          {length: count},
          (_, row) => Date.UTC(2026, 0, 1) + row * step,
        );
        const values = times.map(
          (_, row) => (pattern[row % pattern.length] ?? NaN) / 100,
        );
        const rows = times.map((time, row) => [
          form(time),
          Number.isNaN(values[row])
            ? ''
            : String(values[row]).replace('.', decimal),
          note,
        ]);
        const text = [['time', 'Temp °C', 'note'], ...rows]
          .map(row => row.map(quote).join(delimiter) + lineEnd)
          .join('');
        const log = read(Buffer.from(`\ufeff${text}`, encoding));
        expect([log.times.map(Date.parse), log.values, log.skipped]).toEqual([
          times,
          [values],
          0,
        ]);
      },
    ),
    {seed: 5, numRuns: 60},
  );
});

test('damaged files give a sound log or a failure, and never throw', () => {
  const samples = [
    table('Temp (°C),unit,sensor', ['5.5,C,a', '"6,5",F,b', ',,']),
    lines('Datum;Zeit;T', ';;°C', '03.04.26;23:30;5,5', '04.04.26;00:00;6'),
    lines('Year,Month,Day,v', '2026,3,4,1'),
    lines('Date,v', '46095.5,1'),
    `{"a":[{"t":1773500645,"readings":[{"key":"k","value":1,"unit":"cm"}]}],"b":[["${stamp(0)}",2]]}`,
    lines(`{"t":"${stamp(0)}","v":1}`, `{"t":"${stamp(1)}","w":{"x":[2]}}`),
  ];
  const scrap = fc.oneof(
    fc.constantFrom(...'",;\t\n\r\0[]{}:\\-.0 9e'),
    fc.string({unit: 'binary', maxLength: 4}),
    fc.constantFrom(...samples),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.array(fc.tuple(fc.nat(150), fc.nat(6), scrap), {maxLength: 5}),
      (sample, edits) => {
        const file = Buffer.from(
          edits.reduce(
            (text, [at, drop, insert]) =>
              text.slice(0, at) + insert + text.slice(at + drop),
            sample,
          ),
        );
        readTable(file, {partial: edits.length % 2 === 0});
        const result = attempt(file);
        if (!result.ok) {
          expect(result.failure.message).toMatch(/^.+$/);
          return;
        }
        const {times, columns} = result.value;
        expect(times.every(Number.isFinite)).toBe(true);
        expect(new Set(columns.map(({name}) => name)).size).toBe(
          columns.length,
        );
        for (const {values} of columns) {
          expect(values.length).toBe(times.length);
          expect(values.some(value => Math.abs(value) === Infinity)).toBe(
            false,
          );
        }
      },
    ),
    {seed: 7, numRuns: 1500},
  );
});

test('random bytes are not a log', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 600}), bytes => {
      expect(failureOf(bytes)?.reason).toBe('notALog');
    }),
    {seed: 3, numRuns: 50},
  );
});

test.each([
  ['size', new Uint8Array(MAX_LOG_BYTES + 1), /100 MB/],
  [
    'columns',
    table(Array(600).fill('v').join(), [Array(600).fill(1).join()]),
    /500 columns/,
  ],
  [
    'sensors',
    table(
      'sensor,value',
      Array.from({length: 600}, (_, row) => `s${row},1`),
    ),
    /500 columns or sensors/,
  ],
  [
    'fields',
    JSON.stringify(
      Array.from({length: 600}, (_, row) => ({
        time: stamp(row),
        [`f${row}`]: 1,
      })),
    ),
    /500 columns/,
  ],
  ['line length', 'x'.repeat(400_000), /250,000 characters/],
  ['record length', `[{"a":"${'x'.repeat(400_000)}`, /250,000 characters/],
  [
    'text around the lists',
    `{${'"a":[],'.repeat(50_000)}`,
    /250,000 characters/,
  ],
  ['nesting', '['.repeat(100_000), /nested more than 32/],
  [
    'nesting in a line',
    `{"a":1}\n{"a":2}\n${'{"a":'.repeat(999)}1${'}'.repeat(999)}\n`,
    /nested more than 32/,
  ],
])('a file past the limit on %s is refused', (_, file, message) => {
  expect(failureOf(file)?.message).toMatch(message);
});

test('a long file is read in many steps, with rising progress', () => {
  const file = Buffer.from(table('temp', Array(20_000).fill(5)));
  const progress = [...readLog(file, {zone: UTC})];
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(new Set(progress).size).toBeGreaterThan(10);
  expect(progress.at(-1)).toBeLessThanOrEqual(1);
});

test('the summary counts every timed row, newest first too', () => {
  const result = attempt(
    lines(
      'time,temp,rh',
      `${stamp(2)},1,`,
      `${stamp(1)},,`,
      `${stamp(0)},-4,`,
      `${stamp(0)},6,`,
    ),
  );
  expect(result.ok && summarizeLog(result.value)).toMatchObject({
    rows: 4,
    first: Date.parse(stamp(0)),
    last: Date.parse(stamp(2)),
    series: [
      {count: 3, noReading: 1, min: -4, max: 6, mean: 1},
      {count: 0, noReading: 4, min: null, max: null, mean: null},
    ],
  });
});
