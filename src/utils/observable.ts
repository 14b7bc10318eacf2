export type Observable<T> = {
  readonly get: () => T;
  readonly set: (value: T) => void;
  /** Returns the way to stop. */
  readonly subscribe: (listener: () => void) => () => void;
};

/** A value kept outside React, in the shape that useSyncExternalStore reads. */
export function observable<T>(initial: T): Observable<T> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set: (value) => {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
