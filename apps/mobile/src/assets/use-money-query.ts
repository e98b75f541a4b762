import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useOnline } from '../core/api/connectivity';

/** Every move of money and every day run announces `/cash`, so these are cached under that path. */
export const moneyKey = (queryKey: QueryKey): QueryKey => ['/cash', ...queryKey];

/** A figure that depends on all of an investor's money and on prices. `queryKey` is the generated one. */
export function useMoneyQuery<Reply>(
  queryKey: QueryKey,
  read: () => Promise<Reply>,
  { keepWhileLoading = false } = {},
): UseQueryResult<Reply> {
  return useQuery({
    queryKey: moneyKey(queryKey),
    queryFn: () => read(),
    placeholderData: useOnline() && keepWhileLoading ? keepPreviousData : undefined,
  });
}
