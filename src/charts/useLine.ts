import {selectCalibrations, type SeriesInfo} from 'history';
import {useSeries} from 'history/ui';
import {useAppSelector} from 'hooks';
import {useMemo} from 'react';
import type {Period} from 'types';

/** A series of the record as a chart's line. */
export function useLine(
  serial: string,
  info: SeriesInfo | undefined,
  period: Period,
) {
  const job = useSeries(serial, info?.key, period);
  const series = job.value;
  const {label = '', unit = null} = info ?? {};
  const calibrated = useAppSelector(
    state => !!info && selectCalibrations(state, serial, info.key).length > 0,
  );
  return {
    ...job,
    line: useMemo(
      () => series && {label, unit, series, calibrated},
      [label, unit, series, calibrated],
    ),
  };
}
