import type { BacktestResult } from '@hecang/domain/backtest/backtest.schema';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatProfit, formatYuan, toneOfChange } from '../format/figures';
import { Caption } from '../ui/Caption';
import { LegendChart, type Line } from '../ui/chart/LegendChart';
import { Text } from '../ui/Text';

export function ResultView({ result }: { result: BacktestResult }): ReactNode {
  const { t } = useTranslation('backtest', { keyPrefix: 'result' });
  const { from, runCount, points } = result;
  const profit = formatProfit(result.plan.profit);
  const lines = useMemo(
    (): Line[] => [
      { label: t('plan'), tone: 'primary', values: points.map((point) => point.plan) },
      { label: t('lumpSum'), tone: 'chart-gold', values: points.map((point) => point.lumpSum) },
    ],
    [t, points],
  );
  return (
    <View className="gap-3">
      <View>
        <Caption>{t('heading')}</Caption>
        <Text size="display" strong tone={toneOfChange(profit)}>
          {profit}
        </Text>
        <Caption>{t('span', { from, runCount, invested: formatYuan(result.invested) })}</Caption>
        {result.shortened && <Caption tone="gold">{t('shortened')}</Caption>}
      </View>
      <LegendChart measure="totalReturn" dates={points.map(({ date }) => date)} lines={lines} />
    </View>
  );
}
