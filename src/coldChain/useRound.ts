import {useApp, useJob, useTask} from 'hooks';
import PQueue from 'p-queue';
import {useCallback, useState} from 'react';
import {confirmCheck, prepareCheck, type PreparedCheck} from './round';

/** An offline unit holds its place until it times out, so there are enough for the others. */
const UNITS_AT_ONCE = 6;

const forEachUnit = <Value>(
  serials: string[],
  work: (serial: string) => Promise<Value>,
  signal: AbortSignal,
) =>
  new PQueue({concurrency: UNITS_AT_ONCE}).addAll(
    serials.map(
      serial => async () => (signal.aborted ? undefined : work(serial)),
    ),
  );

/**
 * A check of some units: syncs each, holds what is shown of it, and signs.
 * `serials` must keep its identity. `onSigned` is called once none is left to sign.
 */
export function useRound(serials: string[], onSigned: (units: number) => void) {
  const app = useApp();
  /** Null where it could not be prepared. */
  const [shown, setShown] = useState(
    new Map<string, PreparedCheck | null | undefined>(),
  );
  const [signed, setSigned] = useState<string[]>([]);
  const show = useCallback(
    (serial: string, check: PreparedCheck | null | undefined) =>
      setShown(before => new Map(before).set(serial, check)),
    [],
  );
  const prepare = useCallback(
    async (serial: string) => {
      show(serial, undefined);
      show(
        serial,
        (await prepareCheck(app, serial).catch(
          app.log.failure('Preparing a check', serial),
        )) ?? null,
      );
    },
    [app, show],
  );
  useJob(
    useCallback(
      ({signal}) => forEachUnit(serials, prepare, signal),
      [serials, prepare],
    ),
  );

  const left = serials.filter(serial => !signed.includes(serial));
  const signable = left.filter(serial => shown.get(serial)?.drafts);
  const signing = useTask(
    'Signing a check',
    async ({signal}, initials: string) => {
      const outcomes = await forEachUnit(
        signable,
        async serial => {
          const outcome = await confirmCheck(
            app,
            serial,
            shown.get(serial) as PreparedCheck,
            initials,
          );
          if ('changed' in outcome) {
            show(serial, outcome.changed);
            return 'changed';
          }
          setSigned(before => [...before, serial]);
          return outcome.saved ? 'saved' : 'unsaved';
        },
        signal,
      );
      if (!signal.aborted && outcomes.every(outcome => outcome === 'saved')) {
        onSigned(signed.length + outcomes.length);
      }
      return outcomes;
    },
  );
  return {
    shown,
    prepare,
    left,
    signing,
    canSign:
      signable.length > 0 &&
      left.every(serial => shown.get(serial) !== undefined),
    hasChanged: !!signing.value?.includes('changed'),
    hasFailed: signing.failed || !!signing.value?.includes('unsaved'),
  };
}
