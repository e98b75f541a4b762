import {
  useQuery,
  type keepPreviousData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

/** Every move of money and every day run announces `/cash`, so these are cached under that path. */
export const moneyKey = (queryKey: QueryKey): QueryKey => ['/cash', ...queryKey];

/** For what depends on prices and on all of an investor's money. `queryKey` is the generated one. */
export function useMoneyQuery<Reply>(
  queryKey: QueryKey,
  read: () => Promise<Reply>,
  placeholderData?: typeof keepPreviousData,
): UseQueryResult<Reply> {
  return useQuery({ queryKey: moneyKey(queryKey), queryFn: () => read(), placeholderData });
}
