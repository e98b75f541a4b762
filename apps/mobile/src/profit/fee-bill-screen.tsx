import { spanAround, spansOver } from '@hecang/domain/insight/span.rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../core/time/business-time';
import { ChipGroup } from '../ui/Chip';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { FeeBillCards } from './fee-bill-cards';
import { cellName } from './profit-words';
import { useFeeBill } from './use-fee-bill';

export function FeeBillScreen(): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'fees' });
  const today = useToday();
  const thisYear = spanAround(today, 'yearly');
  const [newYearsDay, choose] = useState(thisYear.from);
  const firstDate = useFeeBill(thisYear).data?.firstDate ?? today;
  const options = spansOver({ from: firstDate, to: today }, 'yearly')
    .map(({ from }) => ({ value: from, label: cellName(from, 'yearly') }))
    .reverse();
  return (
    <Screen title={t('title')} scroll={false}>
      <ChipGroup label={t('years')} options={options} value={newYearsDay} onChange={choose} />
      <QueryView query={useFeeBill(spanAround(newYearsDay, 'yearly'))}>
        {(bill) => <FeeBillCards bill={bill} year={newYearsDay.slice(0, 4)} />}
      </QueryView>
    </Screen>
  );
}
