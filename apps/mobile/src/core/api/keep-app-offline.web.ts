/** Has the browser store the app's files, so that it opens with no network. */
export function keepAppOffline(): void {
  // Only an export has a folder and a worker, and only a secure origin may run one.
  const folder = process.env.EXPO_BASE_URL;
  if (!folder || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register(`${folder}/sw.js`)
    .catch(() => window.addEventListener('online', keepAppOffline, { once: true }));
}
