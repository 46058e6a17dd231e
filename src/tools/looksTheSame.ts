/** For small plain values that a selector makes anew on every change of state. */
export const looksTheSame = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);
