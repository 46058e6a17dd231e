/** The two steps of a sync that change a device's history. */
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {isSameAddress, reach} from 'devices';
import type {Reply} from 'protocol/failure';
import type {RemoteFile} from 'protocol/replies';
import type {CallOptions} from 'protocol/turns';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {fail, ok} from 'tools/result';
import type {Address, OnProgress} from 'types';
import {filesToFetch, hasStopped, newestFirst} from './fetchRules';
import {selectSummary} from './selectors';
import {commitNowAndThen, importInto, mayBeGrowing, mayBeLog} from './sources';
import {withCatalog} from './store/open';
import {updateSummary} from './summary';

/** Downloads a file, and takes it once the address has proved to be this device's still. */
export const fetchFile = (
  app: AppContext,
  serial: string,
  address: Address,
  {isNewest, ...file}: RemoteFile & {isNewest: boolean},
  options: CallOptions,
  onProgress: OnProgress,
): Reply<boolean> =>
  withTemporaryFile(app, async path => {
    const download = await app.client.download(address, file, {
      ...options,
      path,
      onProgress,
    });
    const after = download.ok ? await reach(app, serial, options) : download;
    if (!after.ok) {
      return after;
    }
    if (!isSameAddress(after.value.address, address)) {
      return fail({reason: 'otherDevice'});
    }
    const {name, sizeBytes, modifiedAt} = file;
    const status = app.getState().statuses[serial];
    return withCatalog(app, serial, async catalog => {
      const before = catalog.fetched.get(name);
      const growing =
        mayBeGrowing(app, serial, file) && !hasStopped(file, before);
      const outcome = await importInto(
        catalog,
        path,
        {name, modifiedAt, growing},
        {
          signal: options.signal,
          fromDevice: {
            readingAt: isNewest ? (status?.readingAt ?? null) : null,
          },
        },
      );
      const isRead = outcome !== 'unread' && outcome !== 'noLog';
      const misses = isRead ? 0 : (before?.misses ?? 0) + 1;
      const at = Date.now();
      catalog.fetched.set(name, {
        name,
        sizeBytes,
        modifiedAt,
        at,
        outcome,
        misses,
      });
      catalog.unsaved++;
      await commitNowAndThen(catalog);
      return ok(isRead);
    });
  });

/** Notes what the device lists now, and gives the files to fetch. */
export const planSync = (
  app: AppContext,
  serial: string,
  listed: RemoteFile[],
  byPerson: boolean,
) =>
  withCatalog(app, serial, async catalog => {
    const {fetched} = catalog;
    const logs = listed.filter(
      ({name, type}) => type !== 'pdf' && mayBeLog(name),
    );
    const names = new Set(logs.map(({name}) => name));
    for (const name of [...fetched.keys()].filter(one => !names.has(one))) {
      fetched.delete(name);
      catalog.unsaved++;
    }
    const inOrder = newestFirst(logs);
    const newest = inOrder.find(
      ({name}) => fetched.get(name)?.outcome !== 'noLog',
    );
    const oversized = logs.find(
      ({sizeBytes}) => sizeBytes > MAX_LOG_BYTES,
    )?.name;
    const isNews =
      oversized !== selectSummary(app.getState(), serial).oversized;
    updateSummary(app, serial, {
      oversized,
      newestBytes: newest?.sizeBytes ?? 0,
    });
    if (isNews) {
      await app.services.storage.save();
    }
    return filesToFetch(inOrder, fetched, byPerson).map(file => ({
      ...file,
      isNewest: file === newest,
    }));
  });
