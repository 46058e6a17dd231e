import {seriesCsv} from 'analysis/csvExport';
import {decodeBlock} from 'analysis/history/blocks';
import {concat} from 'analysis/history/pieces';
import {strings} from 'strings';
import {runInSlices, type Steps} from 'tools/steps';
import {UTC} from 'tools/zone';
import {seriesPath, type Catalog, type Source} from './catalog';
import {isIntact} from './derive';
import {columnId} from './state';

function* csvOf(source: Source, stored: Uint8Array): Steps<Uint8Array> {
  const columns = [];
  for (const column of source.columns) {
    const pieces = [];
    for (const [, , start, end] of column.blocks) {
      pieces.push(decodeBlock(stored.subarray(start, end)));
      yield 0;
    }
    const series = yield* concat(pieces);
    columns.push({header: columnId(column), series, convert: Number});
  }
  return yield* seriesCsv(strings.charts.csv.time, columns, UTC);
}

/** The readings of a source whose own bytes were damaged, as a log file, if its series are whole. */
export async function salvage(catalog: Catalog, source: Source) {
  const {app} = catalog;
  const path = seriesPath(catalog, source);
  return source.series && (await isIntact(app, path, source.series))
    ? runInSlices(csvOf(source, await app.platform.disk.read(path)))
    : undefined;
}
