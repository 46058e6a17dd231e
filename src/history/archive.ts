/** Opens a device's stored sources on first use, and keeps them in step with the person's choices. */
import {perApp, type AppContext} from 'runtime/context';
import {admit} from './admit';
import {
  bytesPath,
  byPrecedence,
  loadCatalog,
  originPath,
  originSchema,
  record,
  seriesPath,
  type Catalog,
  type Source,
} from './catalog';
import {choose} from './choices';
import {
  checkBytes,
  choicesOf,
  currentReading,
  isIntact,
  rederive,
} from './derive';
import {inTurn, readLines, setAside} from './folders';
import {recoverChannels} from './liveFiles';
import {selectChoices, selectSummary} from './selectors';
import {columnId, historyChanged, type Column} from './state';
import {updateSummary} from './summary';

const MOST_UNREAD = 5;

export const openCatalogs = perApp(() => new Map<string, Catalog>());

/** Copies into the store what lists need to know. */
export function publish({app, serial, sources}: Catalog) {
  const inOrder = [...sources.values()].sort(byPrecedence);
  const columns = new Map<string, Column>();
  for (const {name, key, kind, unit, first, last} of inOrder.flatMap(
    one => one.columns,
  )) {
    const id = columnId({name, unit});
    const known = columns.get(id);
    columns.set(id, {
      name,
      key,
      kind,
      unit,
      first: Math.min(first, known?.first ?? first),
      last: Math.max(last, known?.last ?? last),
    });
  }
  const unread = inOrder
    .flatMap(({name, problem, lost}) =>
      problem && !lost ? {...problem, name} : [],
    )
    .sort((a, b) => b.reason.localeCompare(a.reason))
    .slice(0, MOST_UNREAD);
  const change = {columns: [...columns.values()], unread};
  const before = selectSummary(app.getState(), serial);
  if (JSON.stringify({...before, ...change}) !== JSON.stringify(before)) {
    updateSummary(app, serial, change);
  }
}

/** Takes a file that the catalog does not name: a kill came first, or the catalog was damaged. */
async function adopt(catalog: Catalog, sha256: string) {
  const {app, serial} = catalog;
  const path = bytesPath(catalog, sha256);
  if (!(await isIntact(app, path, sha256))) {
    await setAside(app, serial, path);
    return record(catalog, {fetchAgain: true});
  }
  const {entries} = await readLines(
    app,
    originPath(catalog, sha256),
    originSchema,
  );
  const origin = entries.pop() ?? {
    name: sha256,
    modifiedAt: null,
    joined: false,
  };
  const {isLog} = await admit(catalog, path, origin, app.signal);
  if (isLog && !catalog.sources.has(sha256)) {
    await app.platform.disk.remove(path);
  }
}

/** Finishes what a kill left half done. Says whether any reading may have changed. */
async function tidy(catalog: Catalog): Promise<boolean> {
  const {app, folder, sources} = catalog;
  const {disk} = app.platform;
  const namesIn = async (part: string) =>
    new Set((await disk.list(`${folder}/${part}`)).map(({name}) => name));

  const stored = await namesIn('sources');
  const strays = [...stored].filter(
    name => !name.includes('.') && !sources.has(name),
  );
  for (const source of [...sources.values()]) {
    if (!stored.has(source.sha256)) {
      await checkBytes(catalog, source);
    }
  }
  for (const sha256 of strays) {
    if ((await disk.size(bytesPath(catalog, sha256))) !== null) {
      await adopt(catalog, sha256);
    }
  }
  const kept = strays.length > 0 ? await namesIn('sources') : stored;
  for (const name of kept) {
    if (!kept.has(name.split('.')[0])) {
      await disk.remove(`${folder}/sources/${name}`);
    }
  }
  const wanted = new Set(
    [...sources.values()].map(one => seriesPath(catalog, one)),
  );
  for (const name of await namesIn('series')) {
    if (!wanted.has(`${folder}/series/${name}`)) {
      await disk.remove(`${folder}/series/${name}`);
    }
  }
  return strays.length > 0;
}

function staleSource({app, serial, sources}: Catalog): Source | undefined {
  const wanted = currentReading(app, serial);
  return [...sources.values()].find(
    one => !one.lost && one.readWith !== wanted,
  );
}

/** A damaged row must not shift the stored times to whatever zone the phone is in. */
function recoverChoices({app, serial, sources}: Catalog) {
  const source = [...sources.values()].find(({lost}) => !lost);
  if (source && selectChoices(app.getState(), serial).zone === null) {
    choose(app, serial, {...choicesOf(source), zoneIsAssumed: true});
  }
}

async function open(app: AppContext, serial: string): Promise<Catalog> {
  const known = openCatalogs(app).get(serial);
  const catalog = known ?? (await loadCatalog(app, serial));
  if (!known) {
    recoverChoices(catalog);
    await recoverChannels(app, serial);
  }
  // On a full disk the strays wait for the next start, and all else can be read.
  let rebuilt = !known && (await tidy(catalog).catch(() => false));
  for (let source; (source = staleSource(catalog)); rebuilt = true) {
    await rederive(catalog, source);
  }
  openCatalogs(app).set(serial, catalog);
  if (rebuilt || !known) {
    publish(catalog);
  }
  if (rebuilt) {
    app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity}));
  }
  return catalog;
}

/** Runs a job that changes the sources, or needs them to stand still. */
export const withCatalog = <Value>(
  app: AppContext,
  serial: string,
  job: (catalog: Catalog) => Promise<Value>,
) =>
  inTurn(app, serial, async () => {
    try {
      return await job(await open(app, serial));
    } catch (error) {
      // Memory and disk may now differ, and the disk is right.
      openCatalogs(app).delete(serial);
      throw error;
    }
  });

/** The catalog for reading. It waits for a rebuild, but not for a sync. */
export async function currentCatalog(app: AppContext, serial: string) {
  const catalog = openCatalogs(app).get(serial);
  return catalog && !staleSource(catalog)
    ? catalog
    : withCatalog(app, serial, async opened => opened);
}
