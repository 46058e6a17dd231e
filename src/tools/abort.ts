/** A controller that also aborts with any of its parents. Abort it when done, to let go of them. */
export function childController(...parents: AbortSignal[]): AbortController {
  const child = new AbortController();
  const abort = () => child.abort();
  for (const parent of parents) {
    parent.addEventListener('abort', abort);
    child.signal.addEventListener('abort', () =>
      parent.removeEventListener('abort', abort),
    );
  }
  if (parents.some(parent => parent.aborted)) {
    abort();
  }
  return child;
}

/** Runs a job with a signal that fires after `ms`, with `parent`, when the job calls `stop` and when it ends. */
export async function withTimeout<Value>(
  ms: number,
  parent: AbortSignal,
  job: (signal: AbortSignal, stop: () => void) => Promise<Value>,
): Promise<Value> {
  const controller = childController(parent);
  const stop = () => controller.abort();
  const timer = setTimeout(stop, ms);
  try {
    return await job(controller.signal, stop);
  } finally {
    stop();
    clearTimeout(timer);
  }
}

/** Resolves when the signal fires. Race it against a call that takes no signal. */
export const whenAborted = (signal: AbortSignal) =>
  new Promise<undefined>(resolve => {
    signal.addEventListener('abort', () => resolve(undefined));
    if (signal.aborted) {
      resolve(undefined);
    }
  });
