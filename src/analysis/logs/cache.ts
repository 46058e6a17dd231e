const MAX_ENTRIES = 8192;

export const isWorthKeeping = (kept: number, text: string) =>
  kept < MAX_ENTRIES && text.length <= 40;

/** Logs repeat the same few texts, so each is worked out once, up to a bound. */
export function addToCache<Value>(
  known: Map<string | undefined, Value>,
  text: string,
  value: Value,
): Value {
  if (isWorthKeeping(known.size, text)) {
    known.set(text, value);
  }
  return value;
}

/** `work`, with its results kept for short texts. */
export function memoize<Value>(
  work: (text: string) => Value,
): (text: string) => Value {
  const known = new Map<string, Value>();
  return text => {
    const value = known.get(text);
    return value === undefined ? addToCache(known, text, work(text)) : value;
  };
}
