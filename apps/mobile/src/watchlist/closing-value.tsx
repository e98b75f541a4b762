import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNav } from '../format/figures';
import { formatNavDate } from '../fund/fund-formats';
import { LatestValue } from '../fund/latest-value';
import { useNarrow } from '../theme/use-narrow';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { Text } from '../ui/Text';

/** Outside trading hours, a NAV stands over its own day's change. */
export function ClosingValue({ fund }: { fund: Fund }): ReactNode {
  const narrow = useNarrow();
  if (fund.type === 'money') return <LatestValue fund={fund} />;
  return (
    <View className="items-end gap-0.5">
      <Text size="label">{formatNav(fund.nav)}</Text>
      <View className={narrow ? 'items-end' : 'flex-row gap-1'}>
        <Caption>{formatNavDate(fund.navDate)}</Caption>
        <Return value={fund.dayChange} size="caption" />
      </View>
    </View>
  );
}
