import {
  getGetHoldingQueryKey,
  getHolding,
  getListReceivedDistributionsQueryKey,
  listReceivedDistributions,
} from '@hecang/api-client/holding';
import { getListProfitSourcesQueryKey, listProfitSources } from '@hecang/api-client/profit';
import type { Page } from '@hecang/domain/api/page.schema';
import type { HoldingDetail, ReceivedDistribution } from '@hecang/domain/holding/holding.schema';
import type { ProfitSource } from '@hecang/domain/insight/profit.schema';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../core/api/query-client';
import { moneyKey, useMoneyQuery } from '../core/api/use-money-query';
import { usePages, type Pages } from '../core/api/use-pages';

export interface HoldingParams {
  code: string;
  portfolioId?: string;
}

export const paramsOf = (
  holding: Pick<HoldingDetail, 'fundCode' | 'portfolioId'>,
): HoldingParams => ({
  code: holding.fundCode,
  ...(holding.portfolioId !== null && { portfolioId: holding.portfolioId }),
});

const keyOf = ({ code, portfolioId }: HoldingParams): QueryKey =>
  getGetHoldingQueryKey(code, { portfolioId });

export const useHolding = (params: HoldingParams): UseQueryResult<HoldingDetail> =>
  useMoneyQuery(keyOf(params), () => getHolding(params.code, { portfolioId: params.portfolioId }));

/** For a call that answers with the changed holding. */
export const showHolding = (holding: HoldingDetail): void =>
  void queryClient.setQueryData(moneyKey(keyOf(paramsOf(holding))), holding);

export const useReceived = ({
  code,
  portfolioId,
}: HoldingParams): Pages<Page<ReceivedDistribution>> =>
  usePages(getListReceivedDistributionsQueryKey(code, { portfolioId }), (cursor, signal) =>
    listReceivedDistributions(code, { portfolioId, cursor }, undefined, signal),
  );

export const useProfitSources = (span: Partial<Span>): UseQueryResult<Page<ProfitSource>> =>
  useMoneyQuery(getListProfitSourcesQueryKey(span), () => listProfitSources(span));
