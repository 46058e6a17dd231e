/** A log file's readings in their stored form. */
import {decodeBlock, encodeBlocks, type Block} from 'analysis/history/blocks';
import type {Series} from 'analysis/series';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {runInSlices, throwIfCancelled, type JobOptions} from 'tools/steps';
import {isIntact} from '../folders';
import {seriesPath, type Catalog, type LogFile} from './catalog';

const READS_AT_ONCE = 8;

/** These files' series were damaged, deleted, or replaced during the read. */
export class SeriesMissing extends Error {
  constructor(readonly files: LogFile[]) {
    super(`The stored readings of ${files[0].name} are missing.`);
  }
}

/** Writes one file of series, and gives its hash and the blocks of each. */
export async function writeSeries(
  catalog: Catalog,
  sha256: string,
  all: Series[],
) {
  const {disk} = catalog.app.platform;
  const {bytes, blocks} = await runInSlices(encodeBlocks(all));
  const write = async (temporary: string) => {
    await disk.write(temporary, bytes);
    const series = await disk.sha256(temporary);
    const path = seriesPath(catalog, {sha256, series});
    if ((await disk.size(path)) === null) {
      await disk.move(temporary, path);
    }
    return series;
  };
  return {
    series: bytes.length ? await withTemporaryFile(catalog.app, write) : null,
    blocks,
  };
}

export const isSeriesIntact = (catalog: Catalog, file: LogFile) =>
  isIntact(catalog.app, seriesPath(catalog, file), file.series ?? '');

/** Blocks that follow each other in one file. */
interface Stretch {
  file: LogFile;
  blocks: Block[];
}

async function readStretch(catalog: Catalog, {file, blocks}: Stretch) {
  const start = blocks[0][2];
  const length = blocks[blocks.length - 1][3] - start;
  if (!catalog.checked.has(file) && !(await isSeriesIntact(catalog, file))) {
    return undefined;
  }
  catalog.checked.add(file);
  const path = seriesPath(catalog, file);
  const bytes = await catalog.app.platform.disk.read(path, start, length);
  return bytes.length === length
    ? blocks.map(block => bytes.subarray(block[2] - start, block[3] - start))
    : undefined;
}

/** The readings of each block. Throws `SeriesMissing`. */
export async function readBlocks(
  catalog: Catalog,
  wanted: {file: LogFile; block: Block}[],
  {signal, onProgress}: JobOptions = {},
): Promise<Series[]> {
  const stretches: Stretch[] = [];
  wanted.forEach(({file, block}, index) => {
    const before = wanted[index - 1];
    if (before?.file === file && before.block[3] === block[2]) {
      stretches[stretches.length - 1].blocks.push(block);
    } else {
      stretches.push({file, blocks: [block]});
    }
  });
  const failure = catalog.app.log.failure('Reading history', catalog.source);
  const read: (Uint8Array[] | undefined)[] = [];
  for (let from = 0; from < stretches.length; from += READS_AT_ONCE) {
    throwIfCancelled(signal);
    onProgress?.(from, stretches.length);
    const some = stretches.slice(from, from + READS_AT_ONCE).map(one =>
      readStretch(catalog, one).catch(error =>
        // A file that was replaced during the read is no failure: the read starts again.
        catalog.files.get(one.file.sha256) === one.file
          ? failure(error)
          : undefined,
      ),
    );
    read.push(...(await Promise.all(some)));
  }
  const failed = stretches.filter((_, index) => !read[index]);
  if (failed.length > 0) {
    throw new SeriesMissing(failed.map(({file}) => file));
  }
  function* decode() {
    const pieces: Series[] = [];
    for (const bytes of read.flatMap(blocks => blocks ?? [])) {
      pieces.push(decodeBlock(bytes));
      yield pieces.length / wanted.length;
    }
    return pieces;
  }
  return runInSlices(decode(), {signal});
}

export const readBlocksOf = (
  catalog: Catalog,
  file: LogFile,
  blocks: Block[],
) =>
  readBlocks(
    catalog,
    blocks.map(block => ({file, block})),
  );
