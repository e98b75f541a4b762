import { useGetFund } from '@hecang/api-client/fund';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { reasonNotSellable } from '@hecang/domain/order/sale.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { Footnote } from '../ui/Footnote';
import { isHeld } from './is-held';

export function HoldingActions({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets', { keyPrefix: 'holding' });
  const { navigate } = useAppNavigation();
  const code = holding.fundCode;
  const isPrivate = holding.fundType === 'private';
  const fund = useGetFund(code).data;
  const sell = {
    label: t('sell'),
    blockedBy: reasonNotSellable(holding.terms),
    onPress: () => navigate('Redeem', { code }),
  };
  if (holding.portfolioId !== null) return <Footnote text={t('inPortfolio')} />;
  return (
    <TradeButtons
      label={t(isPrivate ? 'subscribe' : 'buy')}
      blockedBy={sell.blockedBy ?? fund?.reasonNotBuyable}
      onPress={() => navigate(isPrivate ? 'Subscribe' : 'Buy', { code })}
      lesser={isHeld(holding) && sell}
    />
  );
}
