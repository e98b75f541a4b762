import { useGetPortfolio } from '@hecang/api-client/portfolio';
import {
  getListPortfolioTradesQueryKey,
  listPortfolioTrades,
} from '@hecang/api-client/portfolio-trade';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { moneyKey } from '../core/api/use-money-query';
import { usePages } from '../core/api/use-pages';
import { Heading } from '../ui/Heading';
import { PagedList } from '../ui/PagedList';
import { HeroSkeleton } from '../ui/HeroCard';
import { QueryPart } from '../ui/QueryPart';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { PortfolioActions } from './portfolio-actions';
import { StakeOverview } from './stake-overview';
import { TradeRow } from './trade-row';
import { useStake } from './use-own-portfolios';

export function StakeScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['portfolio', 'order']);
  const query = allOf(useGetPortfolio(id), useStake(id));
  const trades = usePages(moneyKey(getListPortfolioTradesQueryKey(id)), (cursor, signal) =>
    listPortfolioTrades(id, { cursor }, undefined, signal),
  );
  const footer = query.data && <PortfolioActions portfolio={query.data[0]} />;
  return (
    <Screen title={t('stake.title')} scroll={false} footer={footer}>
      <PagedList
        pages={trades}
        header={
          <QueryPart query={query} skeleton={<HeroSkeleton />}>
            {([portfolio, stake]) => <StakeOverview portfolio={portfolio} {...stake} />}
          </QueryPart>
        }
        columns={<Heading className="pt-4">{t('order:history')}</Heading>}
        keyOf={(trade) => trade.id}
        renderRow={(trade) => <TradeRow trade={trade} />}
        empty={{ icon: ChartPie, title: t('stake.noTrades') }}
      />
    </Screen>
  );
}
