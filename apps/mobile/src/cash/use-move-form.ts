import { useListCards } from '@hecang/api-client/bank-card';
import type { Page } from '@hecang/domain/api/page.schema';
import { topUpSchema, type CashMove, type TopUpRequest } from '@hecang/domain/cash/cash.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useTrade, type Trade } from '../trade-proof/use-trade';
import type { QueryState } from '../ui/QueryView';

const formSchema = topUpSchema.pick({ amount: true });

type Send = (body: TopUpRequest, options: AxiosRequestConfig) => Promise<CashMove>;

export interface MoveForm {
  control: Control<{ amount: string }>;
  /** Missing while what is typed is not an amount. */
  amount?: Decimal;
  cards: QueryState<Page<BankCard>>;
  card?: BankCard;
  chooseCard: (id: string) => void;
  trade: Trade;
  submit: (summary: string, send: Send) => void;
}

/** What a top-up and a withdrawal share: an amount, a card, the password and the result. */
export function useMoveForm(initialAmount = ''): MoveForm {
  const navigation = useAppNavigation();
  const trade = useTrade();
  const cards = useListCards();
  const [cardId, chooseCard] = useState<string>();
  const card = cards.data?.items.find(({ id }) => id === cardId) ?? cards.data?.items[0];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: initialAmount },
    mode: 'onChange',
  });

  const submit: MoveForm['submit'] = (summary, send) =>
    handleSubmit(({ amount }) =>
      trade.start({
        summary,
        figure: formatYuan(amount),
        send: (proof, options) => send({ ...proof, amount, cardId: card?.id }, options),
        onDone: ({ id }) => navigation.replace('CashMove', { id }),
      }),
    )();

  const amount = formSchema.safeParse(useWatch({ control })).data?.amount;
  return { control, amount, cards, card, chooseCard, trade, submit };
}
