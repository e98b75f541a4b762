import type { Holding } from '@hecang/domain/holding/holding.schema';
import { awaitsRebalance, stakeTotals } from '@hecang/domain/portfolio/stake.rules';
import { useTranslation } from 'react-i18next';
import { isHeld } from '../assets/is-held';
import type { Position } from '../assets/positions';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useOwnPortfolios } from './use-own-portfolios';

/** Each portfolio among these holdings as one position, which opens into its legs. */
export function usePortfolioPositions(holdings: readonly Holding[]): Position[] {
  const { t } = useTranslation('portfolio');
  const { navigate } = useAppNavigation();
  const portfolios = useOwnPortfolios();
  const ids = new Set(holdings.flatMap((holding) => holding.portfolioId ?? []));
  return [...ids].map((id) => {
    const own = portfolios.find((portfolio) => portfolio.id === id);
    const legs = holdings.filter((holding) => holding.portfolioId === id);
    const totals = stakeTotals(legs);
    const held = legs.some(isHeld) ? totals : undefined;
    return {
      id: `portfolio-${id}`,
      name: own?.name ?? t('title'),
      tag: t(own && awaitsRebalance(own) ? 'dueTag' : 'tag'),
      profit: held ? totals.holdingProfit : totals.totalProfit,
      held,
      onPress: () => navigate('Stake', { id }),
    };
  });
}
