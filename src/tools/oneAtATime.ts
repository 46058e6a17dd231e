/** Gives a function that runs jobs in the order given, each once the one before has ended in any way. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(job: () => Promise<Value>): Promise<Value> => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
