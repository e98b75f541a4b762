import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import { dailyCapFault, minimumFault } from '@hecang/domain/order/purchase.rules';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useRiskMatch, type RiskMatch } from '../trade-proof/use-risk-match';
import type { Trade } from '../trade-proof/use-trade';
import { useOrderTrade } from './use-order-trade';
import { useQuantityField, type QuantityField } from './use-quantity-field';

export interface BuyFacts {
  fund: Fund;
  balance: Decimal;
  /** The main card first. */
  cards: readonly BankCard[];
  initialAmount?: string;
}

export interface BuyForm {
  amount: QuantityField;
  /** `cash`, or a card's id. */
  source: string;
  chooseSource: (source: string) => void;
  risk: RiskMatch;
  trade: Trade;
  blockedBy: string | null;
  submit: () => void;
}

export function useBuyForm({ fund, balance, cards, initialAmount }: BuyFacts): BuyForm {
  const { t } = useTranslation('trade', { keyPrefix: 'buy' });
  const faultOf = (value: Decimal): string | null =>
    minimumFault(fund, value) ?? dailyCapFault(fund, value);
  const amount = useQuantityField(amountSchema, faultOf, initialAmount);
  const [chosen, chooseSource] = useState<string>();
  const source = chosen ?? (Big(balance).lt(fund.minAmount) ? cards[0]?.id : null) ?? 'cash';
  const card = cards.find(({ id }) => id === source);
  const risk = useRiskMatch(fund.riskLevel);
  const trade = useOrderTrade();

  function paymentFault(): string | null {
    if (!amount.value) return amount.fault ?? t('enterAmount');
    if (Big(amount.value).lte(card?.remainingToday ?? balance)) return null;
    return t(card ? 'cardShort' : 'cashShort');
  }
  const blockedBy = fund.reasonNotBuyable ?? paymentFault() ?? risk.blockedBy;

  function submit(): void {
    if (blockedBy || !amount.value) return;
    // From here on the source stays, whatever the order does to the balance.
    chooseSource(source);
    const order = { kind: 'buy', fundCode: fund.code, amount: amount.value } as const;
    const payment = { source: card ? 'bank' : 'cash', cardId: card?.id } as const;
    trade.place(
      { ...order, ...payment, riskConfirmed: risk.riskConfirmed },
      { summary: t('summary', { name: fund.name }), figure: formatYuan(amount.value) },
    );
  }

  return { amount, source, chooseSource, risk, trade, blockedBy, submit };
}
