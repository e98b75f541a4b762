/** Lets the first screen have the network to itself. */
const DELAY_MS = 3_000;

/** Has the browser store the app's files, so that it opens with no network. */
export function keepAppOffline(): void {
  // Only an export has a folder and a worker, and only a secure origin may run one.
  const folder = process.env.EXPO_BASE_URL;
  if (!folder || !('serviceWorker' in navigator)) return;
  // If it cannot be installed now, the next start tries again.
  const install = (): unknown =>
    navigator.serviceWorker.register(`${folder}/sw.js`).catch(() => null);
  setTimeout(install, DELAY_MS);
}
