import type { Holding } from '@hecang/domain/holding/holding.schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAmount, type Figure } from '../format/figures';
import { useNarrow } from '../theme/use-narrow';
import { Amount } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { Profit, Return } from '../ui/Change';
import { FundName } from '../ui/FundTitle';
import { Tag } from '../ui/Tag';
import { TouchableRow } from '../ui/Touchable';

const PROFIT_COLUMN = 'min-w-[84px] items-end';

export function PositionColumns(titles: {
  name: string;
  value?: string;
  profit: string;
}): ReactNode {
  return (
    <View className="flex-row gap-1.5 pt-3">
      <Caption className="flex-1">{titles.name}</Caption>
      <Caption>{titles.value}</Caption>
      <View className={PROFIT_COLUMN}>
        <Caption>{titles.profit}</Caption>
      </View>
    </View>
  );
}

export interface PositionRowProps {
  name: string;
  tag?: string;
  profit: Figure;
  /** Absent for something that was sold. */
  held?: Pick<Holding, 'cost' | 'marketValue' | 'holdingReturn'>;
  onPress: () => void;
}

export function PositionRow({ name, tag, profit, held, onPress }: PositionRowProps): ReactNode {
  // Beside two figures, a name would keep only its first few characters.
  const isStacked = useNarrow() && held !== undefined;
  return (
    <TouchableRow onPress={onPress} className="py-3">
      {isStacked && <FundName name={name} />}
      <View className="flex-row items-center gap-1.5">
        <View className="flex-1">
          {!isStacked && <FundName name={name} />}
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {held && (
              <Amount size="caption" tone="muted">
                {formatAmount(held.cost)}
              </Amount>
            )}
            {tag !== undefined && <Tag label={tag} tone="gold" />}
          </View>
        </View>
        {held && (
          <Amount size="label" strong>
            {formatAmount(held.marketValue)}
          </Amount>
        )}
        <View className={PROFIT_COLUMN}>
          <Profit value={profit} size="label" strong />
          {held && <Return value={held.holdingReturn} size="caption" />}
        </View>
      </View>
    </TouchableRow>
  );
}
