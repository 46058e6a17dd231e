import {failureOf, lines, read, stamp, table} from '../testing/read';

const records = (count: number) =>
  Array.from({length: count}, (_, row) => ({
    time: stamp(row),
    temp_c: row / 4,
    note: 'a "}] \\',
  }));
const jsonLines = (list: object[]) =>
  lines(...list.map(record => JSON.stringify(record)));

describe.each([1, 3, 2000])('%i records', count => {
  const list = records(count);
  const expected = read(
    table(
      'temp_c',
      list.map(record => record.temp_c),
    ),
  );

  test.each([
    ['a bare array', JSON.stringify(list)],
    ['an indented array', JSON.stringify(list, null, 2)],
    [
      'an array with a record a line',
      `[\n${list.map(record => JSON.stringify(record)).join(',\n')}\n]`,
    ],
    [
      'an array in an object',
      JSON.stringify({
        tags: ['a'],
        probes: [{id: 1}],
        made: stamp(9),
        log: {records: list},
        end: true,
      }),
    ],
    ['an array never closed', JSON.stringify(list).slice(0, -1)],
    [
      'arrays under a header',
      JSON.stringify([
        ['time', 'temp_c'],
        ...list.map(record => [record.time, record.temp_c]),
      ]),
    ],
    [
      'arrays under named columns',
      JSON.stringify({
        columns: ['time', 'temp_c'],
        rows: list.map(record => [record.time, record.temp_c]),
      }),
    ],
    ['a list inside a record', JSON.stringify([{device: 'a', data: list}])],
    [
      'an array in a code fence',
      `\`\`\`json\n${JSON.stringify(list)}\n\`\`\`\n`,
    ],
    [
      'arrays never closed',
      JSON.stringify([
        ['time', 'temp_c'],
        ...list.map(record => [record.time, record.temp_c]),
      ]).slice(0, -1),
    ],
    ['JSON Lines', jsonLines(list)],
    [
      'JSON Lines with a remark and old line ends',
      `# logger\n${jsonLines(list)}`.replaceAll('\n', '\r'),
    ],
  ])('as %s', (_, file) => {
    expect(read(file)).toEqual(expected);
  });
});

test('a list of readings gives a column for each key, in any order', () => {
  const temp = value => ({key: 'temp', label: 'Fridge', value, unit: '°C'});
  const level = value => ({key: 'level', label: 'Water', value, unit: '%'});
  const log = read(
    jsonLines([
      {readingAt: stamp(0), readings: [temp(5), level(60)]},
      {readingAt: stamp(1), readings: [level(61), temp(null)]},
    ]),
  );
  expect(log.columns.map(({name, key}) => [name, key])).toEqual([
    ['Fridge', 'temp'],
    ['Water', 'level'],
  ]);
  expect(log.kinds).toEqual(['temperature °C', 'level %']);
  expect(log.values).toEqual([
    [5, NaN],
    [60, 61],
  ]);
});

test('a field that first appears far down is read', () => {
  const log = read(
    jsonLines([...records(1000), {time: stamp(1000), air: {rh: 40}}]),
  );
  expect(log.names).toEqual(['temp_c', 'air.rh']);
  expect(log.values[1].slice(-2)).toEqual([NaN, 40]);
});

test('fields named, and units given, before the list', () => {
  const log = read(
    JSON.stringify({
      channel: {id: 9, field1: 'Temperature'},
      unit: 'F',
      feeds: [{created_at: stamp(0), entry_id: 1, field1: '41.5\r\n'}],
    }),
  );
  expect([log.names, log.kinds, log.values]).toEqual([
    ['Temperature'],
    ['temperature °F'],
    [[41.5]],
  ]);
});

test('a list for each quantity', () => {
  const points = (...values) =>
    values.map((value, row) => ({ts: Date.parse(stamp(row)), value}));
  const log = read(
    JSON.stringify({temperature: points(5, -127), humidity: points(40)}),
  );
  expect([log.names, log.values]).toEqual([
    ['temperature', 'humidity'],
    [[5, NaN], [40]],
  ]);
});

test('a bare nan is no reading, and torn records are skipped and counted', () => {
  const record = (row: number, value: string) =>
    `{"t":"${stamp(row)}","temp":${value}`;
  const log = read(
    lines(
      'p":4}',
      record(0, '5}'),
      record(1, 'nan}'),
      record(2, '1'),
      record(3, '6,}'),
    ),
  );
  expect([log.values, log.skipped]).toEqual([[[5, NaN, 6]], 2]);
  const cut = read(`[${record(0, '12.5}')},${record(1, '1')}`);
  expect([cut.values, cut.skipped]).toEqual([[[12.5]], 1]);
});

test('keys are only text', () => {
  const log = read(`[{"time":"${stamp(0)}","__proto__":1,"constructor":2}]`);
  expect(log.names).toEqual(['__proto__', 'constructor']);
});

test.each([
  '{}',
  '[]',
  '[1,2]',
  '{"ssid":"Site","interval":60}',
  '[{"name":"a","size":3}]',
])('%s is not a log', file => {
  expect(failureOf(file)?.reason).toBe('notALog');
});

test.each([
  [
    'a list of times beside lists of values',
    {hourly: {time: [stamp(0), stamp(1)], temp: [5, 6]}},
  ],
  ['records under their times', {[stamp(0)]: {temp: 5}, [stamp(1)]: {temp: 6}}],
  [
    'records under keys',
    {a: {time: stamp(0), temp: 5}, b: {time: stamp(1), temp: 6}},
  ],
])('reads %s', (_, document) => {
  expect(read(JSON.stringify(document))).toMatchObject({
    times: [stamp(0), stamp(1)],
    values: [[5, 6]],
  });
});

test('a document too large to parse at once gives the same log', () => {
  const list = records(32_000);
  const log = read(JSON.stringify({unit: 'C', log: {records: list}}));
  expect(log.values).toEqual([list.map(record => record.temp_c)]);
});

test.each(['{x},', '{"ts":17735', '{"ts":"2026-', '\0\0\0,'])(
  'reading goes on after %j, and each list keeps its own records',
  damage => {
    const point = (row: number, value) =>
      `{"ts":"${stamp(row)}","value":${value}}`;
    const log = read(
      `{"temperature":[${point(0, 5)},${damage}${point(1, 'nan')},${point(2, 7)}],"humidity":[${point(0, 60)}]}`,
    );
    expect([log.names, log.values, log.skipped]).toEqual([
      ['temperature', 'humidity'],
      [[5, NaN, 7], [60]],
      1,
    ]);
  },
);
