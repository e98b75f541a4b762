import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { dailyCapFault, minimumFault } from '@hecang/domain/order/purchase.rules';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useRiskMatch, type RiskMatch } from '../trade-proof/use-risk-match';
import type { Trade } from '../trade-proof/use-trade';
import { useQuantityField, type QuantityField } from '../ui/use-quantity-field';
import { useOrderTrade } from './use-order-trade';
import { usePayment, type Means, type Payment } from './use-payment';

export interface BuyFacts extends Means {
  fund: Fund;
  initialAmount?: string;
}

export interface BuyForm extends Pick<Payment, 'source' | 'chooseSource'> {
  amount: QuantityField;
  risk: RiskMatch;
  trade: Trade;
  blockedBy: string | null;
  submit: () => void;
}

export function useBuyForm({ fund, initialAmount, ...means }: BuyFacts): BuyForm {
  const { t } = useTranslation('trade', { keyPrefix: 'buy' });
  const faultOf = (value: Decimal): string | null =>
    minimumFault(fund, value) ?? dailyCapFault(fund, value);
  const amount = useQuantityField(amountSchema, faultOf, initialAmount);
  const payment = usePayment(means, fund.minAmount, amount);
  const risk = useRiskMatch(fund.riskLevel);
  const trade = useOrderTrade();
  const blockedBy = fund.reasonNotBuyable ?? payment.fault ?? risk.blockedBy;

  function submit(): void {
    if (blockedBy || !amount.value) return;
    const order = { kind: 'buy', fundCode: fund.code, amount: amount.value } as const;
    trade.place(
      { ...order, ...payment.settle(), riskConfirmed: risk.riskConfirmed },
      { summary: t('summary', { name: fund.name }), figure: formatYuan(amount.value) },
    );
  }

  return { ...payment, amount, risk, trade, blockedBy, submit };
}
