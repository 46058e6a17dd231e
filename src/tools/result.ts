import type {Result} from 'types';

export const ok = <Value>(value: Value): Result<Value, never> => ({
  ok: true,
  value,
});

export const fail = <const Failure>(
  failure: Failure,
): Result<never, Failure> => ({ok: false, failure});
