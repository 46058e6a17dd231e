const MAX_REMEMBERED = 8192;

/** Logs repeat the same few texts, so each is worked out once, up to a bound. */
export function keep<Value>(
  known: Map<string, Value>,
  text: string,
  value: Value,
): Value {
  if (known.size < MAX_REMEMBERED && text.length <= 40) {
    known.set(text, value);
  }
  return value;
}

export function remembering<Value>(
  work: (text: string) => Value | null,
): (text: string) => Value | null {
  const known = new Map<string, Value | null>();
  return text => {
    const value = known.get(text);
    return value === undefined ? keep(known, text, work(text)) : value;
  };
}
