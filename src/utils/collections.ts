export const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** The upper one, of an even count. */
export const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** The first item with the highest score. `items` must not be empty. */
export function maxBy<T>(items: readonly T[], score: (item: T) => number): T {
  const scores = items.map((item) => score(item));
  return items[scores.reduce((best, value, at) => (value > scores[best] ? at : best), 0)];
}

/** Remembers every result, so use it only where the keys are few. */
export function memoize<K, V>(compute: (key: K) => V): (key: K) => V {
  const results = new Map<K, V>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as V;
  };
}

/** Replaces the item that has the fields of `key` by what `make` gives, or adds that. */
export function upsert<T extends object>(items: readonly T[], key: Partial<T>, make: (old?: T) => T): T[] {
  const isTarget = (item: T): boolean =>
    Object.entries(key).every(([field, value]) => item[field as keyof T] === value);
  return items.some(isTarget)
    ? items.map((item) => (isTarget(item) ? make(item) : item))
    : [...items, make()];
}
