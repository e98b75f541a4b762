import { cardLabel, type BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { ReactNode } from 'react';
import { RowsCard } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { RadioList } from '../ui/RadioList';
import type { MoveForm } from './use-move-form';

interface CardChoiceProps {
  form: MoveForm;
  label: string;
  hintOf: (card: BankCard) => string;
}

export function CardChoice({ form, label, hintOf }: CardChoiceProps): ReactNode {
  return (
    <QueryPart query={form.cards} rows={1}>
      {({ items }) => (
        <RowsCard>
          <RadioList
            label={label}
            options={items.map((card) => ({
              value: card.id,
              label: cardLabel(card),
              hint: hintOf(card),
            }))}
            value={form.card?.id}
            onChange={form.chooseCard}
          />
        </RowsCard>
      )}
    </QueryPart>
  );
}
