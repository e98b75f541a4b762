import { getGetRealReturnQueryKey, getRealReturn } from '@hecang/api-client/profit';
import type { ReturnComparison } from '@hecang/domain/insight/real-return.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoneyQuery } from '../core/api/use-money-query';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { QueryPart } from '../ui/QueryPart';
import { Text } from '../ui/Text';
import { explainGap } from './profit-words';

function Comparison(returns: ReturnComparison): ReactNode {
  const { from, to, annualised } = returns;
  const { t } = useTranslation('profit', { keyPrefix: 'real' });
  const measure = annualised ? 'annualised' : 'whole';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-3">
        {(['investor', 'funds', 'index'] as const).map((whose) => (
          <View key={whose} className="min-w-[26%] grow">
            <Caption>{t(whose === 'investor' ? measure : whose)}</Caption>
            <Return value={returns[whose]} size="heading" strong />
          </View>
        ))}
      </View>
      <Text size="label" tone="secondary">
        {explainGap(returns)}
      </Text>
      <Caption>{t(`${measure}Note`, { from, to })}</Caption>
    </View>
  );
}

export function RealReturnCard(): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'real' });
  const { period, periodChips, placeholderData } = useChartPeriod();
  const query = useMoneyQuery(
    getGetRealReturnQueryKey({ period }),
    () => getRealReturn({ period }),
    placeholderData,
  );
  return (
    <Card title={t('title')}>
      <QueryPart query={query} rows={2} bare>
        {({ comparison }) =>
          comparison ? <Comparison {...comparison} /> : <Caption>{t('empty')}</Caption>
        }
      </QueryPart>
      {periodChips}
    </Card>
  );
}
