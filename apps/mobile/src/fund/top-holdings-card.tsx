import type { TopHolding } from '@hecang/domain/fund/fund.schema';
import { sum } from '@hecang/domain/number/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

/** Takes the largest first. */
export function TopHoldingsCard({ holdings }: { holdings: TopHolding[] }): ReactNode {
  const { t } = useTranslation(['fund', 'core']);
  const [largest] = holdings;
  if (!largest) return null;
  const total = sum(holdings.map(({ weight }) => weight)).toFixed();
  return (
    <Card title={t('holdings.title')}>
      {holdings.map(({ securityCode, securityName, weight }) => (
        <View key={securityCode} className="flex-row items-center gap-2 py-1.5">
          <Text size="label" className="flex-1">
            {securityName} <Caption>{securityCode}</Caption>
          </Text>
          <View className="h-1.5 w-1/5 rounded-full bg-page">
            <View
              className="h-1.5 rounded-full bg-chart-blue"
              style={{ width: `${(Number(weight) / Number(largest.weight)) * 100 || 0}%` }}
            />
          </View>
          <Text size="label" className="min-w-14 text-right">
            {formatPercent(weight)}
          </Text>
        </View>
      ))}
      <View className="mt-2 border-t border-rule pt-2">
        <Fact label={t('holdings.total')} value={formatPercent(total)} strong />
        {largest.reportDate !== null && (
          <Caption>{t('core:asOf', { date: largest.reportDate })}</Caption>
        )}
      </View>
    </Card>
  );
}
