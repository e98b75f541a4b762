import { endPlan, resumePlan, skipPlanRun } from '@hecang/api-client/plan-change';
import type { PlanDetail } from '@hecang/domain/plan/plan.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Footnote } from '../ui/Footnote';
import { TextButton } from '../ui/TextButton';
import type { Action } from '../ui/Touchable';
import { PauseSheet } from './pause-sheet';
import { usePlanChange } from './show-plan';
import { usePlanDays } from './use-plan-days';

type Step = 'skip' | 'resume' | 'end';

function StepSheet({
  plan,
  step,
  onClose,
}: {
  plan: PlanDetail;
  step: Step;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('plan');
  const days = usePlanDays();
  const date = plan.nextRun ?? plan.dueOn;
  const calls = {
    skip: () => skipPlanRun(plan.id, { date }),
    resume: () => resumePlan(plan.id),
    end: () => endPlan(plan.id),
  };
  const { mutate, error, isPending } = usePlanChange(calls[step], onClose);
  const run = step === 'skip' ? days.runAfter(plan, date) : days.runOnResuming(plan);
  return (
    <ConfirmSheet
      title={t(`${step}.title`)}
      text={t(`${step}.text`, { day: days.tradingDayFrom(date), run })}
      confirm={{
        label: t(`${step}.confirm`),
        variant: step === 'end' ? 'danger' : 'primary',
        busy: isPending,
        onPress: mutate,
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export function PlanActions({ plan }: { plan: PlanDetail }): ReactNode {
  const { t } = useTranslation('plan');
  const block = useTradingBlock();
  const [open, setOpen] = useState<Step | 'pause'>();
  const close = (): void => setOpen(undefined);
  const opening = (step: Step | 'pause'): Action & { disabled: boolean } => ({
    label: t(`${step}.action`),
    disabled: block !== null,
    onPress: () => setOpen(step),
  });
  const [lesser, main] =
    plan.status === 'active'
      ? [opening('skip'), opening('pause')]
      : [{ ...opening('pause'), label: t('pause.change') }, opening('resume')];
  return (
    <>
      {block !== null && <Footnote text={block} />}
      <View className="flex-row items-center gap-2">
        <TextButton {...opening('end')} tone="secondary" />
        <Button {...lesser} variant="secondary" className="shrink grow" />
        <Button {...main} className="min-w-24 shrink grow" />
      </View>
      {open === 'pause' ? (
        <PauseSheet plan={plan} onClose={close} />
      ) : (
        open && <StepSheet plan={plan} step={open} onClose={close} />
      )}
    </>
  );
}
