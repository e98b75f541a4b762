import { getAssetsChart, getGetAssetsChartQueryKey } from '@hecang/api-client/assets';
import type { AssetPoint } from '@hecang/domain/insight/profit.schema';
import Big from 'big.js';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoneyQuery } from '../core/api/use-money-query';
import { formatAmount } from '../format/figures';
import { Amount, useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Profit } from '../ui/Change';
import { LegendKey } from '../ui/chart/LegendChart';
import { TrendChart } from '../ui/chart/TrendChart';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { QueryPart } from '../ui/QueryPart';
import { roundAmount } from './profit-words';

const LINES = [
  { figure: 'assets', tone: 'primary' },
  { figure: 'invested', tone: 'chart-gold' },
] as const;

function Curve({ points }: { points: readonly AssetPoint[] }): ReactNode {
  const { t } = useTranslation(['profit', 'assets']);
  const mask = useMask();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const series = useMemo(
    () =>
      LINES.map(({ figure, tone }) => ({
        tone,
        values: points.map((point) => Number(point[figure])),
      })),
    [points],
  );
  const shown = points[scrubbed ?? -1] ?? points.at(-1);
  if (!shown || points.length < 2)
    return <Caption className="py-16 text-center">{t('curve.tooShort')}</Caption>;
  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        {LINES.map(({ figure, tone }) => (
          <View key={figure} className="flex-1">
            <LegendKey tone={tone} label={t(`curve.${figure}`)} />
            <Amount strong>{formatAmount(shown[figure])}</Amount>
          </View>
        ))}
      </View>
      <TrendChart
        label={t('curve.title')}
        dates={points.map((point) => point.date)}
        series={series}
        formatValue={(value) => mask(roundAmount(value))}
        onScrub={setScrubbed}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        <Caption>{`${shown.date} ${t('assets:totalProfit')}`}</Caption>
        <Profit value={Big(shown.assets).minus(shown.invested).toFixed()} size="caption" strong />
      </View>
    </View>
  );
}

export function AssetsCurveCard(): ReactNode {
  const { t } = useTranslation('profit');
  const { period, periodChips, placeholderData } = useChartPeriod();
  const query = useMoneyQuery(
    getGetAssetsChartQueryKey({ period }),
    () => getAssetsChart({ period }),
    placeholderData,
  );
  return (
    <Card title={t('curve.title')}>
      <QueryPart query={query} bare>
        {({ items }) => <Curve points={items} />}
      </QueryPart>
      {periodChips}
    </Card>
  );
}
