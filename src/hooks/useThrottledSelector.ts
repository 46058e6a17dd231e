import {useApp} from './useApp';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import type {RootState} from 'runtime/context';
import deepEqual from 'fast-deep-equal';

const WAIT_MS = {least: 250, most: 1000};
/** A slow selector rests this many times as long as it took. */
const RESTS_FOR = 100;

/** A selector that runs a few times a second at most, however many devices reply. Pass the same function each time. */
export function useThrottledSelector<Value>(
  select: (state: RootState) => Value,
): Value {
  const app = useApp();
  const read = useMemo(() => {
    let last: {state: RootState; value: Value} | undefined;
    return () => {
      const state = app.getState();
      if (last?.state !== state) {
        const value = select(state);
        last =
          last && deepEqual(last.value, value)
            ? {...last, state}
            : {state, value};
      }
      return last.value;
    };
  }, [app, select]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let seen = app.getState();
      function look() {
        timer = undefined;
        if (seen !== app.getState()) {
          seen = app.getState();
          const start = Date.now();
          onChange();
          const rest = RESTS_FOR * (Date.now() - start);
          timer = setTimeout(
            look,
            Math.min(WAIT_MS.most, Math.max(WAIT_MS.least, rest)),
          );
        }
      }
      const unsubscribe = app.subscribe(() => timer === undefined && look());
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [app],
  );
  return useSyncExternalStore(subscribe, read);
}
