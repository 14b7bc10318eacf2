/** localStorage reaches other windows a moment after a write, so the lock is kept that much longer. */
const SETTLE_MS = 50;

let held: { release: () => void; timer?: ReturnType<typeof setTimeout> } | null = null;

function extend(lease: NonNullable<typeof held>): void {
  held = lease;
  clearTimeout(lease.timer);
  lease.timer = setTimeout(() => {
    held = null;
    lease.release();
  }, SETTLE_MS);
}

/**
 * Resolves when no other window is writing. localStorage is synchronous, so the caller's
 * reads and writes all happen before the timer that ends the lease can fire.
 */
export function takeWriteLease(): Promise<void> {
  return new Promise((proceed) => {
    if (held) extend(held);
    // A page that is closing cannot wait for a lock, and a save now beats none.
    if (held || document.hidden || !navigator.locks) return proceed();
    const stopWaiting = (): void => proceed();
    document.addEventListener('visibilitychange', stopWaiting, { once: true });
    const hold = (): Promise<void> =>
      new Promise((release) => {
        document.removeEventListener('visibilitychange', stopWaiting);
        extend({ release });
        proceed();
      });
    navigator.locks.request('temari', hold).catch(stopWaiting);
  });
}
