import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { SPAN_UNITS } from '@hecang/domain/insight/span.rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Profit } from '../ui/Change';
import { ChipGroup } from '../ui/Chip';
import { Heading } from '../ui/Heading';
import { IconButton } from '../ui/IconButton';
import { QueryPart } from '../ui/QueryPart';
import { ProfitGrid } from './profit-grid';
import { SourcesCard } from './sources-card';
import { PAGE_UNITS, useProfitCalendar, type CalendarState } from './use-profit-calendar';

const ARROWS = { previous: ChevronLeft, next: ChevronRight };

function PageHeader({ unit, page, turn, profits }: CalendarState): ReactNode {
  const { t } = useTranslation('profit');
  const pageUnit = PAGE_UNITS[unit];
  const arrow = (way: keyof typeof ARROWS): ReactNode =>
    pageUnit && (
      <IconButton
        icon={ARROWS[way]}
        size={18}
        label={t(`${way}.${pageUnit}`)}
        tone={turn[way] ? 'ink' : 'chart-grey'}
        disabled={!turn[way]}
        onPress={turn[way]}
        className="-mx-2"
      />
    );
  return (
    <View className="-mt-2 min-h-11 flex-row flex-wrap items-center">
      {arrow('previous')}
      <Heading>{page.name}</Heading>
      {arrow('next')}
      <Profit value={profits.data?.total} size="heading" strong className="grow text-right" />
    </View>
  );
}

export function ProfitCalendar({
  startAt,
  fundCode,
}: {
  startAt: BusinessDate;
  fundCode?: string;
}): ReactNode {
  const { t } = useTranslation('profit');
  const calendar = useProfitCalendar(startAt, fundCode);
  const options = SPAN_UNITS.map((value) => ({ value, label: t(`unit.${value}`) }));
  return (
    <>
      <View className="-my-1.5">
        <ChipGroup
          label={t('units')}
          options={options}
          value={calendar.unit}
          onChange={calendar.showUnit}
        />
      </View>
      <Card>
        <PageHeader {...calendar} />
        <QueryPart query={calendar.profits} bare>
          {(profits) => <ProfitGrid calendar={calendar} profits={profits} />}
        </QueryPart>
      </Card>
      <SourcesCard period={calendar.opened} fundCode={fundCode} />
    </>
  );
}
