import type { PlanStep } from '@hecang/domain/cash-need/cash-need.schema';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { formatEstimate } from '../format/amount-words';
import { formatAmount, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';

interface StepWords {
  when: string;
  title: string;
  amount: string;
  notes: string[];
}

export function useStepWords(step: PlanStep): StepWords {
  const { t } = useTranslation('cashNeed');
  const [dayText, mask] = [useDayText(), useMask()];
  const isEstimate = step.kind === 'redeem' || step.kind === 'proceeds';
  const amount = mask(isEstimate ? formatEstimate(step.amount) : formatYuan(step.amount));
  if (!('isDue' in step)) {
    const title = t(`step.${step.kind}`, { name: step.name });
    return { when: dayText(step.date), title, amount, notes: [t('step.automatic')] };
  }
  const hours = (['after', 'before'] as const).flatMap((bound) =>
    step[bound] ? t(`step.${bound}`, { time: step[bound] }) : [],
  );
  const when = dayText(step.date) + hours.join('、');
  const day = dayText(step.arrivalDate);
  if (step.kind === 'withdraw') {
    return { when, title: t(`step.${step.speed}`), amount, notes: [t('step.bank', { day })] };
  }
  const fee = Big(step.fee).gt(0)
    ? t('step.fee', { fee: mask(formatYuan(step.fee)) })
    : t('step.noFee');
  const notes = [
    t('step.sale', { units: mask(formatAmount(step.units)), nav: step.nav }),
    `${t(`step.${step.destination}`, { day })} · ${fee}`,
  ];
  return { when, title: t('step.redeem', { name: step.fundName }), amount, notes };
}
