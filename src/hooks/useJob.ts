import {useCallback, useEffect, useState} from 'react';
import type {JobOptions} from 'tools/steps';

export interface Job<Value> {
  /** The latest result. It stays while the job runs again. */
  value: Value | undefined;
  running: boolean;
  /** The last run threw. */
  failed: boolean;
  /** From 0 to 1, where the job reports it. */
  progress: number | undefined;
  rerun(): void;
}

/** Runs a job, and again whenever `run` changes, so give it from `useCallback`. */
export function useJob<Value>(
  run: (job: Required<JobOptions>) => Promise<Value>,
): Job<Value> {
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Omit<Job<Value>, 'rerun'>>({
    value: undefined,
    running: true,
    failed: false,
    progress: undefined,
  });
  useEffect(() => {
    const controller = new AbortController();
    const update = (change: Partial<Job<Value>>) => {
      if (!controller.signal.aborted) {
        setState(before => ({...before, ...change}));
      }
    };
    update({running: true, failed: false, progress: undefined});
    run({
      signal: controller.signal,
      onProgress: (done, total) => update({progress: done / total}),
    }).then(
      value => update({value, running: false}),
      () => update({value: undefined, running: false, failed: true}),
    );
    return () => controller.abort();
  }, [run, attempt]);
  return {...state, rerun: useCallback(() => setAttempt(n => n + 1), [])};
}
