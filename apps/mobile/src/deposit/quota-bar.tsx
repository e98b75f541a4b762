import { purchaseFault, soldPercent } from '@hecang/domain/deposit/deposit.rules';
import type { FixedIncomeProduct } from '@hecang/domain/deposit/fixed-income.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../format/figures';
import { Caption } from '../ui/Caption';

export function QuotaBar({ product }: { product: FixedIncomeProduct }): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'fixed' });
  return (
    <View className="gap-1">
      <View className="h-1 overflow-hidden rounded-full bg-rule">
        <View className="h-1 bg-chart-gold" style={{ width: `${soldPercent(product)}%` }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Caption>{t('minimum', { amount: formatYuan(product.minAmount) })}</Caption>
        <Caption>
          {purchaseFault(product)?.reason ??
            t('remaining', { amount: formatYuan(product.remaining) })}
        </Caption>
      </View>
    </View>
  );
}
