import { useSyncExternalStore } from 'react';
import { navigationRef } from './use-app-navigation';

const subscribe = (onChange: () => void): (() => void) =>
  navigationRef.addListener('state', onChange);

function currentTab(): string {
  const tabs = navigationRef.current?.getRootState()?.routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Home';
}

/** For what stands outside the navigators. */
export const useCurrentTab = (): string => useSyncExternalStore(subscribe, currentTab);
