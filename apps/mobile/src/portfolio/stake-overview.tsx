import type { PortfolioTerms, Stake } from '@hecang/domain/portfolio/portfolio.schema';
import { stakeTotals } from '@hecang/domain/portfolio/stake.rules';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldPositions, useFundPositions } from '../assets/positions';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount, formatProfit, formatReturn } from '../format/figures';
import { RowsCard } from '../ui/Card';
import { HeroCard, HeroStats, HeroTotal } from '../ui/HeroCard';
import { ListRow } from '../ui/ListRow';
import { RebalanceBanner } from './rebalance-banner';

function StakeHero({ legs }: Pick<Stake, 'legs'>): ReactNode {
  const { t } = useTranslation(['portfolio', 'assets']);
  const totals = stakeTotals(legs);
  return (
    <HeroCard>
      <HeroTotal label={t('stake.value')} value={formatAmount(totals.marketValue)} />
      <HeroStats
        stats={[
          { label: t('assets:holdingProfit'), value: formatProfit(totals.holdingProfit) },
          { label: t('stake.rate'), value: formatReturn(totals.holdingReturn), isPublic: true },
          { label: t('assets:totalProfit'), value: formatProfit(totals.totalProfit) },
        ]}
      />
    </HeroCard>
  );
}

interface StakeOverviewProps extends Stake {
  portfolio: PortfolioTerms;
}

export function StakeOverview({ portfolio, legs, openTradeId }: StakeOverviewProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { navigate } = useAppNavigation();
  const { id, name, institution } = portfolio;
  const positions = useFundPositions(legs).filter(({ held }) => held);
  return (
    <>
      <StakeHero legs={legs} />
      <RebalanceBanner id={id} />
      <RowsCard>
        <ListRow
          icon={ChartPie}
          label={name}
          hint={institution}
          onPress={() => navigate('Portfolio', { id })}
        />
        {openTradeId !== null && (
          <ListRow
            icon={Clock}
            label={t('stake.open')}
            onPress={() => navigate('PortfolioTrade', { id: openTradeId })}
          />
        )}
      </RowsCard>
      {positions.length > 0 && (
        <RowsCard>
          <HeldPositions positions={positions} />
        </RowsCard>
      )}
    </>
  );
}
