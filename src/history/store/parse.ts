/** From a log file's bytes to its stored series. */
import {
  checksumOfBytes,
  findZeros,
  isWebPage,
  wholeLines,
} from 'analysis/history/fileBytes';
import {addedRows, samplesOf, withAddedRows} from 'analysis/history/growth';
import {concat} from 'analysis/history/pieces';
import {rowsOfLog, splitRows, type LogRows} from 'analysis/history/rows';
import {readLog} from 'analysis/logs/readLog';
import type {DateOrder, LogOptions} from 'analysis/logs/types';
import {strings} from 'strings';
import {runInSlices, type JobOptions} from 'tools/steps';
import {selectChoices, selectDeviceZone} from '../selectors';
import {originSchema, type Catalog, type LogFile, type Origin} from './catalog';
import {readBlocksOf, writeSeries} from './seriesFiles';

/** Raise this when the reader or the catalog changes, and stored files are read again. */
const READER_VERSION = 2;
const NO_ROWS: LogRows = {columns: [], skipped: 0, statesZone: false};

/** What a file's series depend on, as text to compare. */
export function currentReadWith({app, source}: Catalog): string {
  const state = app.getState();
  return `${selectDeviceZone(state, source).name} ${selectChoices(state, source).dateOrder} ${READER_VERSION}`;
}

/** The choices that a file was read with. */
export function choicesOf({readWith}: LogFile) {
  const [zone, order] = readWith.split(' ');
  return {zone, dateOrder: order === 'null' ? null : (order as DateOrder)};
}

/** A file's bytes, and what is known of it before they are read. */
export interface Unparsed
  extends Origin, JobOptions, Pick<LogFile, 'sha256' | 'path'> {
  bytes: Uint8Array;
  /** A stored file that these bytes begin with. */
  grownFrom?: LogFile;
}

/** The stored rows of the shorter file and the rows after them, if samples show that they fit together. */
async function parseGrowth(
  catalog: Catalog,
  {bytes, signal}: Unparsed,
  old: LogFile,
  options: LogOptions,
): Promise<LogRows | undefined> {
  const samples = samplesOf(bytes, old.length);
  const added =
    samples && (await runInSlices(addedRows(samples, old, options), {signal}));
  if (!added) {
    return undefined;
  }
  const columns = [];
  for (const [index, column] of old.columns.entries()) {
    const [readings, blanks] = [
      await readBlocksOf(catalog, old, column.blocks),
      await readBlocksOf(catalog, old, column.blanks),
    ];
    const stored = {
      readings: await runInSlices(concat(readings)),
      blanks: await runInSlices(concat(blanks)),
    };
    if (stored.blanks.times.length !== column.noReading) {
      return undefined;
    }
    columns.push(withAddedRows(stored, added.columns[index]));
  }
  return {...added, columns, skipped: old.skipped + added.skipped};
}

async function parseRows(
  catalog: Catalog,
  file: Unparsed,
): Promise<LogRows & Pick<LogFile, 'problem'>> {
  const {bytes, signal, grownFrom: old} = file;
  const state = catalog.app.getState();
  const options = {
    zone: selectDeviceZone(state, catalog.source),
    dateOrder: selectChoices(state, catalog.source).dateOrder ?? undefined,
  };
  const grown =
    old?.readWith === currentReadWith(catalog) &&
    !old.problem &&
    (await parseGrowth(catalog, file, old, options));
  if (grown) {
    return {...grown, problem: null};
  }
  let log = await runInSlices(readLog(bytes, options), file);
  const problem = log.ok ? null : log.failure;
  if (problem?.reason === 'dateOrderUnknown') {
    // Its rows are not shown yet, but versions can be compared in either order.
    const dayFirst = readLog(bytes, {...options, dateOrder: 'dmy'});
    log = await runInSlices(dayFirst, {signal});
  }
  const rows = log.ok ? await runInSlices(rowsOfLog(log.value)) : NO_ROWS;
  return {...rows, problem};
}

/** Reads a file with the source's present choices, and stores its series. */
export async function parseFile(
  catalog: Catalog,
  file: Unparsed,
): Promise<LogFile> {
  const {bytes, sha256, path, signal, grownFrom: old} = file;
  const readWith = currentReadWith(catalog);
  const checksum = await runInSlices(
    checksumOfBytes(bytes.subarray(old?.length), old?.checksum),
  );
  const zerosAt = file.hasZeros ? -1 : await runInSlices(findZeros(bytes));
  const sound = zerosAt < 0 ? bytes : bytes.subarray(0, zerosAt);
  const trusted = zerosAt >= 0 || file.growing ? wholeLines(sound) : sound;
  const rows = await parseRows(catalog, {...file, bytes: trusted});
  const isGarbled = zerosAt >= 0 || (!!rows.problem && isWebPage(bytes));

  const split = [];
  for (const column of rows.columns) {
    split.push(await runInSlices(splitRows(column), {signal}));
  }
  const {series, blocks} = await writeSeries(
    catalog,
    sha256,
    split.flatMap(({readings, blanks}) => [readings, blanks]),
  );
  return {
    ...originSchema.parse(file),
    sha256,
    path,
    length: bytes.length,
    checksum,
    readWith,
    statesZone: rows.statesZone,
    waits: trusted.length < sound.length,
    problem:
      isGarbled && rows.problem?.reason !== 'dateOrderUnknown'
        ? {reason: 'garbled', message: strings.history.garbled}
        : rows.problem,
    skipped: rows.skipped,
    series,
    columns: split.map(({readings: {times, intervals}, ...counts}, index) => {
      const {name, key, kind, unit} = rows.columns[index];
      return {
        name,
        key,
        kind,
        unit,
        first: times[0] ?? 0,
        last: times[times.length - 1] ?? 0,
        blocks: blocks[2 * index],
        blanks: blocks[2 * index + 1],
        noReading: counts.noReading,
        rows: times.length + counts.blanks.times.length,
        interval: intervals[times.length - 1] ?? 0,
      };
    }),
  };
}
