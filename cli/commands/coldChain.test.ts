import {createHash} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Command} from 'commander';
import {inputOf, linesOf} from 'analysis/reports/testing/sample';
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

test('the report names the file and its hash, and is never written over the log', async () => {
  const out = join(folder, 'report.pdf');
  const input = await openLog(warm, {});
  const {record, period, unit, probe} = inputOf([[0, 5]], 1);
  const judged = {record, period, unit, probe};
  await savePdf(out, warm, input, judged);
  const hash = createHash('sha256').update(readFileSync(warm)).digest('hex');
  expect(linesOf(readFileSync(out))).toEqual(
    expect.arrayContaining(['warm.csv', `SHA-256 ${hash}`]),
  );
  await expect(savePdf(warm, warm, input, judged)).rejects.toThrow(
    'the log itself',
  );
  await expect(savePdf(folder, warm, input, judged)).rejects.toThrow(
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
