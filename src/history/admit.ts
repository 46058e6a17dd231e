import {encodeLines} from 'analysis/history/journal';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {absorb, laterDate} from './absorb';
import {
  bytesPath,
  originPath,
  record,
  seriesPath,
  spanOf,
  type Catalog,
  type Origin,
  type Source,
} from './catalog';
import {checkBytes, readVersion, storeSeries} from './derive';

interface Admitted {
  isLog: boolean;
  /** The earliest time that may have changed, if anything did. */
  from?: number;
}

const originLine = ({name, modifiedAt, joined}: Source) =>
  encodeLines([{name, modifiedAt, joined}]);

/** The same bytes again can only bring a later date, and with it their present name. */
async function redate(catalog: Catalog, known: Source, origin: Origin) {
  const modifiedAt = laterDate(known.modifiedAt, origin.modifiedAt);
  if (modifiedAt === known.modifiedAt) {
    return undefined;
  }
  const source = {...known, name: origin.name, modifiedAt};
  await record(catalog, {source});
  await catalog.app.platform.disk.write(
    originPath(catalog, source.sha256),
    originLine(source),
  );
  return spanOf(source).first;
}

/**
 * Makes the file at `path` a source, moving it if it is kept. Everything new is
 * on disk before the catalog names it, and nothing old goes until then.
 */
export async function admit(
  catalog: Catalog,
  path: string,
  from: Origin,
  signal?: AbortSignal,
): Promise<Admitted> {
  const {app, sources} = catalog;
  const {disk} = app.platform;
  const ownHash = await disk.sha256(path);
  const known = sources.get(ownHash);
  if (known && (await checkBytes(catalog, known))) {
    return {isLog: true, from: await redate(catalog, known, from)};
  }
  const read = await readVersion(catalog, await disk.read(path), signal);
  if (read.facts.problem?.reason === 'notALog') {
    return {isLog: false};
  }
  const {origin, version, replaces} = await absorb(
    catalog,
    {origin: from, version: read},
    signal,
  );

  const keep = async (file: string, sha256: string) => {
    const source = await storeSeries(catalog, sha256, origin, version);
    await disk.append(originPath(catalog, sha256), originLine(source));
    if ((await disk.size(bytesPath(catalog, sha256))) === null) {
      await disk.move(file, bytesPath(catalog, sha256));
    }
    return source;
  };
  const source =
    version === read
      ? await keep(path, ownHash)
      : await withTemporaryFile(app, async temporary => {
          await disk.write(temporary, version.bytes);
          return keep(temporary, await disk.sha256(temporary));
        });

  const needless = replaces.filter(({sha256}) => sha256 !== source.sha256);
  await record(catalog, {source, drops: needless.map(({sha256}) => sha256)});
  for (const old of needless) {
    await disk.remove(bytesPath(catalog, old.sha256));
    await disk.remove(originPath(catalog, old.sha256));
    await disk.remove(seriesPath(catalog, old));
  }
  return {
    isLog: true,
    from: Math.min(...[source, ...replaces].map(one => spanOf(one).first)),
  };
}
