import { useGetFund } from '@hecang/api-client/fund';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { reasonNotSellable } from '@hecang/domain/order/sale.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { isHeld } from './is-held';

export function HoldingActions({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets', { keyPrefix: 'holding' });
  const { navigate } = useAppNavigation();
  const code = holding.fundCode;
  const isPrivate = holding.fundType === 'private';
  const fund = useGetFund(code).data;
  const sellBlock = useTradingBlock() ?? reasonNotSellable(holding.terms);
  const buyBlock = sellBlock ?? fund?.reasonNotBuyable ?? null;
  if (holding.portfolioId !== null) return <Footnote text={t('inPortfolio')} />;
  return (
    <>
      {buyBlock !== null && <Footnote text={buyBlock} />}
      <View className="flex-row gap-3">
        {isHeld(holding) && (
          <Button
            label={t('sell')}
            variant="secondary"
            disabled={sellBlock !== null}
            onPress={() => navigate('Redeem', { code })}
            className="flex-1"
          />
        )}
        <Button
          label={t(isPrivate ? 'subscribe' : 'buy')}
          disabled={buyBlock !== null}
          onPress={() => navigate(isPrivate ? 'Subscribe' : 'Buy', { code })}
          className="flex-1"
        />
      </View>
    </>
  );
}
