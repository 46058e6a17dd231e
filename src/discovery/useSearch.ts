import {useApp, useAppSelector} from 'hooks';
import {useEffect, useState} from 'react';
import {startSearch, type SearchResult} from './search';

const STARTING: SearchResult = {finds: [], running: true};

/** Searches when the screen opens, on request, and when Wi-Fi comes back. */
export function useSearch() {
  const app = useApp();
  const onWifi = useAppSelector(state => state.onWifi !== false);
  const [round, setRound] = useState(0);
  const [result, setResult] = useState(STARTING);
  useEffect(() => {
    setResult(STARTING);
    return onWifi ? startSearch(app, setResult) : undefined;
  }, [app, onWifi, round]);
  return {...result, onWifi, round, searchAgain: () => setRound(round + 1)};
}
