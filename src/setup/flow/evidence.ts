import type {DeviceStatus} from 'protocol/replies';
import {SECOND} from 'tools/time';
import type {Rejection} from './types';

type WifiState = DeviceStatus['wifiState'];

const LEFTOVER_MS = 10 * SECOND;

export interface Circumstances {
  /** The device's state just before the credentials, if it gave one. */
  before: WifiState;
  /** Nothing was ever sent to it, so it has no result left over. */
  isUntouched: boolean;
  /** It answered the POST. If not, the credentials may or may not have arrived. */
  isAcknowledged: boolean;
}

export type Evidence = ReturnType<typeof createEvidence>;

/** Tells the result of these credentials from one that an earlier attempt left. */
export function createEvidence(facts: Circumstances) {
  const {before, isUntouched, isAcknowledged} = facts;
  const sentAt = Date.now();
  const wasAtRest = before !== null && before !== 'connecting';
  let hasBegun = false;

  const isLate = () => Date.now() - sentAt >= LEFTOVER_MS;

  return {
    /** Whether a state can no longer be a leftover. */
    isRipe: () => hasBegun || isLate(),

    /** Undefined while the state proves nothing. */
    weigh(
      state: WifiState,
    ): 'connected' | Rejection | 'notReceived' | undefined {
      if (state === null) {
        return undefined;
      }
      if (state === 'connecting') {
        hasBegun ||= isAcknowledged || wasAtRest;
        return undefined;
      }
      const isFresh = hasBegun || isUntouched || (isAcknowledged && isLate());
      if (isFresh && state !== 'idle') {
        return state;
      }
      return !isAcknowledged && !hasBegun && isLate()
        ? 'notReceived'
        : undefined;
    },
  };
}
