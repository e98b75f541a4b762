import type { Decimal } from '@hecang/domain/number/decimal';
import type { BuyRequest } from '@hecang/domain/order/order-request.schema';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuantityField } from '../ui/use-quantity-field';

export interface Means {
  balance: Decimal;
  /** The main card first. */
  cards: readonly BankCard[];
}

export interface Payment {
  /** `cash`, or a card's id. */
  source: string;
  chooseSource: (source: string) => void;
  /** Why the amount cannot be paid from there. */
  fault: string | null;
  /** For the request. From here on the source stays, whatever the order does to the balance. */
  settle: () => Pick<BuyRequest, 'source' | 'cardId'>;
}

/** Starts on the cash account, or on the main card when the cash is below `minAmount`. */
export function usePayment(
  { balance, cards }: Means,
  minAmount: Decimal,
  amount: QuantityField,
): Payment {
  const { t } = useTranslation('trade', { keyPrefix: 'buy' });
  const [chosen, chooseSource] = useState<string>();
  const source = chosen ?? (Big(balance).lt(minAmount) ? cards[0]?.id : null) ?? 'cash';
  const card = cards.find(({ id }) => id === source);

  function fault(): string | null {
    if (!amount.value) return amount.fault ?? t('enterAmount');
    if (Big(amount.value).lte(card?.remainingToday ?? balance)) return null;
    return t(card ? 'cardShort' : 'cashShort');
  }

  const settle: Payment['settle'] = () => {
    chooseSource(source);
    return { source: card ? 'bank' : 'cash', cardId: card?.id };
  };

  return { source, chooseSource, fault: fault(), settle };
}
