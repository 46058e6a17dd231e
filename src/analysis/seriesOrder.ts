/** Puts a log's rows in order of time, in steps: `Array.sort` cannot pause. */
import type {Steps} from 'tools/steps';

const ROWS_A_STEP = 32768;

/** Works through rows a stretch at a time. A plain function's loop is quicker than a generator's. */
export function* inStretches(
  count: number,
  work: (from: number, to: number) => void,
): Steps<void> {
  for (let from = 0; from < count; from += ROWS_A_STEP) {
    work(from, Math.min(count, from + ROWS_A_STEP));
    yield from / count;
  }
}

export function* pickRows(
  all: ArrayLike<number>,
  rows: Uint32Array,
): Steps<Float64Array> {
  const picked = new Float64Array(rows.length);
  yield* inStretches(rows.length, (from, to) => {
    for (let row = from; row < to; row++) {
      picked[row] = all[rows[row]];
    }
  });
  return picked;
}

function* isAscending(times: ArrayLike<number>): Steps<boolean> {
  let ascending = true;
  yield* inStretches(times.length - 1, (from, to) => {
    let row = from;
    while (row < to && times[row] <= times[row + 1]) {
      row++;
    }
    ascending &&= row === to;
  });
  return ascending;
}

/** Row numbers by time, in file order among equals; none if the rows are so already. */
export function* timeOrder(
  times: ArrayLike<number>,
): Steps<Uint32Array | undefined> {
  if (yield* isAscending(times)) {
    return undefined;
  }
  const count = times.length;
  let order = new Uint32Array(count);
  let spare = new Uint32Array(count);
  let edges = [0];
  for (let from = 0, to = 1; from < count; from = to++) {
    const falls = times[to] < times[from];
    for (; to < count && times[to] < times[to - 1] === falls; to++) {
      if (to % ROWS_A_STEP === 0) {
        yield 0;
      }
    }
    for (let row = from; row < to; row++) {
      order[row] = falls ? from + to - 1 - row : row;
      if (row % ROWS_A_STEP === 0) {
        yield 0;
      }
    }
    edges.push(to);
  }
  while (edges.length > 2) {
    for (let run = 0; run < edges.length - 1; run += 2) {
      const middle = edges[run + 1];
      const end = edges[run + 2] ?? middle;
      let left = edges[run];
      let right = middle;
      for (let place = left; place < end; place++) {
        const takesLeft =
          right === end ||
          (left < middle && times[order[left]] <= times[order[right]]);
        spare[place] = order[takesLeft ? left++ : right++];
        if (place % ROWS_A_STEP === 0) {
          yield 0;
        }
      }
    }
    edges = edges.filter((edge, index) => index % 2 === 0 || edge === count);
    [order, spare] = [spare, order];
  }
  return order;
}
