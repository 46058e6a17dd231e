/**
 * A Berlinger Fridge-tag 2 L writes, above its readings, its own count of each
 * day's minutes below 2 °C and above 8 °C. Ours must be within 10 minutes of it.
 *
 *   npx tsx scripts/corpus/fridgeTag.ts LOGS_FOLDER
 */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {evaluateProbe, judgeDays, joinLogs, PRESETS} from 'analysis/coldChain';
import {rowsOf} from 'analysis/logs/columns';
import {readLog} from 'analysis/logs/readLog';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {UTC} from 'tools/zone';

const TOLERANCE_MIN = 10;
const DAILY_SUMMARY =
  /Date: (\d{4}-\d\d-\d\d)[^]*?t Acc: (\d+)[^]*?t Acc: (\d+)/g;

const [folder] = process.argv.slice(2);
if (!folder) {
  throw new Error('Name the folder that holds fridge-tag-2l.txt.');
}
const bytes = readFileSync(path.join(folder, 'fridge-tag-2l.txt'));
const result = runAtOnce(readLog(bytes, {zone: UTC}));
if (!result.ok) {
  throw new Error(result.failure.message);
}
const [column] = result.value.columns;
const read = joinLogs([{...rowsOf(result.value, column), unit: '°C'}]);
if (!read) {
  throw new Error('The log has no temperatures.');
}
const record = runAtOnce(
  evaluateProbe(read.series, [{from: 0, profile: PRESETS['vaccine-fridge']}]),
);
const days = runAtOnce(judgeDays(record, read.period, UTC));

const differences = [...bytes.toString().matchAll(DAILY_SUMMARY)].map(
  ([, date, below, above]) => {
    const ours = days.find(({day}) => day.start === Date.parse(date));
    const minutes = [ours?.belowMs, ours?.aboveMs].map(
      ms => (ms ?? Infinity) / MINUTE,
    );
    const difference = Math.max(
      Math.abs(minutes[0] - Number(below)),
      Math.abs(minutes[1] - Number(above)),
    );
    if (difference > TOLERANCE_MIN) {
      console.error(
        `${date}: ${minutes.join(' and ')} min, but the logger has ${below} and ${above}`,
      );
    }
    return difference;
  },
);
const largest = Math.max(...differences);
console.log(
  `${differences.length} of ${days.length} days compared; the largest difference is ${largest} min.`,
);
process.exitCode =
  differences.length === days.length && largest <= TOLERANCE_MIN ? 0 : 1;
