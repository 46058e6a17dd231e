import {weakMapMemoize} from '@reduxjs/toolkit';
import {quantityOf} from 'analysis/logs/headings';
import {findJoins, type JoiningColumn} from 'analysis/history/joins';
import {converter, type Gallon, kindOfUnit, withGallon} from 'analysis/units';
import type {Kind} from 'types';
import {columnId, type Channel, type Correction, type Summary} from './state';

export interface SeriesInfo {
  /** A live reading's key, or `log:` and a column's id for a series that only the log has. */
  key: string;
  label: string;
  kind: Kind;
  /** `°C` for every temperature, or null until the person confirms its unit. */
  unit: string | null;
  /** The times of the first and the last reading. */
  first: number;
  last: number;
}

/** A log's column with the person's corrections applied. */
export interface PlannedColumn extends JoiningColumn {
  id: string;
  seriesKey: string;
}

/** The key of a column that is a series of its own. */
export const logKey = (id: string) => `log:${id}`;

export const outputUnit = (unit: string | null) =>
  unit && (kindOfUnit(unit) === 'temperature' ? '°C' : unit);

/** Reading a name takes many patterns, and every poll brings the same few. */
const kindOfName = weakMapMemoize(
  (name: string, unit: string) => quantityOf(name, unit || undefined).kind,
);

function describeChannel({key, label, unit}: Channel) {
  const isPlain = unit === '' || unit === '%';
  const kind = isPlain ? kindOfName(label, unit) : kindOfUnit(unit);
  return {key, label, kind, unit: outputUnit(unit || null)};
}

/** Which columns and live channels make up each of a device's series. */
export function planSeries(
  allColumns: Summary['columns'],
  allChannels: Summary['channels'],
  corrections: Correction[],
  gallon: Gallon | undefined,
) {
  const newest = new Map<string, Summary['channels'][number]>();
  for (const channel of allChannels) {
    if (
      (channel.span?.last ?? 0) >= (newest.get(channel.key)?.span?.last ?? 0)
    ) {
      newest.set(channel.key, channel);
    }
  }
  const readings = [...newest.values()].map(describeChannel);
  const corrected = allColumns.map(column => {
    const id = columnId(column);
    return {...column, id, ...corrections.find(one => one.column === id)};
  });
  const joins = findJoins(corrected, readings);
  const columns = corrected.map((column, index): PlannedColumn => ({
    ...column,
    seriesKey: joins[index] ?? logKey(column.id),
  }));
  const channels = allChannels.map(channel => ({
    ...channel,
    seriesKey: converter(channel.unit, newest.get(channel.key)?.unit ?? '')
      ? channel.key
      : `earlier:${channel.key} (${channel.unit})`,
  }));

  const series = new Map<string, SeriesInfo>();
  const add = (
    info: Omit<SeriesInfo, 'first' | 'last'>,
    {first, last}: Pick<SeriesInfo, 'first' | 'last'>,
  ) => {
    const known = series.get(info.key);
    series.set(info.key, {
      ...(readings.find(({key}) => key === info.key) ?? info),
      first: Math.min(first, known?.first ?? first),
      last: Math.max(last, known?.last ?? last),
    });
  };
  for (const channel of channels) {
    if (channel.span) {
      add({...describeChannel(channel), key: channel.seriesKey}, channel.span);
    }
  }
  for (const column of columns) {
    const {seriesKey: key, name, kind, unit} = column;
    add(
      {key, label: withoutUnit(name, unit), kind, unit: outputUnit(unit)},
      column,
    );
  }
  const named = <One extends {unit: string | null}>(one: One): One => ({
    ...one,
    unit: withGallon(one.unit, gallon),
  });
  return {
    list: [...series.values()].map(named),
    readings: readings.map(named),
    columns,
    channels,
  };
}

/** `Probe (°F)` would mislabel values that are shown in °C. */
const withoutUnit = (name: string, unit: string | null) =>
  (unit &&
    name.replace(/\s*[([][^()[\]]*[)\]]$/, end =>
      end.includes(unit) ? '' : end,
    )) ||
  name;
