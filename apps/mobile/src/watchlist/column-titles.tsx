import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RETURN_COLUMN } from '../fund/fund-row';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { nextSort, type Column, type Sort } from './sorting';

const ARROWS = { down: ArrowDown, up: ArrowUp };

interface SortProps {
  sort: Sort;
  onSort: (sort: Sort) => void;
}

function ColumnTitle({ column, sort, onSort }: SortProps & { column: Column }): ReactNode {
  const { t } = useTranslation('watchlist');
  const direction = sort?.column === column ? sort.direction : null;
  const tone = direction ? 'primary' : 'muted';
  const title = t(`columnTitle.${column}`);
  const action = `${title} ${t('sort.by', { column: t(`column.${column}`) })}`;
  return (
    <Touchable
      label={direction ? `${action} ${t(`sort.${direction}`)}` : action}
      onPress={() => onSort(nextSort(sort, column))}
      className="min-h-11 min-w-11 flex-row items-center justify-end gap-0.5"
    >
      <Caption tone={tone}>{title}</Caption>
      <Icon glyph={direction ? ARROWS[direction] : ChevronsUpDown} tone={tone} size={12} />
    </Touchable>
  );
}

interface ColumnTitlesProps extends SortProps {
  count: number;
  /** The change that stands under each NAV. */
  change: Column;
}

export function ColumnTitles({ count, change, ...sorting }: ColumnTitlesProps): ReactNode {
  const { t } = useTranslation('watchlist');
  return (
    <View className="flex-row items-center gap-1.5">
      <Caption className="flex-1">{t('count', { count })}</Caption>
      <ColumnTitle column={change} {...sorting} />
      <View className={RETURN_COLUMN}>
        <ColumnTitle column="year" {...sorting} />
      </View>
    </View>
  );
}
