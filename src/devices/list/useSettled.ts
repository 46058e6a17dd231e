import {useApp} from 'hooks';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import type {RootState} from 'store/parts';
import {looksTheSame} from 'tools/looksTheSame';

const SETTLE_MS = 250;

/** A selector that runs a few times a second at most, however many devices reply. Pass the same function each time. */
export function useSettled<Value>(select: (state: RootState) => Value): Value {
  const app = useApp();
  const read = useMemo(() => {
    let last: {state: RootState; value: Value} | undefined;
    return () => {
      const state = app.getState();
      if (last?.state !== state) {
        const value = select(state);
        last =
          last && looksTheSame(last.value, value)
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
          timer = setTimeout(look, SETTLE_MS);
          onChange();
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
