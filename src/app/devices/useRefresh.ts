import {useApp, useTask} from 'hooks';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';

/** A poll can wait its turn behind a long download, and the spinner should not. */
const LONGEST_SPIN_MS = 4 * SECOND;

/** Polls one device or all on request, with the props of a `RefreshControl`. */
export function useRefresh(serial?: string) {
  const {poller} = useApp().services;
  const {running, start} = useTask('Refreshing', ({signal}) =>
    Promise.race([poller.pollNow(serial), pause(LONGEST_SPIN_MS, signal)]),
  );
  return {refreshing: running, onRefresh: start};
}
