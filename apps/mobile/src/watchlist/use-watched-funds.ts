import { getListFundsQueryKey, listFunds } from '@hecang/api-client/fund';
import { MAX_WATCHED } from '@hecang/domain/api/limits';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../core/api/query-client';
import type { QueryState } from '../ui/QueryView';

type FundsByCode = Record<string, Fund>;

/** The key holds no codes, so that a list edited offline still finds its figures. */
const QUERY_KEY = [...getListFundsQueryKey(), 'watched'];

async function readFunds(codes: readonly string[], signal: AbortSignal): Promise<FundsByCode> {
  const page = await listFunds({ codes: codes.slice(0, MAX_WATCHED).join() }, undefined, signal);
  return Object.fromEntries(page.items.map((fund) => [fund.code, fund]));
}

/** A newly watched fund brings its figures along. The others keep their "as of" time. */
export function rememberFund(fund: Fund): void {
  const updatedAt = queryClient.getQueryState(QUERY_KEY)?.dataUpdatedAt ?? 0;
  queryClient.setQueryData<FundsByCode>(QUERY_KEY, (funds) => ({ ...funds, [fund.code]: fund }), {
    updatedAt,
  });
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY, refetchType: 'none' });
}

export function useWatchedFunds(watched: QueryState<string[]>): QueryState<Fund[]> {
  const codes = watched.data ?? [];
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => readFunds(codes, signal),
    enabled: codes.length > 0,
  });
  const addedElsewhere = data ? codes.filter((code) => !data[code]).join() : '';
  useEffect(() => {
    if (addedElsewhere) void refetch();
  }, [addedElsewhere, refetch]);

  if (codes.length === 0) return { ...watched, data: watched.data && [] };
  return { data: data && codes.flatMap((code) => data[code] ?? []), error, dataUpdatedAt, refetch };
}
