/** Turns a column that has been read into the series of its sensors. */
import {mayHoldFaults} from 'analysis/noReading';
import {kindOfUnit, knownUnit} from 'analysis/units';
import type {Steps} from 'tools/steps';
import {blankFaults, checkSize, pick, spread, type NumberList} from './columns';
import {namesPlainValue, quantityOf} from './headings';
import type {LabelReader, Labels} from './labels';
import type {NumberReader} from './numbers';
import type {ValueColumn} from './plan';
import {splitByUnit} from './rowUnits';
import {nameOf, type Sensor} from './sensors';
import type {LogColumn} from './types';

export interface OpenColumn extends ValueColumn {
  reader: NumberReader;
  list: NumberList;
  /** From its column of units, or else from what follows its numbers. */
  units?: LabelReader;
}

/** What follows a number may be a flag, as the `L` for "low" is in a temperature's `1.5 L`. */
function isUnit(suffix: string, {subject, reader, units}: OpenColumn): boolean {
  const {kind} = quantityOf(subject);
  const unit = knownUnit(suffix);
  if (kind === 'temperature' || kind === 'humidity') {
    return unit === '%' ? kind === 'humidity' : kindOfUnit(unit ?? '') === kind;
  }
  const isRegular = !reader.hasBareNumbers && (units?.texts.length ?? 0) <= 4;
  return unit !== undefined || isRegular;
}

/** The name, kind and unit of a column for one sensor. */
export function describeSeries(
  column: ValueColumn,
  sensor: Sensor,
  sensors: Sensor[],
  unit = column.unit,
) {
  const label = nameOf(sensor, sensors);
  const isPlain = namesPlainValue(column.name);
  const subject = (isPlain && sensor.labels.join(' ')) || column.subject;
  return {
    name: label && isPlain ? label : `${label} ${column.name}`.trim(),
    ...quantityOf([subject, column.key].join(' ').trim(), unit),
    ...(column.key === undefined ? {} : {key: column.key}),
  };
}

/** One sensor's share of a column: no series if it has no reading, and several if it mixes units. */
export function* seriesOf(
  column: OpenColumn,
  all: Float64Array,
  units: Labels | undefined,
  sensor: Sensor,
  sensors: Sensor[],
): Steps<LogColumn[]> {
  const about = (unit?: string | null) =>
    describeSeries(column, sensor, sensors, unit ?? undefined);
  const {rows} = sensor;
  const own = {values: rows ? pick(all, rows) : all, rows, unit: about().unit};
  yield 1;
  if (sensors.length > 1 && own.values.every(Number.isNaN)) {
    return [];
  }
  const unitOf = (text: string) =>
    text && (column.unitColumn !== undefined || isUnit(text, column))
      ? about(text).unit
      : null;
  const parts = units
    ? yield* splitByUnit(own, units.ids, units.texts.map(unitOf))
    : [own];
  const series: LogColumn[] = [];
  for (const part of parts) {
    const one = {...about(part.unit), values: part.values};
    const {lowest, highest} = column.reader;
    if (units || mayHoldFaults(lowest, highest, one.unit)) {
      yield* blankFaults(one);
    }
    checkSize(all.length, series.length + 1);
    series.push(
      part.rows
        ? yield* spread(one, Uint32Array.from(part.rows), all.length)
        : one,
    );
  }
  return series;
}
