import type {ProbeRecord} from 'analysis/coldChain';
import deepEqual from 'fast-deep-equal';
import {selectDeviceZone} from 'history';
import {useSeries} from 'history/ui';
import {useApp, useAppSelector, useNow} from 'hooks';
import {selectEvaluationState, selectNow} from 'monitors';
import {useMemo} from 'react';
import {selectSettings} from 'storage/preferences';
import {MINUTE} from 'tools/time';
import {selectHeadline} from './headline';
import {
  selectCircumstances,
  selectProbes,
  selectProbesInUse,
} from './selectors';
import {ALL_TIME, evaluatedProbe} from './useCase';

export const useUnit = () =>
  useAppSelector(state => selectSettings(state).temperatureUnit);

export const useZone = (serial: string) =>
  useAppSelector(state => selectDeviceZone(state, serial));

export const useHeadline = (serial: string) =>
  useAppSelector(state => selectHeadline(state, serial), deepEqual);

export const useProbes = (source: string) =>
  useAppSelector(state => selectProbes(state, source), deepEqual);

/** A probe in use, with its record: undefined while that loads, and null if it cannot be read. */
export function useProbe(serial: string, key: string) {
  const app = useApp();
  const tick = useNow(MINUTE);
  const {revision, status} = useAppSelector(state =>
    selectEvaluationState(state, serial),
  );
  const probe = useAppSelector(
    state => selectProbesInUse(state, serial).find(one => one.key === key),
    deepEqual,
  );
  const {value: series, failed} = useSeries(serial, key, ALL_TIME);

  return useMemo(() => {
    const state = app.getState();
    const now = selectNow(state, serial);
    const evaluated = probe && evaluatedProbe(app, serial, probe);
    const record: ProbeRecord | null | undefined =
      failed || status === 'failed'
        ? null
        : evaluated && series && {...evaluated, series};
    return {
      probe,
      record,
      circumstances: selectCircumstances(state, serial, key, now),
      revision,
      tick,
    };
  }, [app, serial, key, probe, series, failed, status, revision, tick]);
}
