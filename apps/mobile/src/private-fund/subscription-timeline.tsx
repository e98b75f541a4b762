import type { Subscription } from '@hecang/domain/private-fund/subscription.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Timeline, type TimelineStep } from '../ui/Timeline';
import { formatDeadline } from './private-format';

export function SubscriptionTimeline({ request }: { request: Subscription }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'request' });
  const today = useToday();
  const { status, createdAt, coolingEndsAt, lapsesAt, finishedAt } = request;
  const past = (title: string, at: string | null): TimelineStep[] =>
    at ? [{ title, hint: formatMoment(at, today), done: true }] : [];
  const due = (title: string, hint: 'withdrawBy' | 'callBy', at: string): TimelineStep => ({
    title,
    hint: t(hint, { moment: formatDeadline(at, today) }),
    done: false,
  });

  function laterSteps(): TimelineStep[] {
    const call = due(t('call'), 'callBy', lapsesAt);
    if (status === 'cooling') return [due(t('coolingEnds'), 'withdrawBy', coolingEndsAt), call];
    const cooled = status === 'withdrawn' ? [] : past(t('coolingEnds'), coolingEndsAt);
    if (status === 'awaitingCall') return [...cooled, call];
    return [...cooled, ...past(t(`ended.${status}`), finishedAt)];
  }

  return <Timeline steps={[...past(t('submitted'), createdAt), ...laterSteps()]} />;
}
