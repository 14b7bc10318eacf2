import { useEffect, useState } from 'react';

const DELAY_MS = 120;

/** True once `isOn` has held for a moment, so that what depends on it stays out of the frame that turned it on. */
export function useLingering(isOn: boolean): boolean {
  const [hasHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!isOn) return;
    const timer = setTimeout(() => setHeld(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHeld(false);
    };
  }, [isOn]);
  return isOn && hasHeld;
}
