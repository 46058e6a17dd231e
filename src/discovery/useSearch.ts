import {useApp, useAppSelector} from 'hooks';
import {useEffect, useState} from 'react';
import {startSearch, type SearchState} from './search';

const STARTING: SearchState = {results: [], running: true};

/** Searches when the screen opens, on request, and when Wi-Fi comes back. */
export function useSearch() {
  const app = useApp();
  const onWifi = useAppSelector(state => state.onWifi !== false);
  const [round, setRound] = useState(0);
  const [search, setSearch] = useState(STARTING);
  useEffect(() => {
    setSearch(STARTING);
    return onWifi ? startSearch(app, setSearch) : undefined;
  }, [app, onWifi, round]);
  return {...search, onWifi, round, searchAgain: () => setRound(round + 1)};
}
