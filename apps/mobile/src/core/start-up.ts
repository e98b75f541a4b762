// A session may end before the chat's code has loaded, and its unsent messages must go with it.
import '../help/outgoing-messages';
import { loadAsync } from 'expo-font';
import { fonts } from '../theme/fonts';
import { connectHttp } from './api/connect-http';
import { watchConnectivity } from './api/connectivity';
import { keepAppOffline } from './api/keep-app-offline';
import { restoreQueryCache } from './api/stored-queries';
import { useSession } from './session/session-store';

/** The app still starts when a font or a stored cache cannot be read. */
export async function startUp(apiUrl: string): Promise<void> {
  connectHttp(apiUrl);
  watchConnectivity(apiUrl);
  const signedIn = Promise.resolve(useSession.persist.rehydrate());
  await Promise.allSettled([loadAsync(fonts), signedIn.then(restoreQueryCache)]);
  keepAppOffline();
}
