import {
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import type {JobOptions} from 'tools/steps';
import {RunningAppContext} from './useApp';

interface JobState<Value> {
  value: Value | undefined;
  running: boolean;
  /** The last run threw. Its error is in the app's log. */
  failed: boolean;
  /** From 0 to 1, where the work reports it. */
  progress: number | undefined;
}

type Work<Value> = (job: Required<JobOptions>) => Promise<Value>;

const IDLE = {
  value: undefined,
  running: false,
  failed: false,
  progress: undefined,
};

/** Runs one piece of work at a time, and cancels it when the screen goes. */
function useRunner<Value>(doing: string, startsAtOnce: boolean) {
  const log = useContext(RunningAppContext)?.log;
  const current = useRef<AbortController>(undefined);
  const [state, setState] = useState<JobState<Value>>({
    ...IDLE,
    running: startsAtOnce,
  });
  useEffect(() => () => current.current?.abort(), []);

  const run = useCallback(
    async (work: Work<Value>) => {
      current.current?.abort();
      const controller = (current.current = new AbortController());
      const {signal} = controller;
      const update = (change: Partial<JobState<Value>>) => {
        if (!signal.aborted) {
          setState(before => ({...before, ...change}));
        }
      };
      update({running: true, failed: false, progress: undefined});
      try {
        const value = await work({
          signal,
          onProgress: (done, total) => update({progress: done / total}),
        });
        // What was loaded is drawn in slices.
        startTransition(() => update({...IDLE, value}));
      } catch (error) {
        log?.failure(doing)(error);
        update({...IDLE, failed: true});
      }
    },
    [log, doing],
  );
  const reset = useCallback(() => {
    current.current?.abort();
    setState(IDLE);
  }, []);
  return {state, run, reset};
}

export interface Job<Value> extends JobState<Value> {
  rerun(): void;
}

/**
 * Work that a screen needs as it opens. It runs again whenever `work` changes,
 * so give it from `useCallback`, and its `value` stays meanwhile.
 */
export function useJob<Value>(
  work: Work<Value>,
  doing = 'Loading a screen',
): Job<Value> {
  const [attempt, setAttempt] = useState(0);
  const {state, run} = useRunner<Value>(doing, true);
  useEffect(() => {
    void run(work);
  }, [run, work, attempt]);
  return {...state, rerun: useCallback(() => setAttempt(n => n + 1), [])};
}

export interface Task<Args extends unknown[], Value> extends JobState<Value> {
  /** Does nothing while the task is running. Never rejects. */
  start(...args: Args): Promise<void>;
  /** Stops the task, and forgets its last result. */
  cancel(): void;
}

/** Work that a person starts. `doing` names it in the app's log, as in "Making a report". */
export function useTask<Args extends unknown[], Value>(
  doing: string,
  work: (job: Required<JobOptions>, ...args: Args) => Promise<Value>,
): Task<Args, Value> {
  const {state, run, reset} = useRunner<Value>(doing, false);
  const active = useRef<object>(undefined);
  const cancel = useCallback(() => {
    active.current = undefined;
    reset();
  }, [reset]);
  async function start(...args: Args) {
    if (active.current) {
      return;
    }
    const own = (active.current = {});
    reset();
    await run(job => work(job, ...args));
    if (active.current === own) {
      active.current = undefined;
    }
  }
  return {...state, start, cancel};
}
