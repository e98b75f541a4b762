import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { screenPaths } from './linking';
import { useRequestedLink } from './open-link';
import type { AppParamList } from './routes';
import { navigationRef } from './use-app-navigation';

/** Carries out `openLink`. `useLinkTo` would expect the folder that the web build is served from. */
export function useLinkRequests(navigatorReady: boolean): void {
  const { link } = useRequestedLink();
  useEffect(() => {
    if (!navigatorReady || !link) return;
    useRequestedLink.setState({ link: undefined });
    const state = getStateFromPath<AppParamList>(link, { screens: screenPaths });
    const action = state && getActionFromState(state);
    if (action) navigationRef.dispatch(action);
  }, [navigatorReady, link]);
}
