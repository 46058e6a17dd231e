import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Command} from 'commander';
import {HOUR} from 'tools/time';
import {addTank} from './tank';

const folder = mkdtempSync(path.join(tmpdir(), 'mondev-tank-'));
afterAll(() => rmSync(folder, {recursive: true}));

function save(name: string, text: string): string {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

async function mondev(files: string[], setup?: unknown, flags = ['--json']) {
  const args = ['tank', ...files, '--zone', 'UTC', ...flags];
  if (setup) {
    const text = typeof setup === 'string' ? setup : JSON.stringify(setup);
    args.push('--tank', save('tank.json', text));
  }
  const printed = jest.spyOn(console, 'log').mockImplementation();
  try {
    const program = new Command();
    addTank(program);
    await program.parseAsync(args, {from: 'user'});
    const [text] = printed.mock.calls[0];
    return flags.includes('--json') ? JSON.parse(text) : text;
  } finally {
    printed.mockRestore();
  }
}

let saved = 0;
/** A log with a row for each value, so many hours apart. */
function logOf(
  header: string,
  values: unknown[],
  hours = 24,
  start = '2026-05-01T12:00Z',
) {
  const rows = values.map(
    (value, at) =>
      `${new Date(Date.parse(start) + at * hours * HOUR).toISOString()},${value}`,
  );
  return save(`log${saved++}.csv`, [`time,${header}`, ...rows].join('\n'));
}

const tank = (header: string, daily: number[], setup?: unknown, json = true) =>
  mondev([logOf(header, daily)], setup, json ? ['--json'] : []);

const box = {
  shape: 'rectangular',
  dims: {lengthCm: 100, widthCm: 100, heightCm: 250},
};
const DISTANCES = [50, 52, 54, 14, 16, 18, 20];
const fromAbove = {...box, sensorToBottomCm: 260};

test('gives the figures as JSON', async () => {
  expect(await tank('Distance (cm)', DISTANCES, fromAbove)).toMatchObject({
    litres: expect.closeTo(2400),
    percent: expect.closeTo(96),
    litresPerDay: expect.closeTo(20),
    daysLeft: expect.closeTo(120),
    refills: [
      {
        start: '2026-05-03T12:00:00Z',
        at: '2026-05-04T12:00:00Z',
        litres: expect.closeTo(400),
        marginLitres: expect.any(Number),
      },
    ],
    sensorUnsteady: false,
    possibleLeak: null,
    missing: {leak: 'tooFewNights'},
  });
});

test('gives them as text', async () => {
  const text = await tank('Distance (cm)', DISTANCES, fromAbove, false);
  expect(text).toContain(
    '2,400.0 L, 96.0% full, 240.0 cm deep, room for 100 L',
  );
  expect(text).toContain('About 120 days');
  expect(text).toContain('4 May 2026, 12:00: 400 L');
  expect(text).toContain('No figure. Needs three nights');
});

test('percent with no capacity gives no litres', async () => {
  expect(await tank('Level (%)', [80, 75, 70, 65, 60])).toMatchObject({
    litres: null,
    percent: 60,
    litresPerDay: null,
    percentPerDay: expect.closeTo(5),
    daysLeft: expect.closeTo(12),
  });
});

test.each([
  [undefined, 'Give --tank a file'],
  ['{shape', 'Give --tank a JSON file'],
  [{shape: 'sphere', dims: {diameterCm: -1}}, 'dims.diameterCm: Must be more'],
  [{...box, sensorToBottom: 260}, '"sensorToBottom" is not a setting'],
])('the tank %j is refused with the way out', async (setup, message) => {
  await expect(tank('Level (cm)', [1, 2], setup)).rejects.toThrow(message);
});

test('a distance is not read as a depth', async () => {
  await expect(tank('Distance (cm)', DISTANCES, box)).rejects.toThrow(
    'Add sensorToBottomCm',
  );
});

const holding = (capacityLitres: number) => ({
  shape: 'capacity',
  capacityLitres,
});
const listOf = (length: number, value: (at: number) => unknown) =>
  Array.from({length}, (_, at) => value(at));
const MIDNIGHT = '2025-03-01T00:00Z';
const ripple = (at: number) => ((at % 3) - 1) * 0.2;

test('linked tanks are described from their label', async () => {
  const label = {...holding(3785), heightCm: 200, count: 3};
  expect(await tank('Level (in)', [50, 50], label)).toMatchObject({
    litres: expect.closeTo((3 * 3785 * 127) / 200),
    percent: expect.closeTo(63.5),
  });
});

test('several files are one record, in any order and unit', async () => {
  const early = logOf('Volume (L)', [900, 880, 860, 840]);
  const late = logOf('Volume (kL)', [0.84, 0.82, 0.8], 24, '2026-05-04T12:00Z');
  for (const files of [
    [early, late],
    [late, early],
  ]) {
    expect(await mondev(files)).toMatchObject({
      litres: expect.closeTo(800),
      litresPerDay: expect.closeTo(100 / 5),
      refills: [],
    });
  }
  await expect(mondev([early, logOf('Level (%)', [50, 49])])).rejects.toThrow(
    'cannot be joined',
  );
});

test('echoes that last four hours are no refill, use or fall', async () => {
  const isEcho = (at: number) => at % 13 >= 5 && at % 13 < 9;
  const values = listOf(40, at => (isEcho(at) ? 150 : 100) + ripple(at));
  const found = await mondev(
    [logOf('Volume (L)', values, 1, MIDNIGHT)],
    holding(200),
  );
  expect(found).toMatchObject({
    refills: [],
    fastFalls: [],
    dropped: {echoes: 12},
  });
  expect(found.litresPerDay).toBeLessThan(0.5);
});

test('a day that began full is not scaled up', async () => {
  const values = listOf(40, at => (at < 17 ? 200 : 150 + ripple(at)));
  const {days} = await mondev(
    [logOf('Volume (L)', values, 1, MIDNIGHT)],
    holding(200),
  );
  expect(days[0]).toMatchObject({
    litresUsed: expect.closeTo(50, 0),
    estimated: false,
  });
});

test('one zero among daily readings changes nothing', async () => {
  const values = listOf(21, at => (at === 17 ? 0 : 75 - at / 2));
  expect(
    await mondev([logOf('Level (%)', values)], holding(1000)),
  ).toMatchObject({
    refills: [],
    litresPerDay: expect.closeTo(5),
    daysLeft: expect.closeTo(130),
  });
});

describe('gallons', () => {
  const values = listOf(14, at => 210 - 2 * at);
  const inUs = {
    litres: expect.closeTo(696.5, 1),
    litresPerDay: expect.closeTo(7.57),
  };

  test('that say which they are give litres', async () => {
    expect(
      await mondev([logOf('Volume (US gal)', values)], holding(946)),
    ).toMatchObject(inUs);
  });

  test('that do not are asked about', async () => {
    const files = [logOf('Fuel In Tank (gal)', values)];
    const given = (unit: string) =>
      mondev(files, holding(1000), ['--json', '--unit', unit]);
    await expect(mondev(files, holding(946))).rejects.toThrow('US or imperial');
    await expect(given('L')).rejects.toThrow('US or imperial');
    expect(await given('US gal')).toMatchObject(inUs);
    expect((await given('imp gal')).litres).toBeCloseTo(836.5, 1);
  });
});

test('a rain counter is not taken for the level in metres of water', async () => {
  const values = listOf(14, at => `${(1.84 - at / 100).toFixed(2)},0.000`);
  const files = [logOf('Pressure [mWS],Counter [mm]', values, 1 / 6)];
  await expect(mondev(files, box)).rejects.toThrow('Choose one with --series');
  const {litres} = await mondev(files, box, ['--json', '--series', 'pressure']);
  expect(litres).toBeCloseTo(1710);
});

test('a column in which every state is unknown is said to have no readings', async () => {
  const rows = listOf(
    6,
    at => `sensor.oil_tank_level,unknown,2025-03-14 08:${at}0:00`,
  );
  const file = save(
    'states.csv',
    ['entity_id,state,last_changed', ...rows].join('\n'),
  );
  await expect(mondev([file], holding(946))).rejects.toThrow('has no readings');
});
