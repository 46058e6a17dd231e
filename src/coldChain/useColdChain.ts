import type {Ledger} from 'analysis/coldChain';
import {useApp, useAppSelector, useNow} from 'hooks';
import {selectDeviceZone} from 'history/selectors';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {selectSettings} from 'storage/preferences';
import {MINUTE} from 'tools/time';
import {selectHeadline} from './headline';
import {followLedger} from './judging';

export const useUnit = () =>
  useAppSelector(state => selectSettings(state).temperatureUnit);

export const useZone = (serial: string) =>
  useAppSelector(state => selectDeviceZone(state, serial));

export const useHeadline = (serial: string) =>
  useAppSelector(
    state => selectHeadline(state, serial),
    (a, b) =>
      a.tone === b.tone &&
      a.title === b.title &&
      shallowEqual(a.lines, b.lines),
  );

/** A device's whole history, judged: undefined while it loads, and null if it cannot be read. */
export function useLedger(serial: string) {
  const app = useApp();
  const tick = useNow(MINUTE);
  const [read, setRead] = useState<{ledger: Ledger | null; at: number}>();
  useEffect(
    () =>
      followLedger(app, serial, ledger => setRead({ledger, at: Date.now()})),
    [app, serial],
  );
  return {ledger: read?.ledger, now: Math.max(tick, read?.at ?? 0)};
}
