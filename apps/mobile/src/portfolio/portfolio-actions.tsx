import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { useOwnPortfolio } from './use-own-portfolios';

export function PortfolioActions({ portfolio }: { portfolio: PortfolioDetail }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { navigate } = useAppNavigation();
  const { id } = portfolio;
  const isHeld = useOwnPortfolio(id)?.held;
  const sellBlock = useTradingBlock();
  const buyBlock = sellBlock ?? portfolio.reasonNotBuyable;
  return (
    <>
      {buyBlock !== null && <Footnote text={buyBlock} />}
      <View className="flex-row gap-3">
        {isHeld && (
          <Button
            label={t('sell.action')}
            variant="secondary"
            disabled={sellBlock !== null}
            onPress={() => navigate('SellPortfolio', { id })}
            className="flex-1"
          />
        )}
        <Button
          label={t('buy.action')}
          disabled={buyBlock !== null}
          onPress={() => navigate('BuyPortfolio', { id })}
          className="flex-1"
        />
      </View>
    </>
  );
}
