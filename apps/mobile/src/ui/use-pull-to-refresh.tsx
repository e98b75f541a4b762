import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { recheckConnectivity, useOnline } from '../core/api/connectivity';
import { useColors } from '../theme/use-colors';

/** A browser has no such gesture. */
export function usePullToRefresh(
  reload: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useColors();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;

  function pull(): void {
    setRefreshing(true);
    void reload().finally(() => setRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={online ? pull : recheckConnectivity}
      tintColor={primary}
      colors={[primary]}
    />
  );
}
