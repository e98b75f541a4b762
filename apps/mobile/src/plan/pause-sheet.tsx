import { pausePlan } from '@hecang/api-client/plan-change';
import { addMonths } from '@hecang/domain/calendar/business-date';
import { reasonNoThreshold, resumeDateRange } from '@hecang/domain/plan/pause.rules';
import {
  resumeRuleRequestSchema,
  type ResumeRuleRequest,
} from '@hecang/domain/plan/plan-request.schema';
import type { PlanDetail } from '@hecang/domain/plan/plan.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatNav } from '../format/figures';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { DateRow } from '../ui/DateRow';
import { RadioList } from '../ui/RadioList';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { usePlanChange } from './show-plan';
import { usePlanDays } from './use-plan-days';

export function PauseSheet({
  plan,
  onClose,
}: {
  plan: PlanDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'pause' });
  const today = useToday();
  const days = usePlanDays();
  const stored = { ...plan.resumeRule, value: plan.resumeRule.value ?? '' };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(resumeRuleRequestSchema),
    defaultValues: stored,
  });
  const [type, value] = useWatch({ control, name: ['type', 'value'] });
  const pause = usePlanChange(
    (resumeRule: ResumeRuleRequest) => pausePlan(plan.id, { resumeRule }),
    onClose,
  );
  const submit = handleSubmit((rule) => pause.mutate(rule));
  const noThreshold = reasonNoThreshold(plan.fund);

  function choose(chosen: typeof type): void {
    if (chosen === type) return;
    const fresh = { type: chosen, value: chosen === 'date' ? addMonths(today, 1) : '' };
    reset(chosen === stored.type ? stored : fresh);
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <RadioList
        label={t('title')}
        options={[
          { value: 'manual', label: t('rules.manual') },
          { value: 'date', label: t('rules.date') },
          {
            value: 'navBelow',
            label: t('rules.navBelow'),
            hint: noThreshold ?? t('navHint', { nav: formatNav(plan.fund.nav) }),
            disabled: noThreshold !== null,
          },
        ]}
        value={type}
        onChange={choose}
      />
      {type === 'date' && (
        <View className="rounded-xl bg-page px-3 pb-3">
          <DateRow
            label={t('date')}
            value={value}
            {...resumeDateRange(today)}
            onChange={(date) => reset({ type, value: date })}
          />
          <Caption>
            {t('dateOutlook', {
              resumes: days.tradingDayFrom(value),
              run: days.runOnResuming(plan, value),
            })}
          </Caption>
        </View>
      )}
      {type === 'navBelow' && (
        <TextField
          control={control}
          name="value"
          label={t('nav')}
          inputMode="decimal"
          maxLength={12}
          autoFocus
          onSubmitEditing={() => submit()}
        />
      )}
      <FailureBanner error={pause.error} />
      <Button
        label={t(plan.status === 'active' ? 'confirm' : 'save')}
        busy={pause.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
