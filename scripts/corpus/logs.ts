// Checks the reader against files that are kept outside the project:
// `tsx scripts/corpus/logs.ts LOGS [INPUTS]`. LOGS holds real exports, their
// manifest.json of answers, and the csv-spectrum cases. INPUTS holds files that
// are easy to misread, and their answers.json.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readLog} from 'analysis/logs/readLog';
import {summarizeLog, type ColumnSummary} from 'analysis/logs/summary';
import {readTable} from 'analysis/logs/table';
import type {DateOrder} from 'analysis/logs/types';
import {isSuspect} from 'analysis/noReading';
import {strings} from 'strings';
import {runAtOnce} from 'tools/steps';
import {SECOND} from 'tools/time';
import {UTC} from 'tools/zone';

type SeriesAnswer = Partial<ColumnSummary> & {
  header: string | null;
  mean: number;
};

interface Answer {
  file: string;
  rows: number;
  first: string;
  last: string;
  series: SeriesAnswer[];
}

const [folder, inputs] = process.argv.slice(2);
if (!folder) {
  throw new Error('Name the folder that holds the logs and their manifest.');
}
const bytesOf = (...parts: string[]) =>
  readFileSync(path.join(folder, ...parts));
const jsonOf = (...parts: string[]) => JSON.parse(bytesOf(...parts).toString());

function checkLog({file, rows, first, last, series}: Answer): void {
  const result = runAtOnce(readLog(bytesOf(file), {zone: UTC}));
  assert(result.ok, result.ok ? '' : result.failure.message);
  const summary = summarizeLog(result.value);
  const toSecond = (time: number) => time - (time % SECOND);
  assert.deepEqual(
    [
      summary.rows,
      summary.skipped,
      toSecond(summary.first),
      toSecond(summary.last),
    ],
    [rows, 0, Date.parse(first), Date.parse(last)],
  );
  for (const {header, mean, ...exact} of series) {
    const hasMean = (column: ColumnSummary) =>
      Math.abs((column.mean ?? NaN) - mean) < 1e-6;
    const found = summary.series.find(column =>
      header === null ? hasMean(column) : column.name === header,
    );
    assert(found, `No series for ${header ?? `the mean ${mean}`}`);
    assert.deepEqual(found, {...found, ...exact});
    assert(hasMean(found), `${found.name} has the mean ${found.mean}`);
  }
}

interface InputAnswer extends Omit<Answer, 'rows'> {
  /** Another outcome that will do, in words. */
  alsoRight?: string;
}

/** The refusals that an answer's `alsoRight` may allow. */
const REFUSALS: [RegExp, string][] = [
  [/commas mark decimals/, strings.logs.commaSplitsNumbers],
  [/only daily summaries/, strings.logs.onlySummaries],
];

const readInput = (file: string, dateOrder?: DateOrder) =>
  runAtOnce(
    readLog(readFileSync(path.join(inputs, file)), {zone: UTC, dateOrder}),
  );

/** Tells which outcome a file had, where it was not the first choice. */
function checkInput({file, first, last, series, alsoRight = ''}: InputAnswer) {
  const result = readInput(file);
  if (!result.ok) {
    const allowed = REFUSALS.find(([words]) => words.test(alsoRight));
    assert(result.failure.message === allowed?.[1], result.failure.message);
    return alsoRight;
  }
  const summary = summarizeLog(result.value);
  assert.deepEqual(
    [summary.first, summary.last, summary.skipped],
    [Date.parse(first), Date.parse(last), 0],
  );
  const isUnnamed =
    /unnamed columns/.test(alsoRight) &&
    summary.series.every(({name, unit}) => /^Column \d+$/.test(name) && !unit);
  series.forEach(({header, unit, ...figures}, at) => {
    const found = isUnnamed
      ? summary.series[at]
      : summary.series.find(({name}) => name === header);
    assert(found, `No series for ${header}`);
    assert.deepEqual(found, {
      ...found,
      ...figures,
      unit: isUnnamed ? null : unit,
    });
  });
  return isUnnamed ? alsoRight : undefined;
}

function checkYearFirst(file: string): void {
  const asked = readInput(file);
  assert.equal(asked.ok || asked.failure.reason, 'dateOrderUnknown');
  const answered = readInput(file, 'ymd');
  assert.equal(
    answered.ok && answered.value.times[0],
    Date.UTC(2026, 2, 14, 8),
  );
}

function checkWrapped(file: string): void {
  const result = readInput(file);
  assert(result.ok);
  const [{values, unit}] = result.value.columns;
  assert.deepEqual(
    values.filter((_, row) => isSuspect(values, row, unit)),
    values.filter(value => value > 600),
  );
}

function checkTable(file: string): void {
  const [names, ...rows] = readTable(
    bytesOf('csv-spectrum', 'csvs', file),
  ).rows;
  assert.deepEqual(
    rows.map(row =>
      Object.fromEntries(row.map((cell, column) => [names[column], cell])),
    ),
    jsonOf('csv-spectrum', 'json', file.replace(/csv$/, 'json')),
  );
}

function report(name: string, check: () => string | void): void {
  try {
    const note = check();
    console.log(`ok    ${name}${note ? ` (${note})` : ''}`);
  } catch (error) {
    console.log(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}

for (const answer of jsonOf('manifest.json').files as Answer[]) {
  report(answer.file, () => checkLog(answer));
}
for (const file of readdirSync(path.join(folder, 'csv-spectrum', 'csvs'))) {
  report(`csv-spectrum/${file}`, () => checkTable(file));
}
if (inputs) {
  const answers = readFileSync(path.join(inputs, 'answers.json'), 'utf8');
  for (const answer of JSON.parse(answers).read as InputAnswer[]) {
    report(answer.file, () => checkInput(answer));
  }
  report('year first', () => checkYearFirst('year-first-one-day.csv'));
  report('wrapped negatives', () => checkWrapped('wrapped-negative.csv'));
}
