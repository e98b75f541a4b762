import { CHART_PERIODS, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastWhileLoading } from '../../core/api/use-last-while-loading';
import { ChipGroup } from '../Chip';

interface PeriodChoice {
  period: ChartPeriod;
  /** Goes at the foot of the chart's card. */
  periodChips: ReactNode;
  /** For the chart's query: one period stays on screen while the next loads, if it can load. */
  placeholderData: typeof keepPreviousData | undefined;
}

export function useChartPeriod(): PeriodChoice {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ChartPeriod>('year');
  const options = CHART_PERIODS.map((value) => ({ value, label: t(`shortPeriod.${value}`) }));
  const periodChips = (
    <View className="-mb-2 mt-1">
      <ChipGroup
        on="chart"
        label={t('chart.period')}
        options={options}
        value={period}
        onChange={setPeriod}
      />
    </View>
  );
  return { period, periodChips, placeholderData: useLastWhileLoading() };
}
