import type { FundDay } from '@hecang/domain/fund/fund-history.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNav, formatYield } from '../format/figures';
import { useNarrow } from '../theme/use-narrow';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { TableHead, TableRow } from '../ui/Table';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { describeDistribution } from './fund-formats';

const SHARES = [10, 7, 7, 8];
const NAV_COLUMNS = ['nav', 'accumulatedNav', 'dayChange'] as const;
const MONEY_COLUMNS = ['incomePer10k', 'sevenDayYield'] as const;

export function DayColumns({ isMoney }: { isMoney: boolean }): ReactNode {
  const { t } = useTranslation('fund');
  const figures = (isMoney ? MONEY_COLUMNS : NAV_COLUMNS).map((column) => t(`figure.${column}`));
  return <TableHead shares={SHARES} titles={[t('history.date'), ...figures]} />;
}

export function DayRow({ day }: { day: FundDay }): ReactNode {
  const isMoney = day.incomePer10k !== null;
  const size = useNarrow() ? 'caption' : 'label';
  return (
    <View>
      <TableRow shares={SHARES}>
        <Caption tone="secondary">{day.date}</Caption>
        <Text size={size}>{formatNav(day.incomePer10k ?? day.nav)}</Text>
        <Text size={size}>
          {isMoney ? formatYield(day.sevenDayYield) : formatNav(day.accumulatedNav)}
        </Text>
        {!isMoney && <Return value={day.dayChange} size={size} strong />}
      </TableRow>
      {day.distribution && (
        <View className="items-start pb-2">
          <Tag tone="gold" label={describeDistribution(day.distribution)} />
        </View>
      )}
    </View>
  );
}
