import fc from 'fast-check';
import {MINUTE, SECOND} from 'tools/time';
import {lines, read, stamp, table} from './testing/read';

const START = Date.UTC(2026, 2, 14);
const at = (time: number) => new Date(START + time).toISOString();
const range = (count: number) => Array.from({length: count}, (_, row) => row);
const wobble = (row: number) => ((row * 7) % 10) / 10;

type Reading = [time: number, label: string, value: number];
const sensor = (
  label: string,
  level: number,
  timeOf: (row: number) => number,
  count = 80,
) =>
  range(count).map((row): Reading => [timeOf(row), label, level + wobble(row)]);
const byTime = (readings: Reading[]) =>
  [...readings].sort((a, b) => a[0] - b[0]);
const fileOf = (header: string, readings: Reading[]) =>
  lines(
    header,
    ...readings.map(([time, ...rest]) => [at(time), ...rest].join()),
  );
const tenMinutes = (row: number) => row * 10 * MINUTE;

describe.each([
  ['Asset', 'north', 'south'],
  ['Messstelle', '28FF64', '28AA01'],
  ['Node ID', '17', '4'],
  ['addr', '1', '2'],
  ['', 'a', 'b'],
])('a column called %j tells sensors apart', (header, one, other) => {
  const fridge = sensor(one, 4, tenMinutes);
  const freezer = (timeOf, count?) => sensor(other, -19, timeOf, count);
  const uneven = (seed: number) => row =>
    tenMinutes(row) + ((row * row * seed) % 590) * SECOND;

  test.each([
    ['that share each time', byTime([...fridge, ...freezer(tenMinutes)])],
    ['newest first', byTime([...fridge, ...freezer(tenMinutes)]).reverse()],
    ['one after the other', [...fridge, ...freezer(tenMinutes)]],
    [
      'that take turns',
      byTime([...fridge, ...freezer(row => tenMinutes(row + 0.5))]),
    ],
    [
      'at different paces',
      byTime([...fridge, ...freezer(row => tenMinutes(row * 8 + 0.3), 10)]),
    ],
    [
      'at no pace',
      byTime([...sensor(one, 4, uneven(37)), ...freezer(uneven(101))]),
    ],
  ])('%s', (_, readings) => {
    const log = read(fileOf(`time,${header},Temp (°C)`, readings));
    const valuesOf = (label: string) =>
      readings
        .filter(reading => reading[1] === label)
        .map(reading => reading[2]);
    expect(
      Object.fromEntries(
        log.names.map((name, place) => [name, log.values[place]]),
      ),
    ).toEqual({
      [`${one} Temp (°C)`]: valuesOf(one),
      [`${other} Temp (°C)`]: valuesOf(other),
    });
  });
});

test.each<[string, (row: number) => string, ((row: number) => number)?]>([
  ['Leg', row => ['depot', 'truck', 'clinic'][Math.floor(row / 30)]],
  ['Result', row => (row % 12 === 5 ? 'excursion' : 'within')],
  ['Wind', row => ['N', 'NE', 'E'][((row * row) % 7) % 3]],
  ['Tag der Woche', row => ['Mon', 'Tue', 'Wed'][row % 3]],
  ['Initials', row => ['JS', 'MK'][row % 2]],
  ['Relay', row => String(Math.floor(row / 4) % 2)],
  [
    'Relay',
    row => String(Math.floor(row / 4) % 2),
    row => Math.floor(row / 6) * MINUTE,
  ],
  [
    'Relay',
    row => String(Math.floor(row / 10) % 2),
    row => tenMinutes(row % 50),
  ],
])(
  'one sensor is not split by its %s',
  (header, labelOf, timeOf = tenMinutes) => {
    const readings = range(90).map((row): Reading => [
      timeOf(row),
      labelOf(row),
      row % 12 === 5 ? 14 : 4 + wobble(row),
    ]);
    const log = read(fileOf(`time,${header},Temp`, readings));
    expect(log.values[log.names.indexOf('Temp')]).toEqual(
      readings.map(reading => reading[2]),
    );
  },
);

test('random states never take a reading from its series', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('idle', 'cooling', 'defrost'), {
        minLength: 30,
        maxLength: 200,
        size: 'max',
      }),
      states => {
        const cells = states.map((state, row) => `${state},${4 + wobble(row)}`);
        expect(read(table('Mode,Temp', cells)).names).toEqual(['Temp']);
      },
    ),
    {seed: 2, numRuns: 150},
  );
});

test('two columns may be needed, and a state that goes with a sensor splits nothing more', () => {
  const rows = range(6).flatMap(row =>
    ['hall', 'store'].flatMap(where => [
      `${stamp(row)},${where},temperature,${where === 'hall' ? 20 : 5},${row > 2 ? 'weak' : 'strong'}`,
      `${stamp(row)},${where},humidity,60,strong`,
    ]),
  );
  const log = read(lines('time,where,what,value,link', ...rows));
  expect(log.names).toEqual([
    'hall temperature',
    'hall humidity',
    'store temperature',
    'store humidity',
  ]);
  expect(log.kinds.slice(0, 2)).toEqual(['temperature null', 'humidity null']);
  expect(log.values.map(values => values.join())).toEqual(
    [20, 60, 5, 60].map(value => Array(6).fill(value).join()),
  );
});

test('a quantity with no unit is not merged into the one before', () => {
  const rows = range(4).flatMap(row => [
    `${stamp(row)},RX-1,Temperature,4.2,°C`,
    row % 2
      ? `${stamp(row)},RX-1,Pings,301,`
      : `${stamp(row)},RX-1,Water depth,1.8,m`,
  ]);
  expect(read(lines('Time,Receiver,What,Data,Units', ...rows))).toMatchObject({
    names: ['Temperature', 'Water depth', 'Pings'],
    kinds: ['temperature °C', 'level m', 'other null'],
    values: [Array(4).fill(4.2), [1.8, 1.8], [301, 301]],
  });
});

describe('units', () => {
  test.each([
    ['Tank', ['1.06 kL', '1.00 kL', '990 L'], 'level L', [1060, 1000, 990]],
    ['Depth', ['1.2 m', '95 cm', '900 mm'], 'level cm', [120, 95, 90]],
    ['Temp (°C)', ['5', '50 °F', '6'], 'temperature °C', [5, 10, 6]],
    ['Temp,Unit', ['41,F', '5,C', '6,'], 'temperature °C', [5, 5, 6]],
    ['Temp (°C),Unit', ['5,C', '50,F'], 'temperature °C', [5, 10]],
    ['Temp,Scale', ['41,F', '42,F'], 'temperature °F', [41, 42]],
    ['Temp,Einh.', ['5,°C', '6,°C'], 'temperature °C', [5, 6]],
    ['Temp (°C)', ['5', '1.5 L', '9 H'], 'temperature °C', [5, 1.5, 9]],
    ['Level (cm)', ['50', '51*', '52 est'], 'level cm', [50, 51, 52]],
    ['Temp,Zone', ['5,F', '6,F'], 'temperature null', [5, 6]],
  ])('%s with %j', (header, cells, kind, values) => {
    expect(read(table(header, cells))).toMatchObject({
      kinds: [kind],
      values: [values],
    });
  });

  test('a unit that changes far down a long file is converted', () => {
    const cells = [...Array(3000).fill('5,C'), '50,F'];
    expect(read(table('Temp,Unit', cells)).values[0].slice(-2)).toEqual([
      5, 10,
    ]);
    const bare = [...Array(3000).fill('5'), '50 °F'];
    expect(read(table('Temp °C', bare)).values[0].slice(-2)).toEqual([5, 10]);
  });

  test('units that do not convert give a series each', () => {
    expect(read(table('Tank', ['80 %', '900 L', '79 %']))).toMatchObject({
      names: ['Tank (%)', 'Tank (L)'],
      values: [[80, 79], [900]],
    });
  });

  test.each([
    'Shelf_A_Temp,Shelf_C_Temp,Shelf_F_Temp',
    'Temp A,Temp C,Temp F',
    'temp_b,temp_c,temp_f',
    'Temp (A),Temp (B),Temp (C)',
    'Temp_Shelf_C,Temp rack F,K temp',
  ])('a letter in %j is no unit', header => {
    expect(read(table(header, ['5,5,5'])).kinds).toEqual(
      Array(3).fill('temperature null'),
    );
  });

  test('a letter is a unit after its quantity', () => {
    expect(
      read(table('Temp C,Temp F,Temp_C_Max,temp2_f,level_m', ['5,41,5,41,1']))
        .kinds,
    ).toEqual([
      ...['°C', '°F', '°C', '°F'].map(unit => `temperature ${unit}`),
      'level m',
    ]);
  });

  test('a field of units goes with the fields that it names', () => {
    const record = (row: number) =>
      JSON.stringify({
        Time: stamp(row),
        A: {Temperature: 4, Pressure: 1001},
        B: {Temperature: 5, Illuminance: 100},
        PressureUnit: 'hPa',
        TempUnit: 'C',
      });
    expect(read(lines(record(0), record(1))).kinds).toEqual([
      'temperature °C',
      'other hPa',
      'temperature °C',
      'other null',
    ]);
  });
});
