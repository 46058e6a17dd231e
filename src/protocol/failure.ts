import {strings} from 'strings';
import type {Result} from 'types';

/** Why a call failed. It never holds the request, which may hold a password. */
export interface CallFailure {
  reason: keyof typeof strings.common.failures;
  /** The HTTP status of a refusal. */
  status?: number;
}

export type Reply<Value> = Promise<Result<Value, CallFailure>>;

/** A sentence that names the cause and what to do next. */
export const explain = ({reason, status}: CallFailure) =>
  strings.common.failures[reason] + (status ? ` (HTTP ${status})` : '');
