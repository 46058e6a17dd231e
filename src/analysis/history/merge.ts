import {indexFrom, pointId, within, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {concat} from './pieces';

const lastOf = ({times}: Series) => times[times.length - 1];

/** The readings of both. Where they share a time, those of `over` stand, and one that disagrees becomes a conflict. */
function mergeTwo(under: Series, over: Series): Series {
  const most = under.times.length + over.times.length;
  const times = new Float64Array(most);
  const values = new Float64Array(most);
  const intervals = new Float64Array(most);
  const conflicts = [...under.conflicts, ...over.conflicts];
  let count = 0;
  let below = 0;
  let above = 0;
  while (below + above < most) {
    const low = under.times[below] ?? Infinity;
    const high = over.times[above] ?? Infinity;
    const from = low < high ? under : over;
    const index = low < high ? below : above;
    times[count] = from.times[index];
    values[count] = from.values[index];
    intervals[count++] = from.intervals[index];
    if (low === high && under.values[below] !== over.values[above]) {
      conflicts.push({time: low, value: under.values[below]});
    }
    below += low <= high ? 1 : 0;
    above += high <= low ? 1 : 0;
  }
  const merged = times.subarray(0, count);
  return {
    times: merged,
    values: values.subarray(0, count),
    intervals: intervals.subarray(0, count),
    conflicts: [...new Map(conflicts.map(one => [pointId(one), one])).values()]
      .filter(({time, value}) => values[indexFrom(merged, time)] !== value)
      .sort((a, b) => a.time - b.time || a.value - b.value),
  };
}

/**
 * One series of short pieces that may overlap. At a shared time the piece later
 * in the list stands. Stretches that only one piece covers are just copied.
 */
export function* mergePieces(pieces: Series[]): Steps<Series> {
  const waiting = pieces
    .map((piece, rank) => ({piece, rank}))
    .filter(({piece}) => piece.times.length > 0)
    .sort((a, b) => a.piece.times[0] - b.piece.times[0]);
  const stretches: Series[] = [];
  let open: typeof waiting = [];
  for (const [index, next] of waiting.entries()) {
    const start = next.piece.times[0];
    const end = waiting[index + 1]?.piece.times[0] ?? Infinity;
    open.push(next);
    if (end > start) {
      open = open
        .filter(({piece}) => lastOf(piece) >= start)
        .sort((a, b) => a.rank - b.rank);
      let merged: Series | undefined;
      for (const {piece} of open) {
        const part = within(piece, {start, end});
        merged = merged ? mergeTwo(merged, part) : part;
        yield index / waiting.length;
      }
      stretches.push(merged ?? next.piece);
    }
  }
  return yield* concat(stretches);
}
