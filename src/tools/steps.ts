import type {OnProgress} from 'types';

/**
 * Long work written as a generator. It yields its progress, from 0 to 1, after
 * each few milliseconds of work, and the caller decides when to go on.
 */
export type Steps<Value> = Generator<number, Value, void>;

/** Runs all steps at once, for the command line and tests. */
export function runAtOnce<Value>(steps: Steps<Value>): Value {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

/** Passes on progress as a part of some larger work. It never runs backwards. */
export function* asPart<Value>(
  steps: Steps<Value>,
  from: number,
  to: number,
): Steps<Value> {
  for (let furthest = 0; ;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    furthest = Math.max(furthest, step.value);
    yield from + furthest * (to - from);
  }
}

export class Cancelled extends Error {
  override name = 'Cancelled';
}

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

/** Resolves after `ms`, or at once when the signal fires. */
export const pause = (ms: number, signal?: AbortSignal) =>
  new Promise<void>(resolve => {
    const finish = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, signal?.aborted ? 0 : ms);
    signal?.addEventListener('abort', finish);
  });

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: OnProgress;
}

const SLICE_MS = 16;

const host = globalThis as {
  RN$Bridgeless?: boolean;
  requestIdleCallback?(task: () => void): unknown;
};

/**
 * Lets waiting touches, replies and renders go first. On a phone a timer would
 * idle until the next frame, and on Android for as long as the app is hidden.
 */
const giveWay = () =>
  host.RN$Bridgeless
    ? new Promise<void>(resolve => host.requestIdleCallback?.(() => resolve()))
    : pause(0);

/** Runs steps a frame's worth at a time, so the screen stays live. Throws `Cancelled`. */
export async function runInSlices<Value>(
  steps: Steps<Value>,
  {signal, onProgress}: JobOptions = {},
): Promise<Value> {
  let sliceStart = Date.now();
  for (;;) {
    throwIfCancelled(signal);
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStart >= SLICE_MS) {
      onProgress?.(step.value, 1);
      await giveWay();
      sliceStart = Date.now();
    }
  }
}
