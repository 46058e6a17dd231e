import type {Ledger} from 'analysis/coldChain';
import {useAppSelector} from 'hooks';
import {useMemo} from 'react';
import {backlogOf, selectRecords, reviewsOf} from './backlog';

export function useReviews(serial: string, probe?: string) {
  const records = useAppSelector(state => selectRecords(state, serial));
  return useMemo(() => reviewsOf(records, probe), [records, probe]);
}

/** The alarms to review, by start. Until the ledger comes, those that are held. */
export function useBacklog(
  serial: string,
  ledger: Ledger | null | undefined,
  now: number,
) {
  const records = useAppSelector(state => selectRecords(state, serial));
  return useMemo(() => {
    const {shown, absent} = ledger
      ? backlogOf(records, ledger, now)
      : {shown: records.held, absent: []};
    return {
      waiting: [...absent, ...shown].sort((a, b) => a.start - b.start),
      withdrawn: new Set(absent),
    };
  }, [records, ledger, now]);
}
