/** Sorts the rows of a table by sensor, where one column holds several sensors' readings. */
import {inStretches} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';
import {checkSize} from './columns';
import type {Labels} from './labels';
import type {LabelColumn} from './plan';
import {isNewestFirst} from './time/epochTimes';

export type SensorColumn = LabelColumn & Labels;

export interface Sensor {
  /** Its label in each of the columns that tell the sensors apart. */
  labels: string[];
  /** None where it has every row. */
  rows?: number[];
}

interface Table {
  times: Float64Array;
  /** Some column's readings. */
  values?: Float64Array;
  columns: SensorColumn[];
}

/**
 * Whether a column's labels are sensors, and not states or places of one
 * sensor. When the label changes to another sensor, time stands still or goes
 * back; or that sensor keeps its own pace, or goes on from its own last value.
 */
function* labelsAreSensors(
  {ids}: SensorColumn,
  {times, values, columns}: Table,
  sensors: Sensor[],
): Steps<boolean> {
  const direction = isNewestFirst(times) ? -1 : 1;
  const count = {changes: 0, back: 0, onPace: 0, ownValue: 0, against: 0};
  for (const {rows} of sensors) {
    const lastRows: number[] = [];
    const lastGaps: number[] = [];
    let id = 0;
    yield* inStretches((rows ?? times).length, (from, to) => {
      for (let own = from; own < to; own++) {
        const row = rows ? rows[own] : own;
        const before = rows ? rows[own - 1] : own - 1;
        const idBefore = id;
        id = ids[row] || id;
        const last = lastRows[id];
        const gap = Math.abs(times[row] - times[last]);
        const step = direction * (times[row] - times[before]);
        if (own > 0 && id !== idBefore) {
          count.changes++;
          const pace = gap / lastGaps[id];
          const isOnPace = pace > 0.75 && pace < 1.33;
          const isOwnValue =
            values !== undefined &&
            3 * Math.abs(values[row] - values[last]) <
              Math.abs(values[row] - values[before]);
          if (step <= 0) {
            count.back++;
          } else if (isOnPace || isOwnValue) {
            count[isOnPace ? 'onPace' : 'ownValue']++;
          } else if (last === undefined || lastGaps[id] >= 0) {
            count.against++;
          }
        } else if (step === 0 && haveSameLabels(columns, row, before)) {
          count.against++;
        }
        lastRows[id] = row;
        lastGaps[id] = gap || lastGaps[id];
      }
    });
  }
  const {changes, back, onPace, ownValue, against} = count;
  // Now and then, a row unlike its neighbours is a spike, as when a door opens.
  const takesTurns = changes * 3 > times.length;
  const inFavour = back + onPace + (takesTurns ? ownValue : 0);
  return (
    (back > 0 || inFavour > 2) &&
    inFavour >= 3 * (against + (takesTurns ? 0 : ownValue))
  );
}

const haveSameLabels = (columns: Labels[], row: number, other: number) =>
  columns.every(({ids}) => ids[row] === ids[other]);

/** Splits each sensor's rows by one more column. A row with no label stays with the one before. */
function* splitBy({ids, texts}: Labels, sensors: Sensor[]): Steps<Sensor[]> {
  const split: Sensor[] = [];
  for (const {labels, rows} of sensors) {
    const byId: number[][] = [];
    let last = 0;
    yield* inStretches((rows ?? ids).length, (from, to) => {
      for (let own = from; own < to; own++) {
        const row = rows ? rows[own] : own;
        const id = (last = ids[row] || last);
        if (!byId[id]) {
          byId[id] = [];
          split.push({labels: [...labels, texts[id]], rows: byId[id]});
        }
        byId[id].push(row);
      }
    });
    checkSize(0, split.length);
  }
  return split;
}

/** A table's sensors, and the columns that name them. */
export function* findSensors(
  table: Table,
): Steps<{sensors: Sensor[]; naming: SensorColumn[]}> {
  let sensors: Sensor[] = [{labels: []}];
  const naming: SensorColumn[] = [];
  for (const column of table.columns) {
    const {isNamed, texts} = column;
    if (isNamed && texts.length <= 2) {
      sensors.forEach(({labels}) => labels.push(texts[1] ?? ''));
      naming.push(column);
    } else if (
      isNamed ||
      (texts.length > 2 &&
        (texts.length - 1) * 2 <= table.times.length &&
        (yield* labelsAreSensors(column, table, sensors)))
    ) {
      sensors = yield* splitBy(column, sensors);
      naming.push(column);
    }
  }
  return {sensors, naming};
}

/** What tells a sensor from the others. Of a key and a name, the last will do if it is its own. */
export function nameOf({labels}: Sensor, all: Sensor[]): string {
  const telling = labels
    .map((label, at) => ({
      label,
      sharers: all.filter(other => other.labels[at] === label).length,
    }))
    .filter(({sharers}) => sharers < all.length);
  return (telling.at(-1)?.sharers === 1 ? telling.slice(-1) : telling)
    .map(({label}) => label)
    .join(' ');
}
