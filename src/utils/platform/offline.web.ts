/**
 * Registers the service worker that `npm run build` writes. A new release downloads meanwhile, and the browser
 * starts it once every window has closed, so nothing ever reloads and an open window keeps all its files.
 */
export async function keepOffline(): Promise<void> {
  // Browsers offer service workers only over HTTPS or on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);
}
