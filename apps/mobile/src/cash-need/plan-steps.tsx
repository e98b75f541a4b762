import type { CashPlan, PlanStep } from '@hecang/domain/cash-need/cash-need.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { RowsCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import type { OpenStep } from './use-open-step';
import { useStepWords } from './use-step-words';

interface StepProps {
  step: PlanStep;
  onOpen: OpenStep;
}

function StepButton({ step, onOpen }: StepProps): ReactNode {
  const { t } = useTranslation('cashNeed', { keyPrefix: 'step' });
  const disabled = useTradingBlock() !== null;
  if (!('isDue' in step)) return null;
  const action = { disabled, onPress: () => onOpen(step) };
  if (!step.isDue) return <TextButton {...action} label={t('preview')} tone="muted" chevron />;
  return <Button {...action} label={t(`open.${step.kind}`)} variant="secondary" compact />;
}

function StepRow({ number, step, onOpen }: StepProps & { number: number }): ReactNode {
  const { when, title, amount, notes } = useStepWords(step);
  const isDue = 'isDue' in step && step.isDue;
  return (
    <View className="flex-row gap-3 py-3">
      <View
        className={`h-6 min-w-6 items-center justify-center rounded-full ${isDue ? 'bg-primary' : 'bg-page'}`}
      >
        <Text size="caption" tone={isDue ? 'on-primary' : 'secondary'} strong>
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text size="label" tone={isDue ? 'primary' : 'secondary'} strong>
          {when}
        </Text>
        <Text>{title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text size="heading" strong>
            {amount}
          </Text>
          <StepButton step={step} onOpen={onOpen} />
        </View>
        {notes.map((note) => (
          <Caption key={note}>{note}</Caption>
        ))}
      </View>
    </View>
  );
}

export function PlanSteps({ plan, onOpen }: { plan: CashPlan; onOpen: OpenStep }): ReactNode {
  const { t } = useTranslation('cashNeed');
  const { steps } = plan;
  return (
    <>
      {steps.length > 0 && (
        <RowsCard>
          {steps.map((step, index) => (
            <StepRow key={index} number={index + 1} step={step} onOpen={onOpen} />
          ))}
        </RowsCard>
      )}
      {steps.some(({ kind }) => kind === 'redeem') && <Footnote text={t('estimates')} />}
      {!plan.isProvenCheapest && <Footnote text={t('unproven')} />}
      <Footnote text={t('scope')} />
    </>
  );
}
