import {failureOf, lines, read, stamp, table} from './testing/read';

const CLEAN = table('Temp (°C),RH (%)', ['5.5,40', '-0.25,41', '0,42']);

test.each<[string, string | Uint8Array]>([
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['UTF-16 with no mark', Buffer.from(CLEAN, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['no last line end', CLEAN.trim()],
  [
    'semicolons and decimal commas',
    CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['quotes', CLEAN.replace(/[^,\n]+/g, '"$&"')],
  ['spaces', CLEAN.replaceAll(',', ' , ')],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,\n')],
  ['trailing delimiters', CLEAN.replaceAll('\n', ',,\n')],
  ['a title', `sep=,\nFridge 2,,\n2026-03-20,,\nHigh alarm,8,°C\n\n${CLEAN}`],
  ['a footer', `${CLEAN}\nAverage,1.75,41\nEnd of report\n`],
  [
    'a repeated header',
    CLEAN.replace(`${stamp(1)}`, `time,Temp (°C),RH (%)\n${stamp(1)}`),
  ],
  ['zero bytes at the end', CLEAN + '\0'.repeat(500)],
])('gives the same log with %s', (_, file) => {
  expect(read(file)).toEqual(read(CLEAN));
  expect(read(file).values).toEqual([
    [5.5, -0.25, 0],
    [40, 41, 42],
  ]);
});

test.each([
  ['Temperature_Fahrenheit', 'temperature °F'],
  ['Temperature_Celsius(℃)', 'temperature °C'],
  ['tempC', 'temperature °C'],
  ['temp_f', 'temperature °F'],
  ['Probe 1 [deg C]', 'temperature °C'],
  ['Temperature', 'temperature null'],
  ['Temperature of fridge', 'temperature null'],
  ['Temp probe F', 'temperature null'],
  ['Temp (0.1°C)', 'other 0.1°C'],
  ['Temp (deg C x10)', 'temperature null'],
  ['Temp (°C x10)', 'temperature null'],
  ['Attempts', 'other null'],
  ['Out of limits', 'other null'],
  ['Dew point (°C)', 'other °C'],
  ['High alarm (°C)', 'other °C'],
  ['Relative_Humidity(%)', 'humidity %RH'],
  ['humidity_pct', 'humidity %RH'],
  ['Abs Humidity(g/m³)', 'other g/m3'],
  ['level_cm', 'level cm'],
  ['Level in tank', 'level null'],
  ['depth_in', 'level in'],
  ['Level (%)', 'level %'],
  ['litres', 'level L'],
  ['Füllstand [m]', 'level m'],
  ['Battery level (%)', 'other %'],
  ['Rain_mm', 'other mm'],
  ['__proto__', 'other null'],
])('%s is %s', (header, kind) => {
  expect(read(table(header, [5])).kinds).toEqual([kind]);
});

test.each([
  ['a units row', lines('time,Air', ',°F', `${stamp(0)},41`)],
  ['the cells', table('Air', ['41 °F'])],
  ['a column', table('Unit,Value', ['F,41'])],
  ['a column beside others', table('temp,rh,unit', ['41,,F'])],
  ['a line above', `Temp unit: F\n${table('T', [41])}`],
  ['a named line above', `Temperature = °F\n${table('Temperature', [41])}`],
])('takes a unit from %s', (_, file) => {
  const {kinds, values} = read(file);
  expect([kinds[0], values[0]]).toEqual(['temperature °F', [41]]);
});

test('a unit that changes in the cells is converted', () => {
  expect(read(table('Air', ['5 °C', '50 °F'])).values).toEqual([[5, 10]]);
});

test('fault codes and text are no reading, and never zero', () => {
  const cells = [
    '5.0',
    '85.0',
    '5.1',
    '-127',
    '',
    'nan',
    'Err 2',
    '7999',
    '-7999',
    '-888.88',
    '-9999',
    '-270',
    '0x10',
    '1.2.3',
    '−80',
    '+0',
  ];
  expect(read(table('Temp °C', cells)).values).toEqual([
    [5, 85, 5.1, ...Array(11).fill(NaN), -80, 0],
  ]);
  expect(read(table('Level', [-127, -270])).values).toEqual([[-127, -270]]);
});

test.each([
  [';', ['1.020,5', '980,5'], [1020.5, 980.5]],
  [';', ['1.020', '980'], [1020, 980]],
  [';', ['1,020', '0,980'], [1.02, 0.98]],
  [';', ['1 020,5', "1'000"], [1020.5, 1000]],
  [',', ['"1,020"', '980'], [1020, 980]],
  [',', ['"1,020.5"', '"2,000"'], [1020.5, 2000]],
  [',', ['"1,020"', '"1,5"'], [1.02, 1.5]],
  [';', ['(4,5)', '4,5-'], [-4.5, -4.5]],
  [',', ['1.020', '1.5e3'], [1.02, 1500]],
])('with %s between cells, reads %j', (delimiter, cells, values) => {
  expect(read(table('Volume', cells, delimiter)).values).toEqual([values]);
});

test.each([
  [
    table('Volume', ['"1,020"', '"1,250"']),
    /1,020 could mark decimals or thousands/,
  ],
  [table('Temp', ['5,5', '6,25']), /commas seem to mark decimals/],
  [table('Temp °C', [5]) + table('Temp °F', [41]), /columns change.*Temp °F/],
])('names what is ambiguous', (file, message) => {
  expect(failureOf(file)).toEqual({
    reason: 'ambiguous',
    message: expect.stringMatching(message),
  });
});

test('a file with no header keeps its first row and drops its row numbers', () => {
  const log = read(lines(`1;${stamp(0)};5,5`, `2;${stamp(1)};6`));
  expect([log.names, log.values]).toEqual([['Column 3'], [[5.5, 6]]]);
});

test('a summary above the table is not data', () => {
  const log = read(
    lines(
      'First reading,2026-03-14 10:00:00',
      'Readings,2',
      'Index,Date,Time,Reading (°C),Type',
      '1,2026-03-14,10:00:00,6.9',
      '2,2026-03-14,10:05:00,7.0',
    ),
  );
  expect([log.names, log.values, log.skipped]).toEqual([
    ['Reading (°C)'],
    [[6.9, 7]],
    0,
  ]);
});

test('columns with one name are told apart, and a dead sensor is still listed', () => {
  const log = read(table('Temp,Temp,Note', ['5,,door', '6,,']));
  expect([log.names, log.values]).toEqual([
    ['Temp', 'Temp (2)'],
    [
      [5, 6],
      [NaN, NaN],
    ],
  ]);
});

test('rows that name their sensor give a series each, however late it first appears', () => {
  const rowsFor = (entity: string, count: number, state: number) =>
    Array.from({length: count}, (_, row) => `${entity},${state},${stamp(row)}`);
  const log = read(
    lines(
      'entity_id,state,last_changed',
      ...rowsFor('sensor.fridge_temperature', 3000, 5),
      ...rowsFor('sensor.fridge_humidity', 2, 60),
      `sensor.door,on,${stamp(0)}`,
    ),
  );
  expect(log.names).toEqual([
    'sensor.fridge_temperature',
    'sensor.fridge_humidity',
  ]);
  expect(log.kinds).toEqual(['temperature null', 'humidity null']);
  expect([log.values[0].length, log.values[1]]).toEqual([3000, [60, 60]]);
});

test('numbered probes that share each time are not mixed', () => {
  const log = read(
    lines(
      'time,probe,temp',
      ...[0, 1].flatMap(row => [`${stamp(row)},1,5`, `${stamp(row)},2,-20`]),
    ),
  );
  expect(log.values).toEqual([
    [5, 5],
    [-20, -20],
  ]);
});

test('a stray quote spoils only its own row', () => {
  const cells = Array(4000).fill('5,ok');
  cells[2500] = '6,"door open';
  const log = read(table('temp,note', cells));
  expect([log.times.length, log.values[0][2500], log.skipped]).toEqual([
    4000, 6, 0,
  ]);
});

test('two rows run together after a power cut give no wrong value', () => {
  const log = read(
    table('temp,rh', ['5.1,40', `5.${stamp(9)},5.2,41`, '5.3,42', '5.4,43']),
  );
  expect([log.values[1], log.skipped]).toEqual([[40, 42, 43], 1]);
});

test.each([40, 3000])(
  'a file of %i rows cut within its last gives no wrong value',
  count => {
    const whole = table('temp,rh', Array(count).fill('-12.55,45.5'));
    for (let cut = 1; cut <= 34; cut++) {
      const {times, values} = read(whole.slice(0, -cut));
      expect(times.at(-1)).toBe(stamp(times.length - 1));
      expect([-12.55, NaN]).toContainEqual(values[0].at(-1));
      expect(cut === 1 ? [45.5] : [45.5, NaN]).toContainEqual(values[1].at(-1));
    }
  },
);

test('a typed last value with no line end is kept', () => {
  expect(read(table('temp', [5.1, 5.2, 5.3, 9]).trim()).values).toEqual([
    [5.1, 5.2, 5.3, 9],
  ]);
});

test.each([
  '',
  ' \n',
  'time,temp\n',
  'name,size\npump,2\n',
  '%PDF-1.4\n\x01\x02',
  table('event', ['boot']),
  'millis,temp\n1000,5\n2000,6\n',
])('%j is not a log', file => {
  expect(failureOf(file)?.reason).toBe('notALog');
});

test('a summary table above the log is left out, and one below it is named', () => {
  const log = table('Temp (°C)', [5, 6, 7]);
  const summary = lines('Date,Min,Max', '2026-03-13,1,9', '2026-03-14,2,8');
  expect(read(`${summary}\n${log}`)).toEqual(read(log));
  expect(
    failureOf(`${log}Start,Duration\n${stamp(1)},45\n`)?.message,
  ).toContain('"Start, Duration"');
  expect(read(`${log}Start,Duration\n`)).toEqual(read(log));
});

test.each([
  lines('Date,Temp,RH', '3/14/2026, 7:56 AM,22.5,71'),
  lines('Temp,RH', '2026-03-14 07:56,22.5,71'),
  lines('time,tz,Temp,RH', '2026-03-14 09:56,+02:00,22.5,71'),
])('names stay over their own values in %j', file => {
  expect(read(file)).toMatchObject({
    times: ['2026-03-14T07:56:00Z'],
    names: ['Temp', 'RH'],
    values: [[22.5], [71]],
  });
});

test('a cut time in the last column is skipped, and a reading after failures is kept', () => {
  const log = read(
    `temp,time\n5,${stamp(0)}\n6,${stamp(1)}\n7,${stamp(2).slice(0, 16)}`,
  );
  expect([log.values, log.skipped]).toEqual([[[5, 6]], 1]);
  expect(read(table('temp', ['error', 'error', 9]).trim()).values).toEqual([
    [NaN, NaN, 9],
  ]);
});

test.each([1, 40, 41, 512, 4096])(
  '%i zero bytes after a power cut cost no row',
  count => {
    const file = CLEAN.replace(stamp(1), '\0'.repeat(count) + stamp(1));
    for (const encoding of ['utf8', 'latin1'] as const) {
      const {times, kinds, values, skipped} = read(CLEAN);
      expect(read(Buffer.from(file, encoding))).toMatchObject({
        times,
        kinds,
        values,
        skipped,
      });
    }
  },
);
