import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatPercent } from '../format/figures';
import { Card, Divided } from '../ui/Card';
import { TypeAllocationBar } from '../ui/chart/TypeAllocationBar';
import { FundTitle } from '../ui/FundTitle';
import { ROW } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

export function CompositionCard({ funds }: Pick<PortfolioDetail, 'funds'>): ReactNode {
  const { t } = useTranslation(['portfolio', 'fund']);
  const { push } = useAppNavigation();
  return (
    <Card title={t('detail.composition')} className="pb-1">
      <View className="py-1">
        <TypeAllocationBar parts={funds.map(({ type, weight }) => ({ type, amount: weight }))} />
      </View>
      <Divided>
        {funds.map((fund) => (
          <TouchableRow
            key={fund.code}
            onPress={() => push('FundDetail', { code: fund.code })}
            className={ROW}
          >
            <FundTitle fund={fund}>
              {fund.status !== 'open' && (
                <Tag label={t(`fund:status.${fund.status}`)} tone="gold" />
              )}
            </FundTitle>
            <Text strong>{formatPercent(fund.weight)}</Text>
          </TouchableRow>
        ))}
      </Divided>
    </Card>
  );
}
