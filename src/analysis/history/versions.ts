/** How two versions of one log file relate. */
import type {Log} from 'analysis/logs/types';
import type {Point, Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {seriesOfColumn, STEP_READINGS} from './pieces';

const STEP_BYTES = 65536;

export function* beginsWith(
  bytes: Uint8Array,
  start: Uint8Array,
): Steps<boolean> {
  for (let index = 0; index < start.length; index++) {
    if (bytes[index] !== start[index]) {
      return false;
    }
    if (index % STEP_BYTES === 0) {
      yield index / start.length;
    }
  }
  return true;
}

/** A log's readings by column, to compare one version with another. */
export type Contents = Map<string, Series>;

export function* contentsOf(log: Log): Steps<Contents> {
  const contents: Contents = new Map();
  for (const column of log.columns) {
    contents.set(
      `${column.name}\n${column.unit}`,
      yield* seriesOfColumn(log, column),
    );
  }
  return contents;
}

const idOf = ({time, value}: Point) => `${time} ${value}`;

/** Whether every reading of `part` is in `whole`, as a value or a conflict. */
export function* holdsAll(whole: Contents, part: Contents): Steps<boolean> {
  for (const [column, {times, values, conflicts}] of part) {
    const held = whole.get(column);
    const others = new Set(held?.conflicts.map(idOf));
    const standing = new Map<number, number>();
    const disputed = new Set(conflicts.map(({time}) => time));
    let at = 0;
    for (let index = 0; index < times.length; index++) {
      const time = times[index];
      while (held && held.times[at] < time) {
        if (++at % STEP_BYTES === 0) {
          yield 0;
        }
      }
      if (
        held?.times[at] !== time ||
        (held.values[at] !== values[index] &&
          !others.has(idOf({time, value: values[index]})))
      ) {
        return false;
      }
      if (disputed.size > 0 && disputed.has(time)) {
        standing.set(time, held.values[at]);
      }
      if (index % STEP_READINGS === 0) {
        yield index / times.length;
      }
    }
    const isLost = (point: Point) =>
      standing.get(point.time) !== point.value && !others.has(idOf(point));
    if (conflicts.some(isLost)) {
      return false;
    }
  }
  return true;
}

function* lastPlaceOf(probe: Uint8Array, bytes: Uint8Array): Steps<number> {
  for (let at = bytes.length - probe.length; at >= 0; at--) {
    let same = 0;
    while (same < probe.length && bytes[at + same] === probe[same]) {
      same++;
    }
    if (same === probe.length) {
      return at;
    }
    if (at % STEP_BYTES === 0) {
      yield 1 - at / bytes.length;
    }
  }
  return -1;
}

/** Where to look for shared rows: how far before the end, and how many bytes. */
export const PROBES = [
  [0, 512],
  [8, 512],
  [512, 512],
  [0, 48],
  [8, 48],
] as const;

/**
 * `first` up to a stretch near its end, continued by what follows that stretch
 * in `second`. It may be nonsense, so check it with `holdsAll`.
 */
export function* splice(
  first: Uint8Array,
  second: Uint8Array,
  [back, length]: (typeof PROBES)[number],
): Steps<Uint8Array | undefined> {
  const end = first.length - back;
  const place =
    end < length
      ? -1
      : yield* lastPlaceOf(first.subarray(end - length, end), second);
  if (place < 0) {
    return undefined;
  }
  const rest = second.subarray(place + length);
  const joined = new Uint8Array(end + rest.length);
  joined.set(first.subarray(0, end));
  joined.set(rest, end);
  return joined;
}
