import type {Result} from 'types';

/** The value of a result that must have one. */
export function valueOf<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) {
    throw new Error(`No figure: ${JSON.stringify(result.failure)}`);
  }
  return result.value;
}
