import {SECOND} from 'tools/time';
import type {WifiState} from './types';

const LEFTOVER_MS = 10 * SECOND;

interface SendFacts {
  /** The device's state just before the credentials. */
  before: WifiState;
  /** Nothing was ever sent to it, so it has no result left over. */
  isUntouched: boolean;
  /** It may have an earlier network to go back to. */
  mayFallBack: boolean;
  /** It answered the POST. If not, the credentials may or may not have arrived. */
  isAcknowledged: boolean;
}

export type StateReader = ReturnType<typeof createStateReader>;

/** Tells the result of these credentials from one that an earlier attempt left. */
export function createStateReader(facts: SendFacts) {
  const {before, isUntouched, mayFallBack, isAcknowledged} = facts;
  const sentAt = Date.now();
  const wasSettled = before !== null && before !== 'connecting';
  let hasBegun = false;

  const isLate = () => Date.now() - sentAt >= LEFTOVER_MS;
  const isCertain = () => hasBegun || isUntouched;

  return {
    /** Whether a state is known to be new, and not only taken for new because time has passed. */
    isCertain,

    hasBegun: () => hasBegun,

    mayBeLeftover: () => !hasBegun && !isLate(),

    /** Undefined while the state proves nothing. `unchanged`: a "connected" that may be the one from before. */
    read(state: WifiState) {
      if (state === null) {
        return undefined;
      }
      if (state === 'connecting') {
        hasBegun ||= isAcknowledged || wasSettled;
        return undefined;
      }
      const isFresh = isCertain() || (isAcknowledged && isLate());
      if (isFresh && state !== 'idle') {
        const mayBeOld = !isCertain() && mayFallBack;
        return state === 'connected' && mayBeOld ? 'unchanged' : state;
      }
      return !isAcknowledged && !hasBegun && isLate()
        ? 'notReceived'
        : undefined;
    },
  };
}
