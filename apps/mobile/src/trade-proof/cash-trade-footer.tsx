import type { Decimal } from '@hecang/domain/number/decimal';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { Banner } from '../ui/Banner';
import { TradeFooter } from './trade-footer';

type CashTradeFooterProps = Omit<ComponentProps<typeof TradeFooter>, 'children'> & {
  shortfall?: Decimal;
};

/** For a trade that only the cash account can pay. While that falls short, it leads to a top-up. */
export function CashTradeFooter({ shortfall, trade, ...action }: CashTradeFooterProps): ReactNode {
  const { t } = useTranslation('tradeProof');
  const { navigate } = useAppNavigation();
  if (!shortfall) return <TradeFooter trade={trade} {...action} />;
  const topUp = (): void => navigate('TopUp', { amount: shortfall });
  return (
    <TradeFooter trade={trade} label={t('topUp')} onPress={topUp}>
      <Banner text={t('shortfall', { amount: formatYuan(shortfall) })} />
    </TradeFooter>
  );
}
