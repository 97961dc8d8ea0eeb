/** Installs the service worker. Browsers allow one only on HTTPS and localhost; elsewhere the app just needs the server. */
export function prepareOfflineLaunch(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // The scope is the root so that it covers / and /app, the addresses that people type.
  navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' }).catch(() => undefined);
}
