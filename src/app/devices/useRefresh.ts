import {useApp} from 'hooks';
import {useCallback, useState} from 'react';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';

/** A poll can wait its turn behind a long download, and the spinner should not. */
const LONGEST_SPIN_MS = 4 * SECOND;

/** Polls one device or all on request, with the props of a `RefreshControl`. */
export function useRefresh(serial?: string) {
  const app = useApp();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    const polled = new AbortController();
    setRefreshing(true);
    void app.services.poller.pollNow(serial).then(() => polled.abort());
    await pause(LONGEST_SPIN_MS, polled.signal);
    setRefreshing(false);
  }, [app, serial]);
  return {refreshing, onRefresh};
}
