import {useApp} from 'hooks';
import {useCallback, useEffect, useRef, useState} from 'react';
import {addDeviceAt} from './add';
import type {Find} from './search';

export interface Attempt {
  busy?: boolean;
  problem?: string;
  savedAs?: string;
}

/** Adds found devices, and remembers how it went for each. Leaving the screen cancels. */
export function useAdding(round: number) {
  const app = useApp();
  const [attempts, setAttempts] = useState(() => new Map<string, Attempt>());
  const signal = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    signal.current = controller.signal;
    setAttempts(new Map());
    return () => controller.abort();
  }, [round]);

  /** Gives the serial once it is saved. */
  const add = useCallback(
    async ({key, address, hostname, serial, state}: Find) => {
      const own = signal.current;
      const note = (attempt: Attempt) =>
        setAttempts(before => new Map(before).set(key, attempt));
      note({busy: true});
      const added = await addDeviceAt(
        app,
        {address, hostname, serial: state === 'answered' ? serial : undefined},
        own,
      );
      if (own?.aborted) {
        return undefined;
      }
      note(added.ok ? {savedAs: added.value.id} : {problem: added.failure});
      return added.ok ? added.value.id : undefined;
    },
    [app],
  );
  return {attempts, add};
}
