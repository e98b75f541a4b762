import { useEndCashPlan } from '@hecang/api-client/cash-need';
import { monthDay } from '@hecang/domain/calendar/date-text';
import type { CashPlan } from '@hecang/domain/cash-need/cash-need.schema';
import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { PlanSteps } from './plan-steps';
import { PlanSummary } from './plan-summary';
import { showFollowedPlan } from './show-followed-plan';
import { useOpenStep } from './use-open-step';

export function FollowedPlan({ plan }: { plan: CashPlan }): ReactNode {
  const { t } = useTranslation('cashNeed');
  const [openStep, block] = [useOpenStep(), useTradingBlock()];
  const [ending, setEnding] = useState(false);
  const end = useEndCashPlan({ mutation: { onSuccess: showFollowedPlan } });
  const askToEnd = (): void => setEnding(true);
  return (
    <Screen
      title={t('title')}
      headerAction={<TextButton label={t('end')} onPress={askToEnd} />}
      footer={block !== null && <Footnote text={block} />}
    >
      <PlanSummary plan={plan} />
      {Big(plan.sent).gte(plan.amount) ? (
        <EmptyState
          icon={Check}
          title={t('done')}
          hint={t('doneHint', { day: monthDay(plan.date) })}
          action={{ label: t('again'), onPress: askToEnd }}
        />
      ) : (
        <PlanSteps plan={plan} onOpen={openStep} />
      )}
      {ending && (
        <ConfirmSheet
          title={t('endTitle')}
          text={t('endHint')}
          confirm={{ label: t('end'), busy: end.isPending, onPress: () => end.mutate() }}
          error={end.error}
          onClose={() => setEnding(false)}
        />
      )}
    </Screen>
  );
}
