import {
  getGetStakeQueryKey,
  useGetStake,
  useListOwnPortfolios,
} from '@hecang/api-client/own-portfolio';
import type { OwnPortfolio, Stake } from '@hecang/domain/portfolio/portfolio.schema';
import { moneyKey } from '../core/api/use-money-query';
import { hasAccount, useUser } from '../core/session/use-user';
import type { QueryState } from '../ui/QueryView';

/** Those that the investor follows, holds or once held. A guest has none. */
export function useOwnPortfolios(): OwnPortfolio[] {
  const enabled = hasAccount(useUser());
  return useListOwnPortfolios({ query: { enabled } }).data?.items ?? [];
}

export const useOwnPortfolio = (id: string): OwnPortfolio | undefined =>
  useOwnPortfolios().find((portfolio) => portfolio.id === id);

export function useStake(id: string): QueryState<Stake> {
  const enabled = hasAccount(useUser());
  return useGetStake(id, { query: { enabled, queryKey: moneyKey(getGetStakeQueryKey(id)) } });
}
