/** A value that tells its subscribers of each change. */
export function watched<Value>(value: Value) {
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => value,
    set(next: Value) {
      if (next === value) return;
      value = next;
      listeners.forEach(listener => listener(next));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
