import { requestSubscription } from '@hecang/api-client/subscription';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { toMoney, type Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { dailyCapFault } from '@hecang/domain/order/purchase.rules';
import { subscriptionMinimumFault } from '@hecang/domain/private-fund/subscription.rules';
import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useRiskMatch } from '../trade-proof/use-risk-match';
import { useTrade, type Trade } from '../trade-proof/use-trade';
import { useQuantityField, type QuantityField } from '../ui/use-quantity-field';

export interface SubscribeFacts {
  fund: Fund;
  balance: Decimal;
}

export interface SubscribeForm {
  amount: QuantityField;
  shortfall?: Decimal;
  disclosureAccepted: boolean;
  acceptDisclosure: (accepted: boolean) => void;
  riskWarning: ReactNode;
  blockedBy: string | null;
  trade: Trade;
  submit: () => void;
}

export function useSubscribeForm({ fund, balance }: SubscribeFacts): SubscribeForm {
  const { t } = useTranslation('privateFund', { keyPrefix: 'subscribe' });
  const navigation = useAppNavigation();
  const trade = useTrade();
  const { riskConfirmed, warning: riskWarning, ...risk } = useRiskMatch(fund.riskLevel);
  const [disclosureAccepted, acceptDisclosure] = useState(false);
  const amount = useQuantityField(
    amountSchema,
    (typed) => subscriptionMinimumFault(fund, typed) ?? dailyCapFault(fund, typed),
  );

  const { value } = amount;
  const lacking = Big(value ?? 0).minus(balance);
  const shortfall = !fund.reasonNotBuyable && lacking.gt(0) ? toMoney(lacking) : undefined;
  const amountFault = value ? null : (amount.fault ?? t('enterAmount'));
  const riskFault = disclosureAccepted ? risk.blockedBy : t('unaccepted');
  const blockedBy = fund.reasonNotBuyable ?? amountFault ?? riskFault;

  function submit(): void {
    if (blockedBy || shortfall || !value) return;
    const request = { fundCode: fund.code, amount: value, disclosureAccepted, riskConfirmed };
    trade.start({
      summary: t('summary', { name: fund.name }),
      figure: formatYuan(value),
      send: (proof, options) => requestSubscription({ ...request, ...proof }, options),
      onDone: ({ id }) => navigation.replace('Subscription', { id }),
    });
  }

  const disclosure = { disclosureAccepted, acceptDisclosure, riskWarning };
  return { amount, shortfall, ...disclosure, blockedBy, trade, submit };
}
