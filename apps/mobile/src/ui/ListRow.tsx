import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Tag } from './Tag';
import { Text } from './Text';
import { TouchableRow, type Action } from './Touchable';

export const ROW = 'min-h-[52px] flex-row items-center gap-3 py-3';

export interface RowWords {
  label: string;
  hint?: string;
  tag?: string;
}

export function RowLabel({ label, hint, tag }: RowWords): ReactNode {
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-1.5">
        <Text className="shrink">{label}</Text>
        {tag !== undefined && <Tag label={tag} tone="gold" />}
      </View>
      {hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

interface ListRowProps extends Action, RowWords {
  icon?: LucideIcon;
  value?: string;
}

/** A row that leads to another screen. */
export function ListRow({ icon, value, onPress, ...words }: ListRowProps): ReactNode {
  return (
    <TouchableRow onPress={() => onPress()} className={ROW}>
      {icon && <Icon glyph={icon} tone="primary" />}
      <RowLabel {...words} />
      {value !== undefined && (
        <Text size="label" tone="secondary" className="max-w-[55%] text-right">
          {value}
        </Text>
      )}
      <Icon glyph={ChevronRight} tone="muted" size={18} />
    </TouchableRow>
  );
}
