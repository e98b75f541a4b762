import { addDays } from '@hecang/domain/calendar/business-date';
import { periodStart } from '@hecang/domain/fund/period.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { QueryPart } from '../ui/QueryPart';
import { useFeeBill } from './use-fee-bill';

export function FeeSummaryCard(): ReactNode {
  const { t } = useTranslation(['profit', 'assets']);
  const { navigate } = useAppNavigation();
  const mask = useMask();
  const query = useFeeBill({ from: addDays(periodStart('year', useToday()), 1) });
  return (
    <Card
      title={t('fees.title')}
      more={{ label: t('assets:all'), onPress: () => navigate('FeeBill') }}
    >
      <QueryPart query={query} rows={1} bare>
        {({ paid, saved }) => (
          <>
            <Fact label={t('fees.paidInLastYear')} value={mask(formatYuan(paid))} />
            <Fact label={t('fees.saved')} value={mask(formatYuan(saved))} tone="gold" />
          </>
        )}
      </QueryPart>
    </Card>
  );
}
