import {fail} from 'tools/result';
import type {CallFailure, Reply} from './failure';

export interface Deadline {
  signal: AbortSignal;
  /** Starts the time limit again, as a transfer does while it moves. */
  extend(): void;
  stop(reason: CallFailure['reason']): void;
}

/**
 * Runs a call under our own timer, since the two systems read a library's
 * timeout differently. What it throws is dropped: it may hold the request.
 */
export async function withDeadline<Value>(
  ms: number,
  outer: AbortSignal | undefined,
  call: (deadline: Deadline) => Reply<Value>,
): Reply<Value> {
  const controller = new AbortController();
  let stopped: CallFailure['reason'] | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let over = false;
  const stop: Deadline['stop'] = reason => {
    stopped ??= reason;
    controller.abort();
  };
  const extend = () => {
    if (timer !== undefined) {
      clearTimeout(timer);
    }
    timer = over ? undefined : setTimeout(() => stop('timeout'), ms);
  };
  const cancel = () => stop('cancelled');

  if (outer?.aborted) {
    return fail({reason: 'cancelled'});
  }
  outer?.addEventListener('abort', cancel);
  extend();
  try {
    return await call({signal: controller.signal, extend, stop});
  } catch {
    return fail({reason: stopped ?? 'unreachable'});
  } finally {
    over = true;
    extend();
    outer?.removeEventListener('abort', cancel);
  }
}
