import type {Ledger} from 'analysis/coldChain';
import {useApp, useAppSelector} from 'hooks';
import {useMemo} from 'react';
import {backlogOf, reviewsOf} from './backlog';
import {selectHeld, selectNotes} from './selectors';

/** The notes, and the alarms to review, by start. Until the ledger comes, those that are held. */
export function useBacklog(
  serial: string,
  ledger: Ledger | null | undefined,
  now: number,
) {
  const app = useApp();
  const notes = useAppSelector(state => selectNotes(state, serial));
  const held = useAppSelector(state => selectHeld(state, serial));
  return useMemo(() => {
    const state = app.getState();
    const {shown, absent} = ledger
      ? backlogOf(state, serial, ledger, now)
      : {shown: held, absent: []};
    return {
      reviews: notes.length > 0 ? reviewsOf(state, serial) : [],
      waiting: [...absent, ...shown].sort((a, b) => a.start - b.start),
      withdrawn: new Set(absent),
    };
  }, [app, serial, ledger, now, notes, held]);
}
