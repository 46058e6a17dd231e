/** Opens a source's files on first use, and keeps them in step with the person's choices. */
import type {AppContext} from 'runtime/context';
import {choose} from '../choices';
import {isIntact, readLines, setAside} from '../folders';
import {selectChoices, selectSeriesList} from '../selectors';
import {historyChanged} from '../state';
import {
  bytesPath,
  loadCatalog,
  originPath,
  originSchema,
  seriesPath,
  type Catalog,
} from './catalog';
import {importFile} from './importFile';
import {findChannels} from './liveFiles';
import {choicesOf, currentReadWith} from './parse';
import {commit, publish} from './publish';
import {repair} from './repair';

/** Imports a stored file that the catalog does not name: a kill came first, or the catalog is gone. */
async function importStored(catalog: Catalog, sha256: string) {
  const {app, source} = catalog;
  const path = bytesPath(catalog, {sha256});
  if (!(await isIntact(app, path, sha256))) {
    catalog.fetched.clear();
    return setAside(app, source, path);
  }
  const notes = originPath(catalog, sha256);
  const {entries} = await readLines(app, notes, originSchema);
  const origin = entries.pop() ?? {name: sha256, modifiedAt: null};
  await importFile(catalog, path, origin, {signal: app.signal});
}

/** Makes the catalog agree with the folder, and removes what nothing names. */
async function matchFolder(catalog: Catalog) {
  const {app, folder, files} = catalog;
  const {disk} = app.platform;
  const namesIn = async (part: string) =>
    new Set((await disk.list(`${folder}/${part}`)).map(({name}) => name));
  const stored = await namesIn('sources');
  const unlisted = [...stored].filter(
    name => !name.includes('.') && !files.has(name),
  );
  for (const file of [...files.values()]) {
    if (!file.path && !stored.has(file.sha256)) {
      await repair(catalog, file);
    }
  }
  for (const sha256 of unlisted) {
    await importStored(catalog, sha256);
  }
  for (const name of stored) {
    if (!stored.has(name.split('.')[0]) && !files.has(name.split('.')[0])) {
      await disk.remove(`${folder}/sources/${name}`);
    }
  }
  const wanted = new Set(
    [...files.values(), ...catalog.dropped].map(one =>
      seriesPath(catalog, one),
    ),
  );
  for (const name of await namesIn('series')) {
    if (!wanted.has(`${folder}/series/${name}`)) {
      await disk.remove(`${folder}/series/${name}`);
    }
  }
}

/** A damaged row must not shift the stored times to whatever zone the phone is in. */
function recoverChoices({app, source, files}: Catalog) {
  const [file] = files.values();
  if (file && selectChoices(app.getState(), source).zone === null) {
    choose(app, source, {...choicesOf(file), zoneIsAssumed: true});
  }
}

/** Reads again the files that were read with other choices, which may change again meanwhile. */
async function applyChoices(catalog: Catalog) {
  for (let wanted; (wanted = currentReadWith(catalog)) !== catalog.readWith;) {
    for (const file of [...catalog.files.values()]) {
      if (file.readWith !== wanted) {
        await repair(catalog, file);
      }
    }
    const [now, files] = [
      currentReadWith(catalog),
      [...catalog.files.values()],
    ];
    catalog.readWith = files.every(file => file.readWith === now) ? now : '';
    await commit(catalog);
  }
}

async function open(app: AppContext, source: string): Promise<Catalog> {
  const keys = () =>
    selectSeriesList(app.getState(), source).map(({key}) => key);
  const listed = keys();
  const catalog = await loadCatalog(app, source);
  recoverChoices(catalog);
  await findChannels(app, source);
  await applyChoices(catalog);
  // On a full disk the rest waits for the next start, and what is listed can be read.
  await matchFolder(catalog).catch(app.log.failure('Opening history', source));
  publish(catalog, true);
  if (keys().some(key => !listed.includes(key))) {
    app.dispatch(
      historyChanged({serial: source, cause: 'rebuilt', from: -Infinity}),
    );
  }
  await commit(catalog);
  return catalog;
}

/** Runs a job that changes a source's files, or needs them to stand still. */
export function withCatalog<Value>(
  app: AppContext,
  source: string,
  job: (catalog: Catalog) => Promise<Value>,
): Promise<Value> {
  const held = app.services.history.of(source);
  return held.fileTurns.add(
    async () => {
      const catalog = (held.catalog ??= await open(app, source));
      await applyChoices(catalog);
      const value = await job(catalog);
      await applyChoices(catalog);
      return value;
    },
    {throwOnTimeout: true},
  );
}

/** The catalog for reading. It waits for a rebuild, but not for a sync. */
export async function currentCatalog(app: AppContext, source: string) {
  const {catalog} = app.services.history.of(source);
  return catalog && catalog.readWith === currentReadWith(catalog)
    ? catalog
    : withCatalog(app, source, async opened => opened);
}
