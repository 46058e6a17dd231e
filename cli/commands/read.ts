import type {Command} from 'commander';
import {
  summarizeLog,
  type ColumnSummary,
  type LogSummary,
} from 'analysis/logs/summary';
import {formatDateTime, formatNumber} from 'tools/format';
import type {Zone} from 'types';
import {
  addLogCommand,
  jsonTime,
  matchingColumns,
  openLog,
  printable,
  printJson,
  withUnit,
  type LogFlags,
} from '../logInput';

const counted = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

function describeColumn(column: ColumnSummary): string {
  const {name, kind, unit, count, noReading, min, max, mean} = column;
  const figures =
    mean === null
      ? ''
      : `, min ${min}, max ${max}, mean ${Number(mean.toFixed(3))}`;
  const missing = noReading
    ? `, ${formatNumber(noReading)} with no reading`
    : '';
  return `${printable(`${name} [${kind}, ${unit ?? 'no unit'}]`)}\n  ${counted(count, 'reading')}${missing}${figures}`;
}

const describe = (
  {rows, skipped, first, last, series}: LogSummary,
  zone: Zone,
  misaligned?: number,
) =>
  [
    `${counted(rows, 'row')}, ${formatNumber(skipped)} skipped${misaligned ? ` (${formatNumber(misaligned)} with cells missing or out of place)` : ''}`,
    `${formatDateTime(first, zone)} to ${formatDateTime(last, zone)} (${zone.name})`,
    ...series.map(describeColumn),
  ].join('\n');

export function addRead(program: Command): void {
  addLogCommand(program, 'read')
    .description('show what the app makes of a log')
    .action(async (file: string, flags: LogFlags) => {
      const {log, zone} = await openLog(file, flags);
      const columns = matchingColumns(log, flags).map(column =>
        withUnit(column, flags),
      );
      const summary = summarizeLog({...log, columns});
      if (flags.json) {
        printJson({
          ...summary,
          first: jsonTime(summary.first, zone),
          last: jsonTime(summary.last, zone),
        });
      } else {
        console.log(describe(summary, zone, log.misaligned));
      }
    });
}
