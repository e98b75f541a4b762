import type { FixedIncomeProduct } from '@hecang/domain/deposit/fixed-income.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Caption } from '../ui/Caption';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { formatRates } from './deposit-format';
import { QuotaBar } from './quota-bar';

export function FixedIncomeRow({ product }: { product: FixedIncomeProduct }): ReactNode {
  const { t } = useTranslation(['deposit', 'core']);
  const navigation = useAppNavigation();
  const rates = formatRates(product.terms);
  const days = product.terms.map((term) => term.termDays).join(' / ');
  return (
    <TouchableRow
      onPress={() => navigation.navigate('FixedIncomeProduct', { id: product.id })}
      className="gap-2 py-4"
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text strong className="shrink">
          {product.name}
        </Text>
        <Tag label={t(`core:productRisk.${product.riskLevel}`)} />
      </View>
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text size="title" tone="rise" strong>
            {rates}
          </Text>
          <Caption>{t('rate')}</Caption>
        </View>
        <Text size="label" tone="secondary">
          {t('days', { days })} · {product.issuer}
        </Text>
      </View>
      <QuotaBar product={product} />
    </TouchableRow>
  );
}
