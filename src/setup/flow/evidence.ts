import type {DeviceStatus} from 'protocol/replies';
import {SECOND} from 'tools/time';
import type {Rejection} from './types';

type WifiState = DeviceStatus['wifiState'];

const LEFTOVER_MS = 10 * SECOND;

interface Circumstances {
  /** The device's state just before the credentials, if it gave one. */
  before: WifiState;
  /** Nothing was ever sent to it, so it has no result left over. */
  isUntouched: boolean;
  /** It is known to have no earlier network. */
  isBlank: boolean;
  /** It answered the POST. If not, the credentials may or may not have arrived. */
  isAcknowledged: boolean;
}

export type Evidence = ReturnType<typeof createEvidence>;

/** Tells the result of these credentials from one that an earlier attempt left. */
export function createEvidence(facts: Circumstances) {
  const {before, isUntouched, isBlank, isAcknowledged} = facts;
  const sentAt = Date.now();
  const wasAtRest = before !== null && before !== 'connecting';
  let hasBegun = false;

  const isLate = () => Date.now() - sentAt >= LEFTOVER_MS;
  const isCertain = () => hasBegun || isUntouched;

  return {
    /** Whether a state is known to be new, and not only taken for new because time has passed. */
    isCertain,

    /** Whether a state can no longer be a leftover. */
    isRipe: () => hasBegun || isLate(),

    /** Undefined while the state proves nothing. `unchanged`: "connected", but perhaps to its earlier network. */
    weigh(
      state: WifiState,
    ): 'connected' | 'unchanged' | Rejection | 'notReceived' | undefined {
      if (state === null) {
        return undefined;
      }
      if (state === 'connecting') {
        hasBegun ||= isAcknowledged || wasAtRest;
        return undefined;
      }
      const isFresh = isCertain() || (isAcknowledged && isLate());
      if (isFresh && state !== 'idle') {
        const mayBeOld = !isCertain() && !isBlank;
        return state === 'connected' && mayBeOld ? 'unchanged' : state;
      }
      return !isAcknowledged && !hasBegun && isLate()
        ? 'notReceived'
        : undefined;
    },
  };
}
