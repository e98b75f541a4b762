import { CHART_PERIODS, type ChartPeriod } from '@hecang/domain/fund/period.rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLastWhileLoading } from '../../core/api/use-last-while-loading';
import { useNarrow } from '../../theme/use-narrow';
import { ChipGroup } from '../Chip';
import { DropdownChip } from '../DropdownChip';

/** As many as fit on one line. A menu holds the other periods. */
const CHIPS: readonly ChartPeriod[] = ['month', 'quarter', 'year', 'threeYear'];
const FEWER_CHIPS: readonly ChartPeriod[] = ['month', 'year', 'threeYear'];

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
  const onChips = useNarrow() ? FEWER_CHIPS : CHIPS;
  const options = CHART_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }));
  const choice = { label: t('chart.period'), value: period, onChange: setPeriod };
  const isInMenu = !onChips.includes(period);
  const periodChips = (
    <View className="-mb-2 mt-1 flex-row">
      <View className="shrink grow-[3]">
        <ChipGroup
          {...choice}
          on="chart"
          options={options.filter(({ value }) => onChips.includes(value))}
        />
      </View>
      <View className="grow" />
      <DropdownChip
        {...choice}
        alignEnd
        text={t(isInMenu ? `period.${period}` : 'more')}
        active={isInMenu}
        options={options.filter(({ value }) => !onChips.includes(value))}
      />
    </View>
  );
  return { period, periodChips, placeholderData: useLastWhileLoading() };
}
