import type {Device} from 'devices';
import {useApp, useTask} from 'hooks';
import PQueue from 'p-queue';
import {useEffect, useState} from 'react';
import type {Result} from 'types';
import {addDeviceAt} from './add';
import type {SearchResult} from './search';

/** More requests than this in one go would hold up the screen. */
const ADDED_AT_ONCE = 16;

/** The saved device, or a message that says why it was not saved. */
export type AddResult = Result<Device, string>;

/** Adds search results, and remembers how each went until the next search. */
export function useAdding(round: number, onAllAdded: (all: Device[]) => void) {
  const app = useApp();
  const [added, setAdded] = useState(() => new Map<string, AddResult>());
  const [chosen, setChosen] = useState<SearchResult[]>([]);

  async function addOne(result: SearchResult, signal: AbortSignal) {
    const serial = result.state === 'answered' ? result.serial : undefined;
    const outcome = await addDeviceAt(app, {...result, serial}, signal);
    if (!signal.aborted) {
      setAdded(before => new Map(before).set(result.key, outcome));
    }
    return outcome.ok ? outcome.value : undefined;
  }

  const task = useTask(
    'Adding devices',
    async ({signal}, results: SearchResult[]) => {
      setChosen(results);
      const all = await new PQueue({concurrency: ADDED_AT_ONCE}).addAll(
        results.map(result => () => addOne(result, signal)),
      );
      const saved = all.filter((device): device is Device => !!device);
      if (saved.length === results.length && !signal.aborted) {
        onAllAdded(saved);
      }
      return {saved: saved.length, failed: results.length - saved.length};
    },
  );
  const {cancel} = task;
  useEffect(() => {
    cancel();
    setAdded(new Map());
  }, [cancel, round]);

  return {
    added,
    /** The results that are being added. */
    pending: task.running ? chosen : [],
    /** How the last "Add all" ended. */
    counts: chosen.length > 1 ? task.value : undefined,
    add(results: SearchResult[]) {
      cancel();
      void task.start(results);
    },
  };
}
