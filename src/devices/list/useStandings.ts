import {useApp} from 'hooks';
import {useEffect, useState} from 'react';
import {looksTheSame, selectStandings} from './standing';

const SETTLE_MS = 250;

/** The list's order. It is worked out a few times a second, not for every reply. */
export function useStandings() {
  const app = useApp();
  const [standings, setStandings] = useState(() =>
    selectStandings(app.getState()),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let seen: unknown;
    let shown: unknown;
    function look() {
      timer = undefined;
      if (seen !== app.getState()) {
        seen = app.getState();
        timer = setTimeout(look, SETTLE_MS);
        const next = selectStandings(app.getState());
        if (!looksTheSame(shown, next)) {
          shown = next;
          setStandings(next);
        }
      }
    }
    look();
    const unsubscribe = app.subscribe(() => timer === undefined && look());
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [app]);
  return standings;
}
