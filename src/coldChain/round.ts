/** A check in two steps: it is shown, and later signed. */
import deepEqual from 'fast-deep-equal';
import {syncNow} from 'history';
import type {AppContext} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {type CheckDraft, draftCheck, saveCheck} from './actions';

/** A check that is signed later than this after its sync reads the log again. */
const SYNC_STANDS_MS = 2 * MINUTE;

/** A check as the person is shown it. */
export interface PreparedCheck {
  sync: Awaited<ReturnType<typeof syncNow>>;
  syncedAt: number;
  drafts: CheckDraft[] | undefined;
}

/** Syncs, unless `before` has just done so, and gives the figures of this moment. */
export async function prepareCheck(
  app: AppContext,
  serial: string,
  before?: PreparedCheck,
): Promise<PreparedCheck> {
  const {sync, syncedAt} =
    before && Math.abs(Date.now() - before.syncedAt) < SYNC_STANDS_MS
      ? before
      : {sync: await syncNow(app, serial), syncedAt: Date.now()};
  return {sync, syncedAt, drafts: await draftCheck(app, serial, sync.ok)};
}

const findingsOf = ({drafts}: PreparedCheck) =>
  drafts?.map(({reading, verdict, doubts, synced}) => [
    reading,
    verdict,
    doubts,
    synced,
  ]);

/** Signs the figures of this moment, unless they say something else than those `shown`. Then it gives them to be looked at. */
export async function confirmCheck(
  app: AppContext,
  serial: string,
  shown: PreparedCheck,
  initials: string,
): Promise<{saved: boolean} | {changed: PreparedCheck}> {
  const latest = await prepareCheck(app, serial, shown);
  return latest.drafts && deepEqual(findingsOf(latest), findingsOf(shown))
    ? {saved: await saveCheck(app, serial, latest.drafts, initials)}
    : {changed: latest};
}
