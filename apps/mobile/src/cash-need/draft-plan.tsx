import { useFollowCashPlan, usePreviewCashPlan } from '@hecang/api-client/cash-need';
import { addDays } from '@hecang/domain/calendar/business-date';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { FailureBanner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { toast } from '../ui/Toast';
import { useQuantityField } from '../ui/use-quantity-field';
import { useSettledText } from '../ui/use-settled-text';
import { KEPT_FRESH } from './kept-fresh';
import { NeedCard, WEEK } from './need-card';
import { PlanSteps } from './plan-steps';
import { PlanSummary } from './plan-summary';
import { showFollowedPlan } from './show-followed-plan';
import { useOpenStep } from './use-open-step';

/** Taking a step saves the plan first, so that the step counts toward it. */
export function DraftPlan(): ReactNode {
  const { t } = useTranslation('cashNeed');
  const amount = useQuantityField(amountSchema, () => null);
  const [date, setDate] = useState(addDays(useToday(), WEEK));
  const need = { amount: useSettledText(amount.value ?? '') ?? '', date };
  const enabled = need.amount !== '';
  const query = usePreviewCashPlan(need, { query: { ...KEPT_FRESH, gcTime: 0, enabled } });
  const openStep = useOpenStep();
  const saving = useFollowCashPlan();
  const follow = (next: () => void): void =>
    saving.mutate(
      { data: need },
      {
        onSuccess: (followed) => {
          next();
          showFollowedPlan(followed);
        },
      },
    );
  const footer = (
    <>
      <FailureBanner error={saving.error} />
      <TradeButtons
        label={t('follow')}
        busy={saving.isPending}
        onPress={() => follow(() => toast(t('followed')))}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={Boolean(query.data?.steps.length) && footer}>
      <NeedCard amount={amount} date={date} onDate={setDate} />
      {enabled ? (
        <QueryView query={query}>
          {(plan) => (
            <>
              <PlanSummary plan={plan} onDate={setDate} />
              <PlanSteps plan={plan} onOpen={(step) => follow(() => openStep(step))} />
            </>
          )}
        </QueryView>
      ) : (
        <EmptyState icon={HandCoins} title={t('intro')} hint={t('introHint')} />
      )}
    </Screen>
  );
}
