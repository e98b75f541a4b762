import { useGetIndexChart } from '@hecang/api-client/market-index';
import type { IndexChart } from '@hecang/domain/fund/fund-history.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount, formatProfit, formatReturn, toneOfChange } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { LegendChart } from '../ui/chart/LegendChart';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { Heading } from '../ui/Heading';
import { QueryPart } from '../ui/QueryPart';
import { Text } from '../ui/Text';
import { CodeAndTime } from './code-and-time';
import { useIndexQuotes } from './use-index-quotes';

function LatestLevel({ code }: { code: string }): ReactNode {
  const index = useIndexQuotes().data?.items.find((each) => each.code === code);
  if (!index) return null;
  const points = formatProfit(index.pointChange);
  const tone = toneOfChange(points);
  return (
    <View className="mb-3">
      <Heading>{index.name}</Heading>
      <CodeAndTime index={index} />
      <View className="mt-1 flex-row flex-wrap items-baseline gap-x-3">
        <Text size="display" tone={tone} strong>
          {formatAmount(index.level)}
        </Text>
        <Text tone={tone} strong>
          {points} {formatReturn(index.change)}
        </Text>
      </View>
    </View>
  );
}

function IndexTrend({ points }: IndexChart): ReactNode {
  const { t } = useTranslation('marketIndex');
  return (
    <LegendChart
      measure="level"
      dates={points.map(({ date }) => date)}
      lines={[{ label: t('close'), tone: 'primary', values: points.map(({ close }) => close) }]}
      renderNote={(scrubbed) => (
        <Caption>
          {t('periodChange')}{' '}
          <Return value={points.at(scrubbed ?? -1)?.totalReturn} size="caption" strong />
        </Caption>
      )}
    />
  );
}

export function IndexCard({ code }: { code: string }): ReactNode {
  const { period, periodChips, placeholderData } = useChartPeriod();
  const query = useGetIndexChart(code, { period }, { query: { placeholderData } });
  return (
    <Card>
      <LatestLevel code={code} />
      <QueryPart query={query} bare>
        {(chart) => <IndexTrend {...chart} />}
      </QueryPart>
      {periodChips}
    </Card>
  );
}
