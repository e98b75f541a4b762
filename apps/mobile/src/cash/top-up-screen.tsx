import { topUpCash } from '@hecang/api-client/cash-move';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withAmount } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { TradeFooter } from '../trade-proof/trade-footer';
import { amountPresets } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Screen } from '../ui/Screen';
import { CardChoice } from './card-choice';
import { NoFeeFact } from './no-fee-fact';
import { useMoveForm } from './use-move-form';
import { useSettlementDay } from './use-settlement-day';

export function TopUpScreen(params: { amount?: string }): ReactNode {
  const { t } = useTranslation('cash', { keyPrefix: 'topUp' });
  const form = useMoveForm(params.amount);
  const { amount, card } = form;
  const [earnsFrom, firstIncome] = useSettlementDay();
  const blockedBy = amount && card && Big(amount).gt(card.remainingToday) ? t('overLimit') : null;
  const submit = (): void => form.submit(t('summary'), topUpCash);
  const footer = (
    <TradeFooter
      trade={form.trade}
      label={withAmount(t('confirm'), amount)}
      blockedBy={blockedBy}
      onPress={submit}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Card>
        <AmountField
          control={form.control}
          name="amount"
          label={t('amount')}
          placeholder={t('placeholder')}
          fault={blockedBy}
          presets={amountPresets()}
          onSubmitEditing={blockedBy ? undefined : submit}
        />
        <Fact label={t('earnsFrom')} value={earnsFrom.text} />
        <Fact label={t('firstIncome')} value={firstIncome.text} />
        <NoFeeFact />
      </Card>
      <CardChoice
        form={form}
        label={t('card')}
        hintOf={(each) => t('cardLimit', { amount: formatYuan(each.remainingToday) })}
      />
    </Screen>
  );
}
