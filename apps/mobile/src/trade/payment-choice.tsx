import type { Decimal } from '@hecang/domain/number/decimal';
import { cardLabel, type BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { RowsCard } from '../ui/Card';
import { RadioList } from '../ui/RadioList';

interface PaymentChoiceProps {
  balance: Decimal;
  cards: readonly BankCard[];
  /** `cash`, or a card's id. */
  value: string;
  onChange: (source: string) => void;
}

export function PaymentChoice({ balance, cards, ...choice }: PaymentChoiceProps): ReactNode {
  const { t } = useTranslation('trade');
  const available = useMask()(formatYuan(balance));
  const sources = [
    { value: 'cash', label: t('cash'), hint: t('buy.available', { amount: available }) },
    ...cards.map((card) => ({
      value: card.id,
      label: cardLabel(card),
      hint: t('buy.cardRoom', { amount: formatYuan(card.remainingToday) }),
    })),
  ];
  return (
    <RowsCard>
      <RadioList label={t('buy.source')} options={sources} {...choice} />
    </RowsCard>
  );
}
