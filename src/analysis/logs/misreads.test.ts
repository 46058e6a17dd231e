import fc from 'fast-check';
import {outcomeOf, written} from './testing/awkward';
import {lines, read, stamp, table} from './testing/read';
import {dateCell, workbook} from './testing/workbook';

const BOTH = 'Temp: T | RH: H';
const UNNAMED = 'Column 2: H | Column 3: T';
const BLOCKS = 'Block 1 Temp: T | Block 2 Temp: Z';

/** Sketches of files, and the series that each holds or the cause of its refusal. See `written`. */
const FILES = {
  'a column that never changes': [
    ['Time,Temp,RH\n$t,4471,$T,$H', /^Column 2: .* \| Temp: T \| RH: H$/],
    ['Time,Temp,RH,Notes\n$t,007,$T,$H,', /^Column 2: .* \| Temp: T \| RH: H$/],
    ['Date;Time;Temp;RH\n$d;$c;120045;$T_;$H_', /Temp: T \| RH: H$/],
    ['Time,Temp,RH\n17,$t,$T,$H', /^Column 1: .* \| Temp: T \| RH: H$/],
    ['Time,Temp,RH\n$t,17,$T,$H', /name short, and column 2 always holds 17/],
    ['Time,Temp,RH\n$t,$T,1.02,$H', /name short, and column 3 always holds/],
    ['Time,Temp\n$t,4471,5.0', /\| Temp: 24 from 5,5$/],
    ['Time,Level\n$t,4471,$L', /name short/],
    ['Time,Temp,RH\n$t,$T,$H,4471', /^Temp: T \| RH: H \| Column 4/],
    ['Time,Set,Temp,RH\n$t,5,$T,$H', /^Set: .* \| Temp: T \| RH: H$/],
  ],
  'short rows': [
    ['Time,Temp,RH\n<$t,$T,$H\n>$t,$H', /such as "2026.*" lack a cell/],
    ['Time,Temp,RH\n<$t,$T,$H\n>$t,$T', /^Temp: T \| RH: 24 from/],
    ['Time,A,B,Note\n<$t,$A,$B,ok\n>$t,$A,$B', 'A: A | B: B'],
    [
      'Time,Probe,Temp,RH\n$t,fridge,$T,$H¶$t,freezer,$Z',
      'fridge Temp: T | freezer Temp: Z | fridge RH: H',
    ],
  ],
  'a title as wide as the table': [
    ['Cold room,Building 2,March\n$t,$H,$T', UNNAMED],
    ['Report,Temperature log,Pharmacy\n$t,$H,$T', UNNAMED],
    ['Data logger,Fridge temp,Main Street\n$t,$H,$T', UNNAMED],
    ['Created by,Pharmacy,Tank room\n$t,$H,$T', UNNAMED],
    ['Report date,March 2026,Pharmacy\n$t,$H,$T', UNNAMED],
    ['Vaccine fridge,2-8°C,Pharmacy\n$t,$H,$T', UNNAMED],
    ['Pharmacy,Temperature log\n$t,$H', 'Column 2: H'],
    ['Time,Temp,RH\nCold room,Temp store,Level 2\n$t,$T,$H', BOTH],
    ['Printed at,Main Street,Pharmacy\n$t,$H,$T', UNNAMED],
    ['Site,Fridge (°C),Pharmacy\n$t,$H,$T', UNNAMED],
    ['Sample,Probe 1,Probe 2\n$t,$T,$H', 'Probe 1: T | Probe 2: H'],
    ['last_seen,north,south\n$t,$T,$H', 'north: T | south: H'],
    ['Päivä;Lämpötila;Paine\n$t;$T_;$H_', 'Lämpötila: T | Paine: H'],
    ['Zaman,Temp,RH\n$t,$T,$H', BOTH],
    ['Aeg,Külmik (°C),Aku\n$t,$T,$H', 'Külmik (°C): T °C | Aku: H'],
    ['Log time,North,South\n$t,$T,$H', 'North: T | South: H'],
  ],
  'a clock in columns with no names': [
    ['$d,$h,$m,$T', 'Column 4: T'],
    ['$d;$h;$m;00;$T_;$H_', 'Column 5: T | Column 6: H'],
    ['$d $h $m $L', 'Column 4: L'],
    ['$a/$o/$y,$h,$m,$n,$T', /^Column 4: .* \| Column 5: T$/],
    ['$T,$d,$h,$m', 'Column 1: T'],
    ['$h,$m,$d,$T', 'Column 4: T'],
    ['$d,fridge,$h,$m,$T', 'Column 5: T'],
    ['$d,$h.$m,$T', 'Column 3: T'],
    ['$d,$h$m,$T', 'Column 3: T'],
    ['Datum,Std,Min,Temp\n$d,$h,$m,$T', 'Temp: T'],
  ],
  blocks: [
    ['Time,RH,Temp\n$t,$H,$T\n$t,$H,$Z', /Block 1 Temp: T \| Block 2 Temp: Z/],
    [
      '28-0316a2\nTime,Temp\n<$t,$T\n28-0417b3\nTime,Temp\n>$t,$Z',
      /^28-0316a2 Temp: 12 .* \| 28-0417b3 Temp: 12/,
    ],
    [
      'Room: 12\nTime,Temp\n<$t,$A\nRoom: 14\nTime,Temp\n>$t,$B',
      /^Room: 12 Temp: 12 .* \| Room: 14 Temp: 12/,
    ],
    ['Time,Temp\n$t,$T\n$t,$Z', BLOCKS],
    ['Time,Temp\n$t,$T\n\nTime,Temp\n$t,$Z', BLOCKS],
    ['Export\nTime,Temp\n$t,$T\nExport\nTime,Temp\n$t,$Z', BLOCKS],
    ['Time,Temp\n$t,$A\nTime,Temp\n$t,$B', 'Block 1 Temp: A | Block 2 Temp: B'],
    [
      'Time,Temp\n$t,$A\nWard 3\nTime,Temp\n$t,$B',
      'Block 1 Temp: A | Ward 3 Temp: B',
    ],
    [
      'Fridge\nTime,Temp\n$t,$A\nCooler\n$t,$B',
      'Fridge Temp: A | Cooler Temp: B',
    ],
    ['North\nTime,Temp\n$t,$T\nSouth\n$t,$Z', 'North Temp: T | South Temp: Z'],
    ['Time,Temp\n$t,$T\n>$t,$Z', /^Block 1 Temp: T \| Block 2 Temp: 12 from/],
    [
      'Pharmacy\nTime,Temp\n<$t,$A\nWard 3\nTime,Temp\n>$t,$B',
      /^Pharmacy Temp: 12 from .* \| Ward 3 Temp: 12 from/,
    ],
    [
      'Time,Temp\nFridge 1\n<$t,$A\nFridge 2\n>$t,$B',
      /^Fridge 1 Temp: 12 from .* \| Fridge 2 Temp: 12 from/,
    ],
    [
      'North\n<$t,$T\nSouth\n>$t,$Z',
      /^North Column 2: 12 .* \| South Column 2/,
    ],
  ],
};

describe.each(Object.entries(FILES))('%s', (_, files) => {
  test.each(files)('%j gives %s', (sketch, outcome) => {
    expect(outcomeOf(sketch, 24)).toEqual(
      typeof outcome === 'string' ? outcome : expect.stringMatching(outcome),
    );
  });
});

test.each([
  'Time,Temp\n$t,$T\n>$t,$A',
  'Time,Temp\n$t,$A\n$t,$B',
  'Time,Temp\n$t,$T\nTime,Temp\n$t,$T',
  'Time,Temp\n$t,$T\nTime,Temp\n>$t,$A',
  'Time,Temp\n$t,$T\nLogger restarted\nTime,Temp\n$t,$H',
  'Time,Temp\n$t,$T\nBattery changed\nTime,Temp\n>$t,$A',
  'Serial: 17\nTime,Temp\n$t,$T\nSerial: 17\nTime,Temp\n$t,$H',
  'Monday\nTime,Temp\n<$t,$T\nTuesday\nTime,Temp\n>$t,$H',
  'Readings: 12\nTime,Temp\n<$t,$T\nReadings: 13\nTime,Temp\n>$t,$H',
  'Fridge\nTime,Temp\n<$t,$T\nFridge door open\n>$t,$H',
  'Fridge\nTime,Temp\n<$t,$T\nFridge empty\n>$t,$T',
  'Fridge\nTime,Temp\n<$t,$T\nSD card inserted\nTime,Temp\n>$t,$T',
  '2026-03-14\nTime,Temp\n<$t,$T\n2026-03-15\nTime,Temp\n>$t,$H',
  'Fridge\n<$t,$T\nPower failure\n>$t,$H',
])('%j is one sensor', sketch => {
  expect(read(written(sketch, 24)).columns).toHaveLength(1);
});

test('a fridge that warms up after its clock is set back stays one series', () => {
  const rows = Array.from(
    {length: 60},
    (_, row) => `${stamp(row % 30)},${row < 30 ? 5 : Math.min(row - 24, 9)}`,
  );
  expect(read(lines('time,temp', ...rows)).names).toEqual(['temp']);
});

test('whichever cells some rows lose, no reading lands in another column', () => {
  const whole = Array.from({length: 900}, (_, row) => [
    4 + (row % 9) / 10,
    4.2 + (row % 7) / 10,
    55 + (row % 11),
    3.3,
  ]);
  const losses = fc.uniqueArray(fc.tuple(fc.nat(899), fc.nat(3)), {
    selector: ([row]) => row,
  });
  fc.assert(
    fc.property(losses, fc.constantFrom('', ','), (lost, end) => {
      const cells = whole.map(row => [...row]);
      lost.forEach(([row, column]) => cells[row].splice(column, 1));
      const log = read(
        table(
          `A,B,RH,Volts${end}`,
          cells.map(row => row + end),
        ),
      );
      const moved = lost.filter(([, column]) => column < 3).length;
      expect([log.skipped, log.misaligned ?? 0]).toEqual([moved, moved]);
      const rows = log.times.map(time => (Date.parse(time) - START) / 600_000);
      expect(log.values.slice(0, 3)).toEqual(
        [0, 1, 2].map(column => rows.map(row => whole[row][column])),
      );
    }),
    {seed: 18, numRuns: 30},
  );
});
const START = Date.parse(stamp(0));

test('a last column that is written now and then costs no row', () => {
  const cells = Array.from({length: 60}, (_, row) =>
    row % 6 ? 3 + (row % 20) / 10 : `${3 + (row % 20) / 10},3.6`,
  );
  expect(read(table('Temp,Volts', cells)).skipped).toBe(0);
});

test("a sheet's short rows are kept, since its cells have addresses", () => {
  const rows = [[5, 5.1], [5.1], [5.2, 5], [5, 5.2]].map((cells, row) => [
    dateCell(START + row * 600_000),
    ...cells,
  ]);
  expect(
    read(workbook({Data: [['Time', 'A', 'B'], ...rows]})).values[0],
  ).toEqual([5, 5.1, 5.2, 5]);
});

test.each([1, 5, 30, 60, 240])(
  'hours and minutes with no zeros before them are read, %i minutes apart',
  minutes => {
    const times = Array.from(
      {length: 100},
      (_, row) => new Date(START + (480 + row * minutes) * 60_000),
    );
    const rows = times.map(
      (time, row) =>
        `${time.toISOString().slice(0, 10)},${time.getUTCHours()},${time.getUTCMinutes()},${row % 7},4.5`,
    );
    expect(read(lines(...rows)).times.map(Date.parse)).toEqual(
      times.map(Number),
    );
  },
);

test.each([
  ['sensors', (row: number) => 1 + (row % 3)],
  ['readings', (row: number) => 4 + ((row * row) % 5)],
])('%s beside a date are no hours', (_, cellOf) => {
  const rows = Array.from(
    {length: 30},
    (__, row) => `2026-03-${10 + Math.floor(row / 3)},${cellOf(row)},4.5`,
  );
  expect(new Set(read(lines(...rows)).times).size).toBe(10);
});
