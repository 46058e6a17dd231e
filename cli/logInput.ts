import {readFile, stat} from 'node:fs/promises';
import {Option, type Command} from 'commander';
import {rowsOf} from 'analysis/logs/columns';
import {quantityOf} from 'analysis/logs/headings';
import {MAX_LOG_BYTES, readLog} from 'analysis/logs/readLog';
import type {DateOrder, Log, LogColumn} from 'analysis/logs/types';
import {blankNoReadings} from 'analysis/noReading';
import {toSeries, type Series} from 'analysis/series';
import {GALLONS, knownUnit} from 'analysis/units';
import {strings} from 'strings';
import {runAtOnce} from 'tools/steps';
import {findZone, isoInZone, localZone} from 'tools/zone';
import type {Kind, Zone} from 'types';

/** What `addLogCommand`'s options give an action. */
export interface LogFlags {
  json?: boolean;
  series?: string;
  unit?: string;
  dateOrder?: DateOrder;
  zone?: string;
}

export interface LogInput {
  log: Log;
  /** From `--zone`, or the computer's. Times are printed in it. */
  zone: Zone;
  bytes: Uint8Array;
}

/** Adds a command that takes a log file and the options that all such commands share. */
export const addLogCommand = (
  program: Command,
  name: string,
  files = '<file>',
): Command =>
  program
    .command(name)
    .argument(files, 'a log: delimited text, JSON, JSON Lines or .xlsx')
    .option('--json', 'print JSON')
    .option('--series <text>', "a part of the column's header")
    .option(
      '--unit <unit>',
      'for a column that states none, such as C, F, cm or L',
    )
    .addOption(
      new Option(
        '--date-order <order>',
        'for dates that could be read in several ways',
      ).choices(['dmy', 'mdy', 'ymd']),
    )
    .option(
      '--zone <zone>',
      "for times with no offset, such as Europe/Berlin, UTC or +02:00 (default: this computer's)",
    );

const CANNOT_OPEN: Partial<Record<string, string>> = {
  ENOENT: 'There is no such file. Check the path.',
  EISDIR: 'That is a folder. Name a file in it.',
  EACCES: 'You may not read it. Check its permissions.',
};

async function readBytes(file: string): Promise<Uint8Array> {
  try {
    if ((await stat(file)).size > MAX_LOG_BYTES) {
      throw new Error(strings.logs.tooLarge);
    }
    return await readFile(file);
  } catch (error) {
    const {code = '', message} = error as NodeJS.ErrnoException;
    throw new Error(`${file}: ${CANNOT_OPEN[code] ?? message}`);
  }
}

export async function openLog(
  file: string,
  flags: LogFlags,
): Promise<LogInput> {
  const zone = flags.zone === undefined ? localZone() : findZone(flags.zone);
  if (!zone) {
    throw new Error(
      `"${flags.zone}" is not a time zone. Give --zone a name such as Europe/Berlin, UTC, or an offset such as +02:00.`,
    );
  }
  const bytes = await readBytes(file);
  const result = runAtOnce(readLog(bytes, {zone, dateOrder: flags.dateOrder}));
  if (!result.ok) {
    const {message, orders} = result.failure;
    const choices = orders?.map(order => `--date-order ${order}`);
    const wayOut = choices ? ` Add ${choices.join(' or ')}.` : '';
    throw new Error(printable(`${file}: ${message}${wayOut}`));
  }
  return {log: result.value, zone, bytes};
}

/** Text from a file must not steer the terminal. */
export const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');

const listed = (columns: LogColumn[]) =>
  printable(columns.map(({name}) => `"${name}"`).join(', '));

/** The columns that `--series` names: all without it, and one alone if it is the whole header. */
export function matchingColumns(
  {columns}: Log,
  {series}: LogFlags,
): LogColumn[] {
  const part = series?.toLowerCase() ?? '';
  const exact = columns.filter(({name}) => name.toLowerCase() === part);
  const matching = exact.length
    ? exact
    : columns.filter(({name}) => name.toLowerCase().includes(part));
  if (matching.length === 0) {
    throw new Error(
      `No column's header holds "${series}". Give --series a part of one of: ${listed(columns)}.`,
    );
  }
  return matching;
}

/** Gives a column that states no unit, or just gallons, the one from `--unit`, and with it a kind. */
export function withUnit(column: LogColumn, flags: LogFlags): LogColumn {
  if (flags.unit === undefined) {
    return column;
  }
  if (!knownUnit(flags.unit)) {
    throw new Error(
      `"${flags.unit}" is not a known unit. Give --unit one of C, F, K, %RH, %, mm, cm, m, in, ft, L, kL, m3, "US gal" or "imp gal".`,
    );
  }
  const {kind, unit} = quantityOf(
    column.kind === 'other' ? '' : column.kind,
    flags.unit,
  );
  const isOpen =
    column.unit === null ||
    (column.unit === 'gal' && GALLONS.some(each => each === unit));
  if (!isOpen || (column.kind !== 'other' && kind !== column.kind)) {
    return column;
  }
  const values = column.values.slice();
  blankNoReadings(values, kind, unit);
  return {...column, kind, unit, values};
}

/**
 * The one column that a command works on, with `--unit` applied: the one that
 * `--series` names, the only one of its kind, or the only one that could be.
 */
export function chooseColumn(
  log: Log,
  kind: Kind,
  flags: LogFlags,
): LogColumn & {unit: string} {
  const matching = matchingColumns(log, flags);
  const ofKind = matching.filter(column => column.kind === kind);
  const filled = ofKind.filter(({values}) => values.some(Number.isFinite));
  const unknown = matching.filter(
    column =>
      column.kind === 'other' &&
      (flags.series !== undefined ||
        matching.length === 1 ||
        column.unit === null),
  );
  const choices = [filled, ofKind, unknown].find(some => some.length > 0);
  if (!choices) {
    throw new Error(
      `No ${kind} column is among ${listed(matching)}. Choose a file or --series with one.`,
    );
  }
  if (choices.length > 1) {
    throw new Error(
      `Several columns could be the ${kind}: ${listed(choices)}. Choose one with --series.`,
    );
  }
  const column = withUnit(choices[0], flags);
  if (column.unit === null && !column.values.some(Number.isFinite)) {
    throw new Error(
      `The column ${listed([column])} has no readings. Choose a file or --series with some.`,
    );
  }
  if (column.unit === null) {
    const example =
      kind === 'temperature' ? 'C or --unit F' : 'cm, --unit L or --unit %';
    throw new Error(
      `The column ${listed([column])} states no unit. Add --unit ${example}.`,
    );
  }
  return {...column, unit: column.unit};
}

/** A column's readings in its own unit. `interval` is in milliseconds. */
export function seriesOf(
  log: Log,
  column: LogColumn,
  interval?: number,
): Series {
  const {times, values} = rowsOf(log, column);
  return toSeries(times, values, interval);
}

/** A time as the commands' JSON gives it. */
export const jsonTime = (time: number, zone: Zone) => isoInZone(time, zone);

export const printJson = (value: unknown) =>
  console.log(JSON.stringify(value, null, 2));
