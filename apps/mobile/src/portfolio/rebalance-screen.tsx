import { getPreviewRebalanceQueryKey, previewRebalance } from '@hecang/api-client/own-portfolio';
import { useGetPortfolio, useListPortfolioVersions } from '@hecang/api-client/portfolio';
import { followRebalance } from '@hecang/api-client/portfolio-trade';
import { unlessUnpublished } from '@hecang/domain/calendar/trading-calendar';
import type { RebalancePreview } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moneyKey } from '../core/api/use-money-query';
import { useNow } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { TradeFooter } from '../trade-proof/trade-footer';
import { useRiskMatch } from '../trade-proof/use-risk-match';
import { Card, Divider } from '../ui/Card';
import { allOf, QueryView, type QueryState } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { PortfolioTitle } from './portfolio-title';
import { RebalancePlan } from './rebalance-plan';
import { usePortfolioTrade } from './use-portfolio-trade';
import { VersionEntry } from './version-entry';

/** It is read again when money moves, a version comes out, or the cut-off passes. */
function usePreview(id: string, version: number | undefined): QueryState<RebalancePreview> {
  const [calendar, now] = [useTradingCalendar().data, useNow()];
  const tradeDate = unlessUnpublished(() => calendar?.tradeDateAt(now));
  return useQuery({
    queryKey: moneyKey([...getPreviewRebalanceQueryKey(id), version, tradeDate]),
    queryFn: () => previewRebalance(id),
    enabled: version !== undefined,
  });
}

export function RebalanceScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'rebalance' });
  const detail = useGetPortfolio(id);
  const query = allOf(usePreview(id, detail.data?.version), detail, useListPortfolioVersions(id));
  const preview = query.data?.[0];
  const { riskConfirmed, ...risk } = useRiskMatch(preview?.riskLevel ?? undefined, 'riskiestFund');
  const trade = usePortfolioTrade();

  const follow = (): void =>
    trade.place({
      summary: t('summary', { name: detail.data?.name }),
      send: (proof, options) =>
        followRebalance(id, { ...proof, version: preview?.version, riskConfirmed }, options),
    });

  const footer = (preview?.state === 'due' || preview?.state === 'waiting') && (
    <TradeFooter
      trade={trade}
      blockedBy={preview.waitsFor ?? risk.blockedBy}
      label={t('confirm')}
      onPress={follow}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <QueryView query={query}>
        {([plan, portfolio, { items: versions }]) => (
          <>
            <Card className="gap-3">
              <PortfolioTitle portfolio={portfolio} />
              <Divider />
              {versions[0] && <VersionEntry entry={versions[0]} />}
            </Card>
            {risk.warning}
            <RebalancePlan id={id} preview={plan} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
