import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { useOwnPortfolio } from './use-own-portfolios';

export function PortfolioActions({ portfolio }: { portfolio: PortfolioDetail }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { navigate } = useAppNavigation();
  const { id } = portfolio;
  const isHeld = useOwnPortfolio(id)?.held;
  const sell = { label: t('sell.action'), onPress: () => navigate('SellPortfolio', { id }) };
  return (
    <TradeButtons
      label={t('buy.action')}
      blockedBy={portfolio.reasonNotBuyable}
      onPress={() => navigate('BuyPortfolio', { id })}
      lesser={isHeld && sell}
    />
  );
}
