import {useApp} from 'hooks';
import {useCallback, useEffect, useRef, useState} from 'react';
import {pause} from 'tools/steps';
import {addDeviceAt} from './add';
import type {Find} from './search';

/** More requests than this in one go would hold up the screen. */
const STARTED_TOGETHER = 8;

export interface Attempt {
  busy?: boolean;
  problem?: string;
  savedAs?: string;
}

/** Adds found devices, and remembers how it went for each. Leaving the screen cancels. */
export function useAdding(round: number) {
  const app = useApp();
  const [attempts, setAttempts] = useState(() => new Map<string, Attempt>());
  const [isAddingMany, setIsAddingMany] = useState(false);
  const life = useRef(new AbortController());
  useEffect(() => {
    const controller = (life.current = new AbortController());
    setAttempts(new Map());
    return () => controller.abort();
  }, [round]);

  const note = useCallback(
    (key: string, attempt: Attempt) =>
      setAttempts(before => new Map(before).set(key, attempt)),
    [],
  );

  /** Gives the serial once it is saved. */
  const save = useCallback(
    async (
      {key, address, hostname, serial, state}: Find,
      signal: AbortSignal,
    ) => {
      const added = await addDeviceAt(
        app,
        {address, hostname, serial: state === 'answered' ? serial : undefined},
        signal,
      );
      if (signal.aborted) {
        return undefined;
      }
      note(
        key,
        added.ok ? {savedAs: added.value.id} : {problem: added.failure},
      );
      return added.ok ? added.value.id : undefined;
    },
    [app, note],
  );

  const add = useCallback(
    (find: Find) => {
      note(find.key, {busy: true});
      return save(find, life.current.signal);
    },
    [note, save],
  );

  /** True if every one was saved. */
  async function addMany(finds: Find[]) {
    const {signal} = life.current;
    const saves = [];
    setIsAddingMany(true);
    for (const find of finds) {
      if (saves.push(save(find, signal)) % STARTED_TOGETHER === 0) {
        await pause(0);
      }
    }
    const serials = await Promise.all(saves);
    setIsAddingMany(false);
    return !serials.includes(undefined);
  }

  return {attempts, add, addMany, isAddingMany};
}
