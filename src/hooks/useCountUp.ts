import { startTransition, useEffect, useState } from 'react';

/** Counts up in the background, one commit a step, because a tap throws away whatever has not been committed. */
export function useCountUp(limit: number, isCounting: boolean): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (isCounting && count < limit) startTransition(() => setCount(count + 1));
  }, [isCounting, count, limit]);
  return count;
}
