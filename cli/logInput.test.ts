import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Command} from 'commander';
import {MAX_LOG_BYTES} from 'analysis/logs/readLog';
import {lines, stamp, table} from 'analysis/logs/testing/read';
import {MINUTE} from 'tools/time';
import {addRead} from './commands/read';
import {chooseColumn, openLog, seriesOf} from './logInput';

const folder = mkdtempSync(path.join(tmpdir(), 'mondev-read-'));
afterAll(() => rmSync(folder, {recursive: true}));

function saved(text: string): string {
  const file = path.join(folder, 'log.csv');
  writeFileSync(file, text);
  return file;
}

async function run(...args: string[]): Promise<string> {
  const print = jest.spyOn(console, 'log').mockImplementation();
  try {
    const program = new Command();
    addRead(program);
    await program.parseAsync(['read', ...args], {from: 'user'});
    return print.mock.calls.join('\n');
  } finally {
    print.mockRestore();
  }
}

const choose = async (text: string, flags = {}) =>
  chooseColumn((await openLog(saved(text), flags)).log, 'temperature', flags);

test('read prints JSON with times in the zone', async () => {
  const file = saved(
    lines(
      'time,temp,rh',
      '03/04/2026 08:00,41,50',
      '03/04/2026 09:00,43,52',
      '??,1,1',
    ),
  );
  const printed = await run(
    file,
    '--json',
    '--zone',
    'Europe/Berlin',
    '--date-order',
    'dmy',
    '--series',
    'TEM',
    '--unit',
    'F',
  );
  expect(JSON.parse(printed)).toEqual({
    rows: 2,
    skipped: 1,
    first: '2026-04-03T08:00:00+02:00',
    last: '2026-04-03T09:00:00+02:00',
    series: [
      {
        name: 'temp',
        kind: 'temperature',
        unit: '°F',
        count: 2,
        noReading: 0,
        min: 41,
        max: 43,
        mean: 42,
      },
    ],
  });
});

test("a header's control characters do not reach the terminal", async () => {
  expect(await run(saved(table('temp\x1b[2J', [5, ''])))).toMatch(
    /temp \[2J .*\n {2}1 reading, 1 with no reading, min 5/,
  );
});

test('failures name the cause and the way out', async () => {
  await expect(run(path.join(folder, 'none'))).rejects.toThrow(/no such file/);
  await expect(run(folder)).rejects.toThrow(/a folder/);
  const file = saved('time,temp\n03/04/2026 08:00,5\n');
  await expect(run(file)).rejects.toThrow(/03\/04\/2026.*--date-order/);
  await expect(run(file, '--zone', 'Mars')).rejects.toThrow(
    /"Mars" is not a time zone/,
  );
  truncateSync(file, MAX_LOG_BYTES + 1);
  await expect(run(file)).rejects.toThrow(/100 MB/);
});

test('a column is chosen only where that is unambiguous', async () => {
  const two = table('Temp °C,Temp °C 2,Dew point °C', ['5,6,1']);
  await expect(choose(two)).rejects.toThrow(
    /"Temp °C", "Temp °C 2"\. .*--series/,
  );
  await expect(choose(two, {series: 'x'})).rejects.toThrow(
    /No column's header holds "x"/,
  );
  expect((await choose(two, {series: 'temp °c'})).values[0]).toBe(5);
  expect(
    (await choose(table('rh,T °C,Dew point °C', ['50,6,1']))).values[0],
  ).toBe(6);
});

test('--unit fills in a missing unit and never overrides a stated one', async () => {
  await expect(choose(table('field1', [5]))).rejects.toThrow(
    /states no unit.*--unit/,
  );
  await expect(choose(table('field1', [5]), {unit: 'x'})).rejects.toThrow(
    /not a known unit/,
  );
  expect(await choose(table('field1', [5, -127]), {unit: 'c'})).toMatchObject({
    unit: '°C',
    values: Float64Array.of(5, NaN),
  });
  expect((await choose(table('T °F', [41]), {unit: 'C'})).unit).toBe('°F');
});

test("a sensor's interval comes from its own rows", async () => {
  const rows = [0, 1, 2, 3, 4, 5].map(
    row => `${stamp(row)},${row % 2 ? 'a' : 'b'},5`,
  );
  const {log} = await openLog(saved(lines('time,sensor,value', ...rows)), {});
  expect(seriesOf(log, log.columns[0]).intervals[0]).toBe(20 * MINUTE);
});
