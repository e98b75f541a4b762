import { FAILURES_TO_PAUSE } from '@hecang/domain/plan/pause.rules';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { FundName } from '../ui/FundTitle';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { formatSchedule } from './plan-draft';
import { usePlanDays } from './use-plan-days';

const STATUS_TONES = { active: 'primary', paused: 'gold', ended: 'secondary' } as const;

function useOutlook({ status, nextRun, resumeRule: { type, value }, failures }: Plan): string {
  const { t } = useTranslation('plan', { keyPrefix: 'outlook' });
  const { tradingDayFrom } = usePlanDays();
  if (nextRun) return t('active', { day: tradingDayFrom(nextRun) });
  if (status === 'ended') return t('ended');
  if (value === null) return failures >= FAILURES_TO_PAUSE ? t('short', { failures }) : t('manual');
  return type === 'date'
    ? t('date', { day: tradingDayFrom(value) })
    : t('navBelow', { nav: value });
}

/** What a plan buys, how often, and what happens next. */
export function PlanSummary({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactNode {
  const { t } = useTranslation('plan');
  const terms = `${formatSchedule(plan)} ${useMask()(formatYuan(plan.amount))}`;
  const status = t(`status.${plan.status}`);
  const outlook = useOutlook(plan);
  return (
    <TouchableRow onPress={onPress} className="gap-0.5 py-4">
      <View className="flex-row items-center justify-between gap-3">
        <FundName name={plan.fundName} />
        <Tag label={status} tone={STATUS_TONES[plan.status]} />
      </View>
      <Text size="heading" strong tone={plan.status === 'ended' ? 'muted' : 'ink'}>
        {terms}
      </Text>
      <Caption>{outlook}</Caption>
    </TouchableRow>
  );
}
