import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type Action } from './Touchable';

export type Shortcut = Action & { icon: LucideIcon };

export function ShortcutGrid({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap rounded-2xl bg-card p-2">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => onPress()}
          className="w-1/4 items-center gap-1 py-2"
        >
          <View className="h-11 w-11 items-center justify-center rounded-[14px] bg-primary-tint">
            <Icon glyph={icon} tone="primary" size={22} />
          </View>
          <Text size="label" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
