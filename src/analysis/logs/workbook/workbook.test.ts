import fc from 'fast-check';
import {strToU8, Zip, ZipDeflate, zipSync} from 'fflate';
import {strings} from 'strings';
import {DAY} from 'tools/time';
import {UTC} from 'tools/zone';
import {MAX_LOG_BYTES, readLog} from '../readLog';
import {attempt, failureOf, read, stamp, table} from '../testing/read';
import {dateCell, workbook, workbookParts} from '../testing/workbook';

const time = (row: number) => Date.parse(stamp(row));
const TEMPS = [4.1, -18.25, 1.234];
const HEADER = ['Time', 'Temp (°C)'];
const ROWS = TEMPS.map((temp, row) => [dateCell(time(row)), temp]);
const EXPECTED = {
  times: TEMPS.map((_, row) => stamp(row)),
  names: ['Temp (°C)'],
  kinds: ['temperature °C'],
  values: [TEMPS],
  skipped: 0,
};
const each = (cells: (row: number) => unknown[]) =>
  TEMPS.map((temp, row) => [...cells(row), temp]);

test.each([
  ['date cells', [HEADER, ...ROWS]],
  [
    'a title',
    [['Fridge <2> & co'], ['Printed', dateCell(time(99))], [], HEADER, ...ROWS],
  ],
  ['a margin', [HEADER, ...ROWS].map(row => [null, null, ...row])],
  [
    'a format of its own',
    [HEADER, ...each(row => [dateCell(time(row), '[$-407]dd/mm/yy\\ h:mm;@')])],
  ],
  ['times as text', [HEADER, ...each(row => [stamp(row)])]],
  [
    'a date and a clock',
    [
      ['Date', ...HEADER],
      ...each(row => [
        dateCell(time(0), 14),
        {value: (time(row) % DAY) / DAY, format: 'h:mm:ss.0'},
      ]),
    ],
  ],
  [
    'a formula, rich text and long decimals',
    [
      [
        'Time',
        {
          xml: '<x:c t="inlineStr"><x:is><r><t>Temp </t></r><r><t>(&#176;C)</t></r><rPh><t>on</t></rPh></x:is></x:c>',
        },
      ],
      [dateCell(time(0)), {xml: '<c><f>A1+2</f><v>4.0999999999999996</v></c>'}],
      ...ROWS.slice(1),
    ],
  ],
])('reads a sheet with %s', (_, rows) => {
  expect(read(workbook({Data: rows}))).toMatchObject(EXPECTED);
});

test('dates counted from 1904', () => {
  const rows = each(row => [dateCell(time(row) - 1462 * DAY)]);
  expect(
    read(workbook({Data: [HEADER, ...rows]}, 'date1904="1"')),
  ).toMatchObject(EXPECTED);
});

test('a format may hold a unit or a percentage, and an error is no reading', () => {
  const log = read(
    workbook({
      Data: [
        ['Time', 'Air', 'Humidity', 'Probe temp'],
        [
          dateCell(time(0)),
          {value: 41, format: '0.0" °F"'},
          {value: 0.615, format: 10},
          {xml: '<c t="e"><v>#DIV/0!</v></c>'},
        ],
      ],
    }),
  );
  expect(log.kinds).toEqual([
    'temperature °F',
    'humidity %RH',
    'temperature null',
  ]);
  expect(log.values).toEqual([[41], [61.5], [NaN]]);
});

test('a point marks thousands in text beside decimal commas, and never in a number', () => {
  const rows = [
    ['Time', 'Temp', 'Volume', 'Depth'],
    [stamp(0), '4,5', '1.017', 1.017],
    [stamp(1), '4,6', '994', 994],
  ];
  expect(read(workbook({Data: rows})).values.slice(1)).toEqual([
    [1017, 994],
    [1.017, 994],
  ]);
});

test('a summary sheet is passed over, and sheets of readings are all read', () => {
  const Summary = [
    ['Start', dateCell(time(0))],
    ['Stop', dateCell(time(2))],
    ['Highest', 4.1],
  ];
  const Data = [HEADER, ...ROWS];
  expect(read(workbook({Summary, Data}))).toMatchObject(EXPECTED);
  expect(read(workbook({North: Data, South: Data})).names).toEqual([
    'North Temp (°C)',
    'South Temp (°C)',
  ]);
});

test('a long sheet, zipped as a stream, gives what its CSV does, in many steps', () => {
  const temps = Array.from({length: 5000}, (_, row) => (row % 97) / 4);
  const rows = temps.map((temp, row) => [dateCell(time(row)), temp]);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(
    workbookParts({Data: [HEADER, ...rows]}),
  )) {
    const part = new ZipDeflate(path);
    zip.add(part);
    part.push(bytes, true);
  }
  zip.end();
  const file = Buffer.concat(chunks);
  const {times, values} = read(table('Temp (°C)', temps));
  expect(read(file)).toMatchObject({times, values});
  expect(new Set(readLog(file, {zone: UTC})).size).toBeGreaterThan(20);
});

/** A workbook whose directory gives its sheet this size. */
function withStatedSize(size: number) {
  const file = Buffer.from(
    zipSync(workbookParts({Data: [HEADER, ...ROWS]}), {level: 0}),
  );
  file.writeUInt32LE(size, file.lastIndexOf('xl/worksheets/sheet0.xml') - 22);
  return file;
}

test('a workbook too large when unpacked is refused before its first step', () => {
  expect(
    readLog(withStatedSize(MAX_LOG_BYTES), {zone: UTC}).next().value,
  ).toEqual({
    ok: false,
    failure: {reason: 'tooLarge', message: strings.logs.workbookTooLarge},
  });
});

test.each([
  ['an understated size', withStatedSize(100), strings.logs.damagedWorkbook],
  [
    'half a file',
    workbook({Data: ROWS}).slice(0, 400),
    strings.logs.damagedWorkbook,
  ],
  ['another archive', zipSync({'log.csv': strToU8('a')}), strings.logs.archive],
  ['a header alone', workbook({Data: [HEADER]}), strings.logs.noRowsYet],
])('%s is refused by name', (_, file, message) => {
  expect(failureOf(file)?.message).toBe(message);
});

test('a damaged workbook never throws', () => {
  const whole = zipSync(workbookParts({Data: [HEADER, ...ROWS]}), {level: 0});
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), {maxLength: 4}),
      edits => {
        const file = whole.slice();
        edits.forEach(([at, byte]) => (file[at] = byte));
        const result = attempt(file);
        expect(
          result.ok
            ? result.value.times.every(Number.isFinite)
            : result.failure.message,
        ).toBeTruthy();
      },
    ),
    {seed: 4, numRuns: 600},
  );
});
