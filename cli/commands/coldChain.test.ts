import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Command} from 'commander';
import {inputOf, linesOf} from 'analysis/reports/testing/sample';
import {DEFAULT_REGION, setRegion} from 'tools/region';
import {REGIONS} from '../../test/regions';
import {openLog} from '../logInput';
import {addColdChain} from './coldChain';
import {savePdf} from './coldChainPdf';

jest.mock(
  '../../src/assets/fonts/Roboto-Bold.ttf',
  () => require('analysis/reports/testing/sample').fonts.bold,
);
jest.mock(
  '../../src/assets/fonts/Roboto-Regular.ttf',
  () => require('analysis/reports/testing/sample').fonts.regular,
);

const folder = mkdtempSync(join(tmpdir(), 'mondev-cold-'));
afterAll(() => rmSync(folder, {recursive: true}));

function save(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}
const logOf = (name: string, header: string, values: unknown[]) =>
  save(
    name,
    [
      `time,${header}`,
      ...values.map((value, row) => `2026-03-01T00:${row}0:00Z,${value}`),
    ].join('\n'),
  );

async function run(...args: string[]): Promise<string> {
  const print = jest.spyOn(console, 'log').mockImplementation();
  const program = new Command();
  addColdChain(program);
  try {
    await program.parseAsync(['cold-chain', '--zone', 'UTC', ...args], {
      from: 'user',
    });
    return print.mock.calls.join('\n');
  } finally {
    print.mockRestore();
  }
}
const json = async (...args: string[]) =>
  JSON.parse(await run('--json', ...args));

const warm = logOf('warm.csv', 'Temp °C', [5, 9, 10, 12, 11, 2]);
const rule = {
  side: 'high',
  limitC: 8,
  limitItselfIsOut: false,
  delayMin: 30,
  mode: 'single',
};
const rules = save(
  'rules.json',
  JSON.stringify([rule, {...rule, side: 'low', limitC: 2}]),
);
const fridge = ['--profile', 'vaccine-fridge'];

test.each(['en-US', 'de-DE'])('JSON is the same in %s', async tag => {
  const usual = await run('--json', warm, ...fridge);
  setRegion(REGIONS[tag]);
  try {
    expect(await run('--json', warm, ...fridge)).toBe(usual);
  } finally {
    setRegion(DEFAULT_REGION);
  }
});

test('JSON has one entry for each rule, in order', async () => {
  expect(await json(warm, '--rules', rules)).toMatchObject({
    verdict: 'alarm',
    coveragePct: 100,
    minC: 2,
    maxC: 12,
    meanC: 49 / 6,
    gaps: [],
    rules: [
      {
        minutesOut: 40,
        alarm: true,
        excursions: [
          {
            start: '2026-03-01T00:10:00Z',
            end: '2026-03-01T00:50:00Z',
            durationMin: 40,
            peakC: 12,
            alarm: true,
          },
        ],
      },
      {minutesOut: 0, alarm: false, excursions: []},
    ],
  });
});

test('the text leads with the verdict and the time outside the range', async () => {
  expect(await run(warm, ...fridge)).toMatch(
    /^Alarm: 1 alarm; 40 min outside the range\n/,
  );
});

test('°F on the limits of 2 to 8 °C is inside them', async () => {
  const edge = logOf('edge.csv', 'Temp °F', [35.6, 46.4, 41]);
  expect(await json(edge, ...fridge)).toMatchObject({
    verdict: 'noAlarm',
    minC: 2,
    maxC: 8,
  });
});

test.each([
  [[36, 46, 41], 'noAlarm'],
  [[41, 46.1, 41], 'alarm'],
  [[41, 35.9, 41], 'alarm'],
])('%j °F against 36 to 46 °F is %s', async (values, verdict) =>
  expect(
    await json(
      logOf('f.csv', 'Temp °F', values),
      '--profile',
      'vaccine-fridge-f',
    ),
  ).toMatchObject({verdict}),
);

test('a given interval wins over the spacing of the rows', async () => {
  expect(await json(warm, ...fridge, '--interval', '2')).toMatchObject({
    coveragePct: expect.closeTo((100 * 12) / 52),
  });
});

test('a probe that never read gives no data, and null figures', async () => {
  const dead = logOf('dead.csv', 'Temp °C', [-127, -127, -127]);
  expect(await json(dead, ...fridge)).toMatchObject({
    verdict: 'noData',
    minC: null,
    mktC: null,
  });
});

describe('several files', () => {
  const rowsAt = (name, minutes, value = 5, header = 'Temp °C') =>
    save(
      name,
      [
        `time,${header}`,
        ...minutes.map(
          minute =>
            `${new Date(Date.UTC(2026, 2, 1, 0, minute)).toISOString()},${value}`,
        ),
      ].join('\n'),
    );
  const first = rowsAt('first.csv', [0, 5, 10, 15, 20, 25]);

  test('are one record, in any order and either unit', async () => {
    const second = rowsAt('second.csv', [25, 30, 35], 41, 'Temp °F');
    for (const files of [
      [first, second],
      [second, first, first],
    ]) {
      expect(await json(...files, ...fridge)).toMatchObject({
        verdict: 'noAlarm',
        doubts: [],
        maxC: 5,
        period: {start: '2026-03-01T00:00:00Z', end: '2026-03-01T00:40:00Z'},
      });
    }
  });

  test('a short one takes the interval of the others, so its hole is a gap', async () =>
    expect(
      await json(first, rowsAt('short.csv', [30, 570]), ...fridge),
    ).toMatchObject({
      verdict: 'incomplete',
      doubts: ['gap'],
      gaps: [{start: '2026-03-01T00:35:00Z', end: '2026-03-01T09:30:00Z'}],
    }));

  test('a later one does not overwrite an alarm', async () =>
    expect(
      await json(rowsAt('hot.csv', [5, 10], 12), first, ...fridge),
    ).toMatchObject({
      verdict: 'alarm',
      doubts: ['conflict'],
      maxC: 12,
    }));

  test('two probes are not joined unasked', async () => {
    const other = rowsAt('other.csv', [30, 35], 5, 'Freezer Temp °C');
    await expect(run(first, other, ...fridge)).rejects.toThrow(
      'may be two probes',
    );
    expect(
      await json(first, other, '--series', 'temp', ...fridge),
    ).toMatchObject({verdict: 'noAlarm'});
  });

  test.each([
    ['stuck', 10, 300],
    ['sparse', 120, 8],
  ])('the doubt %s is given', async (doubt, step, length) => {
    const minutes = Array.from({length}, (_, row) => row * step);
    expect(
      await json(rowsAt(`${doubt}.csv`, minutes), ...fridge),
    ).toMatchObject({
      verdict: 'incomplete',
      doubts: [doubt],
    });
  });
});

test('the report names the file and its hash, and is never written over the log', async () => {
  const out = join(folder, 'report.pdf');
  const logs = [{...(await openLog(warm, {})), file: warm}];
  const judged = inputOf([[0, 5]], 1);
  await savePdf(out, logs, judged);
  const hash = createHash('sha256').update(readFileSync(warm)).digest('hex');
  expect(linesOf(readFileSync(out))).toEqual(
    expect.arrayContaining(['warm.csv', `SHA-256 ${hash}`]),
  );
  await expect(savePdf(warm, logs, judged)).rejects.toThrow('the log itself');
  await expect(savePdf(folder, logs, judged)).rejects.toThrow(
    'could not be written',
  );
});

test.each([
  [[warm], 'either --profile'],
  [[warm, ...fridge, '--rules', rules], 'either --profile'],
  [[warm, '--profile', 'constructor'], 'not a profile'],
  [[warm, ...fridge, '--interval', '0'], 'not a logging interval'],
  [[warm, '--rules', save('none.json', '[]')], 'the list'],
  [[warm, '--rules', save('cut.json', '[{')], 'a JSON list'],
  [
    [warm, '--rules', save('up.json', JSON.stringify([{...rule, side: 'up'}]))],
    'rule 1 side',
  ],
  [[logOf('bare.csv', 'Temp', [5, 5]), ...fridge], '--unit'],
  [[logOf('level.csv', 'Level cm', [5, 5]), ...fridge], 'temperature'],
])('refusal %# names the cause', (args, cause) =>
  expect(run(...args)).rejects.toThrow(cause),
);
