import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { screenPaths } from './linking';
import type { AppParamList } from './routes';
import { navigationRef } from './use-app-navigation';

/** Opens one of the app's own URLs, such as `/orders/42`, over the current screen. */
export function openLink(link: string): void {
  // A notification can start the app, and is then heard of before the navigator is there.
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openLink(link);
    });
    return;
  }
  const state = getStateFromPath<AppParamList>(link, { screens: screenPaths });
  const action = state && getActionFromState(state);
  if (action) navigationRef.dispatch(action);
}
