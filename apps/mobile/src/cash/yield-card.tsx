import { useListCashYields } from '@hecang/api-client/cash';
import type { CashYield } from '@hecang/domain/cash/cash-yield.schema';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastWhileLoading } from '../core/api/use-last-while-loading';
import { formatNav, formatPercent, formatYield } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { TrendChart } from '../ui/chart/TrendChart';
import { ChipGroup } from '../ui/Chip';
import { QueryPart } from '../ui/QueryPart';
import { Text } from '../ui/Text';

const PERIODS = ['month', 'year'] as const;

/** Children stand at the end of the title's line. */
function YieldHistory({ days, children }: PropsWithChildren<{ days: CashYield[] }>): ReactNode {
  const { t } = useTranslation('cash');
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const line = useMemo(() => {
    const values = days.map((day) =>
      day.sevenDayYield === null ? null : Number(day.sevenDayYield),
    );
    return { dates: days.map((day) => day.date), series: [{ tone: 'primary' as const, values }] };
  }, [days]);
  const day = days.at(scrubbed ?? -1);
  return (
    <Card>
      <View className="-mt-2 flex-row flex-wrap items-center justify-between">
        <Text size="heading" strong>
          {t('sevenDayYield')}{' '}
          <Text size="heading" tone="rise" strong>
            {formatYield(day?.sevenDayYield)}
          </Text>
        </Text>
        {children}
      </View>
      <Caption className="mb-1.5">
        {day
          ? t('chart.day', { date: day.date, income: formatNav(day.incomePer10k) })
          : t('chart.empty')}
      </Caption>
      {day && (
        <TrendChart
          {...line}
          label={t('chart.label')}
          formatValue={formatPercent}
          onScrub={setScrubbed}
        />
      )}
    </Card>
  );
}

export function YieldCard(): ReactNode {
  const { t } = useTranslation('cash', { keyPrefix: 'chart' });
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const placeholderData = useLastWhileLoading();
  const yields = useListCashYields({ period }, { query: { placeholderData } });
  const options = PERIODS.map((value) => ({ value, label: t(value) }));
  return (
    <QueryPart query={yields}>
      {({ items }) => (
        <YieldHistory days={items}>
          <ChipGroup
            label={t('period')}
            on="chart"
            options={options}
            value={period}
            onChange={setPeriod}
          />
        </YieldHistory>
      )}
    </QueryPart>
  );
}
