/** Which of a device's listed files a sync fetches. */
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import type {RemoteFile} from 'protocol/replies';
import {DAY, MINUTE} from 'tools/time';
import {hasNoDate} from './sources';
import type {Fetched} from './store/catalog';

/** A new log is often a bare header at first, and a garbled one whole the next time. */
const FREE_MISSES = 2;
/** A last line that has not grown for this long is whole, though it has no line end. */
const LINE_WAIT_MS = 10 * MINUTE;

const hasChanged = (file: RemoteFile, before: Fetched) =>
  file.sizeBytes !== before.sizeBytes || file.modifiedAt !== before.modifiedAt;

const isOlder = ({at}: Fetched, ms: number) => Math.abs(Date.now() - at) > ms;

export const hasStopped = (file: RemoteFile, before?: Fetched) =>
  !!before && !hasChanged(file, before) && isOlder(before, LINE_WAIT_MS);

function isDue(file: RemoteFile, before: Fetched, byPerson: boolean) {
  const mayRetry =
    byPerson || before.misses < FREE_MISSES || isOlder(before, DAY);
  return {
    read: hasChanged(file, before),
    // Zeros that came twice are believed, but both copies may have been garbled.
    hasZeros: hasChanged(file, before) || byPerson || isOlder(before, DAY),
    waits: hasChanged(file, before) || hasStopped(file, before),
    unread: mayRetry,
    noLog: mayRetry && hasChanged(file, before),
  }[before.outcome];
}

/** The files that can be fetched, newest first. */
export const newestFirst = (listed: RemoteFile[]) =>
  listed
    .filter(({sizeBytes}) => sizeBytes > 0 && sizeBytes <= MAX_LOG_BYTES)
    .sort(
      (a, b) =>
        (b.modifiedAt ?? 0) - (a.modifiedAt ?? 0) || (a.name < b.name ? 1 : -1),
    );

/** A full ring buffer keeps its length, so with no dates only its bytes show a change. */
export function filesToFetch(
  logs: RemoteFile[],
  fetched: Map<string, Fetched>,
  byPerson: boolean,
) {
  const undated = logs.filter(
    file => hasNoDate(file) && fetched.get(file.name)?.misses === 0,
  );
  const always = new Set(byPerson ? undated : undated.slice(0, 1));
  return logs.filter(file => {
    const before = fetched.get(file.name);
    return !before || always.has(file) || isDue(file, before, byPerson);
  });
}
