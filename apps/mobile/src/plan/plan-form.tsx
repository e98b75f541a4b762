import { useListCards } from '@hecang/api-client/bank-card';
import { useGetCash } from '@hecang/api-client/cash';
import { reasonNoBacktest } from '@hecang/domain/backtest/backtest.rules';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import { isSameSchedule, type Schedule } from '@hecang/domain/plan/schedule.rules';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { TradeFooter } from '../trade-proof/trade-footer';
import { FeeFact } from '../trade/buy-amount-card';
import { PaymentChoice } from '../trade/payment-choice';
import { AmountField } from '../ui/AmountField';
import { Card, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { QueryPart } from '../ui/QueryPart';
import { allOf } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { draftParams, USUAL_AMOUNTS } from './plan-draft';
import { ScheduleFields } from './schedule-fields';
import { usePlanDays } from './use-plan-days';
import { usePlanForm, type PlanSubject } from './use-plan-form';

function NextRunFact({ schedule, edited }: { schedule: Schedule; edited?: Plan }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'form' });
  const days = usePlanDays();
  const afresh = days.runAfter(schedule, useToday());
  if (!edited) return <Fact label={t('firstRun')} value={afresh} tone="primary" strong />;
  if (!edited.nextRun) return <Fact label={t('nextRun')} value={t('whenResumed')} />;
  const day = isSameSchedule(edited, schedule) ? days.tradingDayFrom(edited.nextRun) : afresh;
  return <Fact label={t('nextRun')} value={day} tone="primary" strong />;
}

/** The screen that sets a plan up or changes it. Children show, or choose, its fund. */
export function PlanForm({ children, ...subject }: PropsWithChildren<PlanSubject>): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'form' });
  const { push } = useAppNavigation();
  const { fund, edited } = subject;
  const form = usePlanForm(subject);
  const { amount, schedule, trade, blockedBy, submit } = form;
  const payers = allOf(useGetCash(), useListCards());
  const label = t(edited ? 'save' : 'confirm');
  return (
    <Screen
      title={t(edited ? 'edit' : 'create')}
      footer={<TradeFooter trade={trade} blockedBy={blockedBy} label={label} onPress={submit} />}
    >
      {children}
      {form.risk.warning}
      <Card className="pb-2.5">
        <AmountField
          {...amount.binding}
          label={t('amount')}
          placeholder={
            fund ? t('minimum', { amount: formatYuan(fund.minAmount) }) : t('amountFirst')
          }
          presets={USUAL_AMOUNTS}
          onChange={trade.clearError}
          onSubmitEditing={submit}
        />
        {fund && <FeeFact fund={fund} amount={amount.value} />}
      </Card>
      <RowsCard>
        <ScheduleFields value={schedule} onChange={form.setSchedule} />
        <View className="py-1.5">
          <NextRunFact schedule={schedule} edited={edited} />
        </View>
      </RowsCard>
      <QueryPart query={payers} rows={2}>
        {([{ balance }, { items: cards }]) => (
          <PaymentChoice
            balance={balance}
            cards={cards}
            value={form.source}
            onChange={form.setSource}
          />
        )}
      </QueryPart>
      {fund && reasonNoBacktest(fund) === null && (
        <RowsCard>
          <ListRow
            label={t('backtest')}
            onPress={() =>
              push('Backtest', { code: fund.code, ...draftParams(amount.value, schedule) })
            }
          />
        </RowsCard>
      )}
      <Footnote text={t('note')} />
    </Screen>
  );
}
