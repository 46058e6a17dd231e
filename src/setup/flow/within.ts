/** Runs a job with a signal that fires after `ms`, when `outer` fires, and when the job ends. */
export async function within<Value>(
  ms: number,
  outer: AbortSignal,
  job: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const limit = new AbortController();
  const end = () => limit.abort();
  const timer = setTimeout(end, ms);
  outer.addEventListener('abort', end);
  if (outer.aborted) {
    end();
  }
  try {
    return await job(limit.signal);
  } finally {
    end();
    clearTimeout(timer);
    outer.removeEventListener('abort', end);
  }
}

/** Stops waiting for a call that takes no signal, and gives undefined. */
export const unlessAborted = <Value>(
  call: Promise<Value>,
  signal: AbortSignal,
) =>
  new Promise<Value | undefined>((resolve, reject) => {
    const giveUp = () => resolve(undefined);
    signal.addEventListener('abort', giveUp);
    if (signal.aborted) {
      giveUp();
    }
    void call
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', giveUp));
  });
