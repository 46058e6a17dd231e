import type {Block} from 'analysis/history/blocks';
import {perApp} from 'runtime/context';
import {throwIfCancelled, type JobOptions} from 'tools/steps';
import {publish, withCatalog} from './archive';
import {record, seriesPath, type Catalog, type Source} from './catalog';
import {isIntact, rederive} from './derive';
import {setAside} from './folders';

/** A sync replaced a series file during a read, or it was damaged and rebuilt. Read again. */
export class StoredSeriesGone extends Error {}

/** The series files whose hash has been checked since the app started. */
const checked = perApp(() => new WeakSet<Source>());

const READS_AT_ONCE = 8;

const isSound = (catalog: Catalog, source: Source) =>
  isIntact(catalog.app, seriesPath(catalog, source), source.series ?? '');

function mend({app, serial}: Catalog, {sha256}: Source) {
  return withCatalog(app, serial, async catalog => {
    const source = catalog.sources.get(sha256);
    if (source?.series && !(await isSound(catalog, source))) {
      await setAside(app, serial, seriesPath(catalog, source));
      if (!(await rederive(catalog, source))) {
        await record(catalog, {drops: [sha256]});
      }
      publish(catalog);
    }
  });
}

interface Run {
  source: Source;
  blocks: Block[];
}

async function readRun(catalog: Catalog, {source, blocks}: Run) {
  const {app} = catalog;
  const start = blocks[0][2];
  const length = blocks[blocks.length - 1][3] - start;
  if (!checked(app).has(source) && !(await isSound(catalog, source))) {
    return undefined;
  }
  checked(app).add(source);
  const bytes = await app.platform.disk.read(
    seriesPath(catalog, source),
    start,
    length,
  );
  return bytes.length === length
    ? blocks.map(block => bytes.subarray(block[2] - start, block[3] - start))
    : undefined;
}

/** The bytes of each block. Neighbours in a file are read in one call. */
export async function readStored(
  catalog: Catalog,
  wanted: {source: Source; block: Block}[],
  {signal, onProgress}: JobOptions,
): Promise<Uint8Array[]> {
  const runs: Run[] = [];
  wanted.forEach(({source, block}, index) => {
    const before = wanted[index - 1];
    if (before?.source === source && before.block[3] === block[2]) {
      runs[runs.length - 1].blocks.push(block);
    } else {
      runs.push({source, blocks: [block]});
    }
  });
  const read: (Uint8Array[] | undefined)[] = [];
  for (let from = 0; from < runs.length; from += READS_AT_ONCE) {
    throwIfCancelled(signal);
    onProgress?.(from, runs.length);
    const some = runs.slice(from, from + READS_AT_ONCE);
    read.push(
      ...(await Promise.all(
        some.map(run => readRun(catalog, run).catch(() => undefined)),
      )),
    );
  }
  const failed = runs.filter((_, index) => !read[index]);
  for (const {source} of failed) {
    await mend(catalog, source);
  }
  if (failed.length > 0) {
    throw new StoredSeriesGone();
  }
  return read.flatMap(blocks => blocks ?? []);
}
