import type { Portfolio } from '@hecang/domain/portfolio/portfolio.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent, formatYuan } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { Heading } from '../ui/Heading';
import { Stat } from '../ui/Stat';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function PortfolioSummaryCard({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useTranslation(['portfolio', 'core']);
  const minimum = t('detail.minimum', { amount: formatYuan(portfolio.minAmount) });
  return (
    <Card className="gap-1">
      <Heading>{portfolio.name}</Heading>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Caption>{portfolio.institution}</Caption>
        <Tag label={t(`core:productRisk.${portfolio.riskLevel}`)} />
        <Tag label={minimum} tone="secondary" />
      </View>
      <View className="my-1 flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
        <Stat label={t('figure.total')}>
          <Return value={portfolio.totalReturn} size="display" strong />
        </Stat>
        <View className="flex-row gap-5">
          <Stat label={t('figure.year')}>
            <Return value={portfolio.yearReturn} size="heading" strong />
          </Stat>
          <Stat label={t('figure.drawdown')}>
            <Text size="heading" strong>
              {formatPercent(portfolio.maxDrawdown)}
            </Text>
          </Stat>
        </View>
      </View>
      <Text size="label" tone="secondary">
        {portfolio.description}
      </Text>
    </Card>
  );
}
