// Checks the reader against real exports that are kept outside the project:
// `tsx scripts/corpus/logs.ts FOLDER`, where FOLDER holds them, their
// manifest.json of answers, and the csv-spectrum cases.
import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readLog} from 'analysis/logs/readLog';
import {summarizeLog, type ColumnSummary} from 'analysis/logs/summary';
import {readTable} from 'analysis/logs/table';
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

const folder = process.argv[2];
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

function report(name: string, check: () => void): void {
  try {
    check();
    console.log(`ok    ${name}`);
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
