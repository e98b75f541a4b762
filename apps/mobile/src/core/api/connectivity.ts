import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** "Online" means that our own server answers, so a server that is down counts as offline too. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 1_500,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const online = isConnected && isInternetReachable;
      if (typeof online === 'boolean') setOnline(online);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
}

export const recheckConnectivity = (): void => void NetInfo.refresh();

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useInForeground = (): boolean =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
