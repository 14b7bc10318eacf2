import { useLayoutEffect, useRef, type RefObject } from 'react';

/** The newest value, for a listener that must not be attached again on every render. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
