export function createListeners<Value>() {
  const listeners = new Set<{hear(value: Value): void}>();
  return {
    add(hear: (value: Value) => void) {
      const listener = {hear};
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    tell: (value: Value) => [...listeners].forEach(({hear}) => hear(value)),
  };
}
