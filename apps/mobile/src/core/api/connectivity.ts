import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

export const recheckConnectivity = (): void => void NetInfo.refresh();

/** "Online" means that our own server answers, so a server that is down counts as offline too. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 2_000,
    // A dropped event stream or a failed call asks at once, so an idle app seldom needs to.
    reachabilityLongTimeout: 300_000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const online = isConnected && isInternetReachable;
      if (typeof online === 'boolean') setOnline(online);
    }),
  );
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active' && !onlineManager.isOnline()) recheckConnectivity();
  });
  // In Chromium, NetInfo listens to `navigator.connection` and not to these.
  if (Platform.OS === 'web') {
    for (const event of ['online', 'offline']) window.addEventListener(event, recheckConnectivity);
  }
}

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useInForeground = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
