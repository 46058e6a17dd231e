/** From a source file's bytes to its stored series. */
import {encodeBlocks} from 'analysis/history/blocks';
import {contentsOf, type Contents} from 'analysis/history/versions';
import {readLog} from 'analysis/logs/readLog';
import type {DateOrder, Log} from 'analysis/logs/types';
import {inStretches} from 'analysis/seriesOrder';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {runInSlices, type Steps} from 'tools/steps';
import {
  bytesPath,
  record,
  seriesPath,
  type Catalog,
  type Origin,
  type Source,
} from './catalog';
import {setAside} from './folders';
import {selectChoices, selectDeviceZone} from './selectors';
import {columnId} from './state';

/** The choices that a source's series depend on, as text to compare. */
export function currentReading(app: AppContext, serial: string): string {
  const state = app.getState();
  return `${selectDeviceZone(state, serial).name} ${selectChoices(state, serial).dateOrder}`;
}

/** The choices that a source was read with. */
export function choicesOf({readWith}: Source) {
  const [zone, order] = readWith.split(' ');
  return {zone, dateOrder: order === 'null' ? null : (order as DateOrder)};
}

/** A file in memory, read with the device's choices. */
export interface Version {
  bytes: Uint8Array;
  /** What is known of it before its series are stored. */
  facts: Pick<
    Source,
    'length' | 'readWith' | 'problem' | 'skipped' | 'noReading' | 'columns'
  >;
  /** One series for each of `facts.columns`, in their order. */
  contents: Contents;
}

function* countNoReadings({columns}: Log): Steps<Source['noReading']> {
  const counts: Source['noReading'] = [];
  for (const column of columns) {
    const {values, ownRows} = column;
    let rows = (ownRows ?? values).length;
    yield* inStretches(values.length, (from, to) => {
      for (let row = from; row < to; row++) {
        rows -= Number.isNaN(values[row]) ? 0 : 1;
      }
    });
    if (rows > 0) {
      counts.push([columnId(column), rows]);
    }
  }
  return counts;
}

export async function readVersion(
  {app, serial}: Catalog,
  bytes: Uint8Array,
  signal?: AbortSignal,
  assumedOrder?: DateOrder,
): Promise<Version> {
  const state = app.getState();
  const facts = {length: bytes.length, readWith: currentReading(app, serial)};
  const log = await runInSlices(
    readLog(bytes, {
      zone: selectDeviceZone(state, serial),
      dateOrder: selectChoices(state, serial).dateOrder ?? assumedOrder,
    }),
    {signal},
  );
  if (!log.ok) {
    const {reason, message} = log.failure;
    return {
      bytes,
      facts: {
        ...facts,
        problem: {reason, message},
        skipped: 0,
        noReading: [],
        columns: [],
      },
      contents: new Map(),
    };
  }
  const all = [...(await runInSlices(contentsOf(log.value), {signal}))];
  const hasReadings = (_: unknown, index: number) =>
    all[index][1].times.length > 0;
  const columns = log.value.columns.map(({name, key, kind, unit}, index) => {
    const {times} = all[index][1];
    const [first, last] = [times[0], times[times.length - 1]];
    return {name, key, kind, unit, first, last, blocks: []};
  });
  return {
    bytes,
    facts: {
      ...facts,
      problem: null,
      skipped: log.value.skipped,
      noReading: await runInSlices(countNoReadings(log.value), {signal}),
      columns: columns.filter(hasReadings),
    },
    contents: new Map(all.filter(hasReadings)),
  };
}

/** Writes a version's series file, and gives the source that describes it. */
export async function storeSeries(
  catalog: Catalog,
  sha256: string,
  {name, modifiedAt, joined}: Origin,
  {facts, contents}: Version,
): Promise<Source> {
  const {disk} = catalog.app.platform;
  const {bytes, blocks} = await runInSlices(
    encodeBlocks([...contents.values()]),
  );
  const store = async (temporary: string) => {
    await disk.write(temporary, bytes);
    const series = await disk.sha256(temporary);
    const path = seriesPath(catalog, {sha256, series});
    if ((await disk.size(path)) === null) {
      await disk.move(temporary, path);
    }
    return series;
  };
  return {
    ...facts,
    name,
    modifiedAt,
    joined,
    sha256,
    series: bytes.length ? await withTemporaryFile(catalog.app, store) : null,
    columns: facts.columns.map((one, index) => ({
      ...one,
      blocks: blocks[index],
    })),
    lost: false,
  };
}

export async function isIntact(app: AppContext, path: string, sha256: string) {
  const {disk} = app.platform;
  return (
    (await disk.size(path)) !== null && (await disk.sha256(path)) === sha256
  );
}

/** Whether a source's bytes are as they came. If not, they are set aside and fetched again. */
export async function checkBytes(catalog: Catalog, source: Source) {
  const path = bytesPath(catalog, source.sha256);
  if (source.lost || (await isIntact(catalog.app, path, source.sha256))) {
    return !source.lost;
  }
  await setAside(catalog.app, catalog.serial, path);
  await record(catalog, {source: {...source, lost: true}, fetchAgain: true});
  return false;
}

/** Derives a source's series again. False if its bytes are gone. */
export async function rederive(catalog: Catalog, source: Source) {
  const {app} = catalog;
  if (!(await checkBytes(catalog, source))) {
    return false;
  }
  const bytes = await app.platform.disk.read(bytesPath(catalog, source.sha256));
  const version = await readVersion(catalog, bytes, app.signal);
  const fresh = await storeSeries(catalog, source.sha256, source, version);
  await record(catalog, {source: fresh});
  if (fresh.series !== source.series) {
    await app.platform.disk.remove(seriesPath(catalog, source));
  }
  return true;
}
