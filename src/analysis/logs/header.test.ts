import {failureOf, lines, read, stamp, table} from './testing/read';

const TEMPS = [4.2, 4.4, 4.1, 3.9, 4.6, 5.1, 5.3, 4.8, 4.5, 4.3];
const HUMIDITIES = TEMPS.map((_, row) => 61.5 + row / 2);

/** Rows from a pattern in which N is the row's number, D its date, C its clock, T and H its readings. */
const rows = (pattern: string) =>
  TEMPS.map((temp, row) =>
    pattern.replace(/\b[NDCTH]\b/g, letter =>
      String(
        {
          N: row + 1,
          D: stamp(row).slice(0, 10),
          C: stamp(row).slice(11, 19),
          T: temp,
          H: HUMIDITIES[row],
        }[letter],
      ),
    ),
  );
const TIMES = TEMPS.map((_, row) => stamp(row));

test.each([
  ['No.\tTime\t\tTemp\tRH', 'N\tD C\tT\tH\t'],
  ['Time\t\t\tTemp\t\tRH', 'D C\tT\tH'],
  ['Time\tTemp\tRH', 'D C\t\tT\t\tH'],
  ['Time,Temp,RH', 'N,D C,T,H'],
  ['Time,Temp,RH', 'D,C,T,H'],
  ['Date,Time,Temp,RH', 'D C,T,H'],
  ['No,Date,Time,Temp,RH,Notes', 'N,D C,T,H,'],
  ['#,Time,Temp,RH', 'D C,T,H'],
  ['#Fields:\tTime\tTemp\tRH', 'D C\tT\tH'],
  ['Temp,RH', 'D C,T,H'],
  ['Time,Temp,RH', 'D C,T,°F,H,%'],
  [',Time,Temp,RH,Notes', 'N,D C,T,H,'],
  ['Freezer Temp,Time,Temp,RH,Serial Number', 'N,D C,T,H'],
  ['Humidity cabinet,Time,Temp,RH', 'N,D C,T,H'],
  ['yyyy-MM-dd hh:mm;Temp;RH', 'D C;T;H'],
  ['Date Time Temp RH', 'D C T H'],
  ['# Date Time Temp RH', 'D C T H'],
  ['Date Time            Temp    RH', 'D C   T   H'],
  ['  No   Date        Time      Temp   RH', '   N   D  C   T  H  '],
  ['Timestamp  Temp  RH\n---------  ----  ----', 'D C UTC T H'],
  ['Time Temp RH', '[D C] T °F H %'],
  ['Sensors,Temperature,Humidity,2\nTime,Temp,RH', 'D C,T,H'],
  [
    '#datatype,dateTime,dateTime,double,long\n,_start,_time,Temp,RH',
    ',2026-01-01 00:00,D C,T,H',
  ],
])('%j is lined up with rows of %j', (header, pattern) => {
  expect(read(lines(header, ...rows(pattern)))).toMatchObject({
    times: TIMES,
    names: ['Temp', 'RH'],
    values: [TEMPS, HUMIDITIES],
    skipped: 0,
  });
});

test.each([
  ['Time,Temp,RH,Notes', 'D C,,H,', ['Temp', 'RH']],
  ['Time,Temp,,RH,Notes', 'D C,T,7,H,', ['Temp', 'Column 3', 'RH']],
  ['Time,Temp,RH', 'D C,N,T,H', ['Column 2', 'Temp', 'RH']],
  ['Time,Temp,RH', 'D C,T,H,3.3', ['Temp', 'RH', 'Column 4']],
  [
    'Date  Time  Air temp (°C)  Air humidity',
    'D C T H',
    ['Air temp (°C)', 'Air humidity'],
  ],
  ['Time,Temp, °C,RH, %', 'D C,T,H', ['Temp, °C', 'RH, %']],
  ['Time,Fridge, top,Fridge, door', 'D C,T,H', ['Fridge, top', 'Fridge, door']],
  ['Time,°C,%RH', 'D C,T,H', ['°C', '%RH']],
  ['Date Time Temp C RH %', 'D C T H', ['Temp C', 'RH %']],
  ['Date Time Temp (°C) RH (%)', 'D C T H', ['Temp (°C)', 'RH (%)']],
])('%j gives the right names to rows of %j', (header, pattern, names) => {
  expect(read(lines(header, ...rows(pattern))).names).toEqual(names);
});

test.each([
  ['##\tSeries\t0\tTemp(°C)\n##\tSeries\t1\tDepth(m)', 'N\tD C\tT\tH'],
  ['#D\tData:\t10\t2026-03-14 08:00:00', 'N\tD C\tT\tH'],
  ['High alarm,8,°F', 'D C,T,H'],
  ['Channels:,Humidity,Temperature', 'D C,T,H'],
  ['Date Time Fridge temp Room humidity', 'D C T H'],
  [
    '[CHANNEL 1]\n  Identification =LEVEL\n  Unit =m\n[Data]\n10',
    'D C.0    T    H',
  ],
  ['Cold room temperature log', 'D C T H'],
])('%j names no column of %j', (above, pattern) => {
  expect(read(lines(above, ...rows(pattern)))).toMatchObject({
    times: TIMES,
    kinds: ['other null', 'other null'],
    values: [TEMPS, HUMIDITIES],
  });
});

test('among spaces, a row with a value left out is skipped, since its cells have moved', () => {
  const spaced = rows('D C   T   H');
  spaced[4] = spaced[4].replace('4.6', '   ');
  const log = read(lines('Date Time Temp RH', ...spaced));
  expect([Math.max(...log.values[0]), log.skipped]).toEqual([5.3, 1]);
});

test.each([
  ['14 Mar 2026 3:04 PM   -4,5   61', '2026-03-14T15:04:00Z'],
  ['2026-03-14 15:04 +02:00 -4.5 61', '2026-03-14T13:04:00Z'],
  ['1773500640 -4.5 61', '2026-03-14T15:04:00Z'],
])('reads the spaced row %j', (row, time) => {
  expect(read(lines('time   temp   rh', row))).toMatchObject({
    times: [time],
    names: ['temp', 'rh'],
    values: [[-4.5], [61]],
  });
});

test.each([
  ['Temp,RH,Pressure,X,Y,Z', 'T,H,,,,'],
  ['Temp,RH', 'T,'],
  ['Temp,RH,Pressure,X,Y,Z', 'T,H'],
  ['Temp,Note', 'T,ok'],
])(
  'decimal commas under %j are named, and 8,9 is never 8',
  (header, pattern) => {
    const split = rows(`D C,${pattern}`).map(row => row.replaceAll('.', ','));
    expect(failureOf(lines(`Time,${header}`, ...split))?.message).toMatch(
      /commas seem to mark decimals/,
    );
  },
);

test.each(['', ',', ',,,'])(
  'whole numbers before %j are not decimal commas',
  end => {
    expect(
      read(
        table(
          'Temp,RH',
          ['5,40', '6,45', '7,41'].map(row => row + end),
        ),
      ).values,
    ).toEqual([
      [5, 6, 7],
      [40, 45, 41],
    ]);
  },
);

test.each([
  ['time,temp\n', /header, but no rows/],
  ['millis,temp\n1000,5\n2000,6\n', /such as 1000, are counts/],
  ['[{"timestamp":60,"temp":5}]', /such as 60, are counts/],
  ['Time;Temp\n08:00:00;5\n08:10:00;6\n', /08:00:00, have no date/],
  ['Time,Temp\n03/14 08:00,5\n', /"03\/14 08:00" is not a full date/],
  ['Date,Time,Temp\n2026-03-14,8:00 xy.,5\n', /"2026-03-14 8:00 xy\." is not/],
  ['2026-03-14 08:00#5\n2026-03-14 08:10#6\n', /cannot be told apart/],
  [
    lines(
      ...[1, 2].flatMap(day => [
        ` Date: 2026-03-0${day}`,
        ' Min T: +4.2, TS: 03:10',
        ' Max T: +6.2',
      ]),
    ),
    /only daily summaries/,
  ],
  [table('state', ['unknown', 'unknown']), /no column holds any readings/],
  ['<?xml version="1.0"?>\n<log/>\n', /XML/],
  ['%PDF-1.4\n', /PDF.*CSV or \.xlsx/],
  [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), /old \.xls.*Save it as \.xlsx/],
  [Uint8Array.from({length: 900}, (_, at) => (at * 37) % 256), /binary/],
  ['{"log":{x', /JSON is damaged/],
  [
    'Date,2026-03-14\nTime,Temp\n08:00,5\n08:10,5\n08:20,5\n',
    /08:00, have no date/,
  ],
  [
    `Unit: C\n${table('Temp', [5])}Unit: F\n${stamp(1)},41\n`,
    /change.*"Unit: F"/,
  ],
  [
    lines(
      'Time,Temp',
      ',°C',
      `${stamp(0)},5`,
      'Time,Temp',
      ',°F',
      `${stamp(1)},41`,
    ),
    /change.*"°F"/,
  ],
  [table('Fridge,time,Freezer', [`5,${stamp(9)},-20`]), /side by side/],
  ['name,size\npump,2\n', /not a log/],
])('the refusal of %j names its cause', (file, cause) => {
  expect(failureOf(file)?.message).toMatch(cause);
});

test('a restart that repeats the lines above the table changes nothing', () => {
  const head = 'Sensor: Fridge\nTime,Temp\n,°C\n';
  const log = read(
    `${head}${stamp(0)},5\nSensor error\n${head}${stamp(1)},6\n`,
  );
  expect([log.kinds, log.values]).toEqual([['temperature °C'], [[5, 6]]]);
});
