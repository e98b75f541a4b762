import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../core/api/connectivity';
import { queryClient } from '../core/api/query-client';
import { reasonOf } from '../core/api/reason-of';
import { EmptyState } from './EmptyState';
import { useShownAsOf } from './OfflineBanner';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'error' | 'dataUpdatedAt'
> & {
  refetch: () => unknown;
};

/** Several queries as one, which has data once they all do. */
export function allOf<Data extends unknown[]>(
  ...queries: { [Index in keyof Data]: QueryState<Data[Index]> }
): QueryState<Data> {
  const waiting = queries.filter((query) => query.data === undefined);
  return {
    data: waiting.length > 0 ? undefined : (queries.map((query) => query.data) as Data),
    error: waiting.find((query) => query.error)?.error,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    refetch: () => waiting.forEach((query) => query.refetch()),
  };
}

/** What failed together is read again together, so that one tap mends the whole screen. */
export function retry(query: QueryState<unknown>): void {
  query.refetch();
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.status === 'error',
  });
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or why there is none: it is loading, it failed, or we are offline. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  useShownAsOf(query.dataUpdatedAt);
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} hint={t('offline.notCached')} />;
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('failure.title')}
      hint={reasonOf(query.error)}
      action={{ label: t('retry'), onPress: () => retry(query) }}
    />
  );
}
