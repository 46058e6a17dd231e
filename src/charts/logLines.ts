import {seriesOfColumn} from 'analysis/history/pieces';
import type {Log, LogColumn} from 'analysis/logs/types';
import {converter} from 'analysis/units';
import type {Steps} from 'tools/steps';
import type {ChartLine} from './types';

/** A log's column as a line, with a temperature in °C. */
export function* lineOfColumn(log: Log, column: LogColumn): Steps<ChartLine> {
  const series = yield* seriesOfColumn(log, column);
  const toCelsius =
    column.unit !== null &&
    column.unit !== '°C' &&
    converter(column.unit, '°C');
  return toCelsius
    ? {
        label: column.name,
        unit: '°C',
        series: {
          ...series,
          values: series.values.map(toCelsius),
          conflicts: series.conflicts.map(({time, value}) => ({
            time,
            value: toCelsius(value),
          })),
        },
      }
    : {label: column.name, unit: column.unit, series};
}
