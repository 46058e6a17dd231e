import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Command} from 'commander';
import {addTank} from './tank';

const folder = mkdtempSync(path.join(tmpdir(), 'mondev-tank-'));
afterAll(() => rmSync(folder, {recursive: true}));

function save(name: string, text: string): string {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

async function tank(
  header: string,
  daily: number[],
  setup?: unknown,
  json = true,
) {
  const rows = daily.map(
    (value, day) => `2026-05-0${day + 1}T12:00:00Z,${value}`,
  );
  const args = [
    'tank',
    save('log.csv', [`time,${header}`, ...rows].join('\n')),
    '--zone',
    'UTC',
  ];
  if (setup) {
    args.push(
      '--tank',
      save(
        'tank.json',
        typeof setup === 'string' ? setup : JSON.stringify(setup),
      ),
    );
  }
  const printed = jest.spyOn(console, 'log').mockImplementation();
  try {
    const program = new Command();
    addTank(program);
    await program.parseAsync(json ? [...args, '--json'] : args, {from: 'user'});
    const [text] = printed.mock.calls[0];
    return json ? JSON.parse(text) : text;
  } finally {
    printed.mockRestore();
  }
}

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
    refills: [{at: '2026-05-04T12:00:00Z', litres: expect.closeTo(400)}],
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
