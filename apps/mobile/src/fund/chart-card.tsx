import { useGetFundChart } from '@hecang/api-client/fund';
import { useListIndexQuotes } from '@hecang/api-client/market-index';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { ChipGroup } from '../ui/Chip';
import { DropdownChip } from '../ui/DropdownChip';
import { QueryPart } from '../ui/QueryPart';
import type { ChoiceProps } from '../ui/RadioList';
import { FundTrend, type ChartView } from './fund-trend';

const NAV_VIEWS = ['totalReturn', 'nav'] as const;
const MONEY_VIEWS = ['sevenDayYield', 'totalReturn'] as const;

function BenchmarkMenu(props: Pick<ChoiceProps<string>, 'value' | 'onChange'>): ReactNode {
  const label = useTranslation('fund').t('chart.benchmark');
  const { data: options = [] } = useListIndexQuotes({
    query: {
      // Only the names are wanted, so a new quote calls for no read.
      enabled: (query) => !query.state.data,
      select: ({ items }) => items.map(({ code, name }) => ({ value: code, label: name })),
    },
  });
  return (
    options.length > 0 && (
      <DropdownChip on="card" alignEnd label={label} text={label} options={options} {...props} />
    )
  );
}

export function ChartCard({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const views = fund.type === 'money' ? MONEY_VIEWS : NAV_VIEWS;
  const [view, setView] = useState<ChartView>(views[0]);
  const { period, periodChips, placeholderData } = useChartPeriod();
  const [index, setIndex] = useState<string>();
  const query = useGetFundChart(fund.code, { period, index }, { query: { placeholderData } });
  return (
    <Card>
      <View className="-mt-2 mb-1 flex-row flex-wrap justify-between">
        <ChipGroup
          on="chart"
          label={t('chart.view')}
          options={views.map((value) => ({ value, label: t(`figure.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'totalReturn' && (
          <BenchmarkMenu value={query.data?.index?.code} onChange={setIndex} />
        )}
      </View>
      <QueryPart query={query} bare>
        {(chart) => <FundTrend code={fund.code} chart={chart} view={view} />}
      </QueryPart>
      {periodChips}
    </Card>
  );
}
