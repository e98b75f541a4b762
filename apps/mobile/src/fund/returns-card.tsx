import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { Fact } from '../ui/Fact';
import { TableHead, TableRow } from '../ui/Table';
import { Text } from '../ui/Text';
import { formatRank } from './fund-formats';

const SHARES = [7, 8, 8, 9];

export function ReturnsCard({ fund }: { fund: FundDetail }): ReactNode {
  const { t } = useTranslation('fund');
  return (
    <Card title={t('returns.title')}>
      <TableHead
        shares={SHARES}
        titles={[t('returns.period'), t('returns.gain'), t('returns.average'), t('returns.rank')]}
      />
      {RETURN_PERIODS.map((period) => (
        <TableRow key={period} shares={SHARES}>
          <Text size="label" tone="secondary">
            {t(`period.${period}`)}
          </Text>
          <Return value={fund.returns[period]} size="label" strong />
          <Return value={fund.typeAverages[period]} size="caption" />
          <Caption tone="ink">{formatRank(fund.ranks[period], fund.rankedCounts[period])}</Caption>
        </TableRow>
      ))}
      <View className="mt-1 border-t border-rule py-2">
        <Fact label={t('returns.drawdown')} value={formatPercent(fund.maxDrawdown)} />
        <Fact label={t('returns.volatility')} value={formatPercent(fund.volatility)} />
      </View>
      <Caption>{t('returns.note')}</Caption>
    </Card>
  );
}
