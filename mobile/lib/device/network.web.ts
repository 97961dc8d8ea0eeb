export function onNetworkChange(handler: (connected: boolean) => void): () => void {
  const listener = (): void => handler(navigator.onLine);
  window.addEventListener('online', listener);
  window.addEventListener('offline', listener);
  return () => {
    window.removeEventListener('online', listener);
    window.removeEventListener('offline', listener);
  };
}
