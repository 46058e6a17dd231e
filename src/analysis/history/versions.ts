/** How two versions of one log file relate. */
import type {Log} from 'analysis/logs/types';
import {indexFrom, NO_READINGS, type Point, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {seriesOfColumn, STEP_READINGS} from './pieces';

const STEP_BYTES = 65536;
const LINE_FEED = 10;
/** New lines scattered more widely than this are no ring buffer's. */
const MOST_STRETCHES = 16;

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

const valueAt = ({times, values}: Series, time: number) => {
  const index = indexFrom(times, time);
  return times[index] === time ? values[index] : undefined;
};

/** How the readings of `part` stand in `whole`, where a conflict counts as much as a value. */
export function* compare(
  whole: Contents,
  part: Contents,
): Steps<'holdsAll' | 'lacksSome' | 'disagrees'> {
  let lacks = false;
  for (const [column, {times, values, conflicts}] of part) {
    const held = whole.get(column) ?? NO_READINGS;
    const others = new Set(held.conflicts.map(idOf));
    let at = indexFrom(held.times, times[0]);
    for (let index = 0; index < times.length; index++) {
      const time = times[index];
      const value = values[index];
      at = held.times[at] < time ? indexFrom(held.times, time) : at;
      if (held.times[at] !== time) {
        lacks = true;
      } else if (
        held.values[at++] !== value &&
        !others.has(idOf({time, value}))
      ) {
        return 'disagrees';
      }
      if (index % STEP_READINGS === 0) {
        yield index / times.length;
      }
    }
    lacks ||= conflicts.some(
      point =>
        valueAt(held, point.time) !== point.value && !others.has(idOf(point)),
    );
  }
  return lacks ? 'lacksSome' : 'holdsAll';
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
const PROBES = [
  [0, 512],
  [8, 512],
  [512, 512],
  [0, 48],
  [8, 48],
];

const lengthOf = (parts: Uint8Array[]) =>
  parts.reduce((sum, {length}) => sum + length, 0);

/** `first` up to a stretch near its end, continued by what follows that stretch in `second`. */
function* splices(
  first: Uint8Array,
  second: Uint8Array,
): Steps<Uint8Array[][]> {
  const found = new Map<number, Uint8Array[]>();
  for (const [back, length] of PROBES) {
    const end = first.length - back;
    const place =
      end < length
        ? -1
        : yield* lastPlaceOf(first.subarray(end - length, end), second);
    if (place >= 0) {
      const parts = [first.subarray(0, end), second.subarray(place + length)];
      found.set(lengthOf(parts), found.get(lengthOf(parts)) ?? parts);
    }
  }
  return [...found.values()];
}

function* eachLine(
  bytes: Uint8Array,
  visit: (hash: number, start: number, end: number) => void,
): Steps<void> {
  for (let at = 0, start = 0, hash = 0; at < bytes.length; at++) {
    hash = Math.imul(hash ^ bytes[at], 0x01000193);
    if (bytes[at] === LINE_FEED || at === bytes.length - 1) {
      visit(hash, start, at + 1);
      start = at + 1;
      hash = 0;
    }
    if (at % STEP_BYTES === 0) {
      yield at / bytes.length;
    }
  }
}

/** `earlier`, followed by the lines that only `later` has. */
function* appendNewLines(
  earlier: Uint8Array,
  later: Uint8Array,
): Steps<Uint8Array[]> {
  const known = new Set<number>();
  yield* eachLine(earlier, hash => known.add(hash));
  const stretches: number[][] = [];
  yield* eachLine(later, (hash, start, end) => {
    if (!known.has(hash)) {
      const last = stretches[stretches.length - 1];
      if (last?.[1] === start) {
        last[1] = end;
      } else {
        stretches.push([start, end]);
      }
    }
  });
  return stretches.length > MOST_STRETCHES
    ? []
    : [earlier, ...stretches.map(([start, end]) => later.subarray(start, end))];
}

/**
 * Ways to make one file of two versions of a ring buffer, each as its parts:
 * for one that grows at its end, one that is newest first, and one that
 * overwrites its oldest rows in place. The shortest comes first, since it
 * repeats the fewest rows. Any may be nonsense, so check it with `compare`.
 */
export function* waysToJoin(
  earlier: Uint8Array,
  later: Uint8Array,
): Steps<Uint8Array[][]> {
  return [
    ...(yield* splices(earlier, later)),
    ...(yield* splices(later, earlier)),
    yield* appendNewLines(earlier, later),
  ]
    .map((parts, rank) => ({parts, rank, length: lengthOf(parts)}))
    .filter(({length}) => length > Math.max(earlier.length, later.length))
    .sort((a, b) => a.length - b.length || a.rank - b.rank)
    .map(({parts}) => parts);
}
