const QUIET_MS = 1000;

/** A request that reaches the old worker while it is being stopped restarts it, and Chromium then stalls the takeover. */
function untilNothingLoads(): Promise<void> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout>;
    const observer = new PerformanceObserver(restart);
    function restart(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        observer.disconnect();
        resolve();
      }, QUIET_MS);
    }
    observer.observe({ type: 'resource' });
    restart();
  });
}

/** Registers the Workbox service worker that `npm run build` writes, and moves to a new release when one is ready. */
export async function keepOffline(): Promise<void> {
  // Browsers offer service workers only over HTTPS or on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // The new release drops the old one's files, so every open window has to follow it.
  if (serviceWorker.controller) serviceWorker.addEventListener('controllerchange', () => location.reload());
  // A release takes over at launch, never in the middle of an audit.
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    await untilNothingLoads();
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
}
