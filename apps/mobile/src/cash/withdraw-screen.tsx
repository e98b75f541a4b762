import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withAmount } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { TradeFooter } from '../trade-proof/trade-footer';
import { useMask } from '../ui/Amount';
import { amountPresets } from '../ui/amount-presets';
import { AmountField } from '../ui/AmountField';
import { Banner } from '../ui/Banner';
import { Card, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { RadioList } from '../ui/RadioList';
import { Screen } from '../ui/Screen';
import { CardChoice } from './card-choice';
import { NoFeeFact } from './no-fee-fact';
import { useSettlementDay } from './use-settlement-day';
import { useWithdrawForm, type WithdrawForm, type WithdrawParams } from './use-withdraw-form';

function SpeedChoice({ form }: { form: WithdrawForm }): ReactNode {
  const { t } = useTranslation('cash', { keyPrefix: 'withdraw' });
  const [{ text: day }] = useSettlementDay();
  const amount = formatYuan(form.cash?.instantRemaining);
  return (
    <RowsCard>
      <RadioList
        label={t('speed')}
        options={[
          { value: 'instant', label: t('instant'), hint: t('instantHint', { amount }) },
          { value: 'normal', label: t('normal'), hint: t('normalHint', { day }) },
        ]}
        value={form.speed}
        onChange={form.chooseSpeed}
      />
    </RowsCard>
  );
}

/** Above the cap, the main button offers normal withdrawal instead. */
function WithdrawFooter({ form }: { form: WithdrawForm }): ReactNode {
  const { t } = useTranslation('cash', { keyPrefix: 'withdraw' });
  const action = form.overCap
    ? { label: t('useNormal'), onPress: () => form.chooseSpeed('normal') }
    : { label: withAmount(t('confirm'), form.amount), onPress: form.submit };
  return (
    <TradeFooter {...action} trade={form.trade} blockedBy={form.blockedBy}>
      {form.overCap !== null && !form.trade.error && <Banner tone="danger" text={form.overCap} />}
    </TradeFooter>
  );
}

export function WithdrawScreen(params: WithdrawParams): ReactNode {
  const { t } = useTranslation('cash', { keyPrefix: 'withdraw' });
  const form = useWithdrawForm(params);
  const available = useMask()(formatYuan(form.cash?.balance));
  return (
    <Screen title={t('title')} footer={<WithdrawFooter form={form} />}>
      <Card>
        <AmountField
          control={form.control}
          name="amount"
          label={t('amount')}
          hint={t('available', { amount: available })}
          placeholder={t('placeholder')}
          fault={form.blockedBy}
          presets={amountPresets(form.cash?.balance)}
          onSubmitEditing={form.submit}
        />
        <Fact label={t('income')} value={t(`${form.speed}Income`)} />
        <NoFeeFact />
      </Card>
      <SpeedChoice form={form} />
      <CardChoice form={form} label={t('card')} hintOf={() => t('card')} />
    </Screen>
  );
}
