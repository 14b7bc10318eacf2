/** Registers the Workbox service worker that `npm run build` writes, and moves to a new release when one is ready. */
export async function keepOffline(): Promise<void> {
  // Browsers offer service workers only over HTTPS or on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // The new release drops the old one's files, so every open window has to follow it.
  if (serviceWorker.controller) serviceWorker.addEventListener('controllerchange', () => location.reload());
  // A release takes over at launch, never in the middle of an audit.
  (await serviceWorker.getRegistration())?.waiting?.postMessage({ type: 'SKIP_WAITING' });
  await serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
}
