import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const TINTS = {
  primary: 'bg-primary-tint',
  gold: 'bg-gold-tint',
  danger: 'bg-danger-tint',
  secondary: 'bg-page',
};
export type TintedTone = keyof typeof TINTS;

export function Tag({ label, tone = 'primary' }: { label: string; tone?: TintedTone }): ReactNode {
  return (
    <View className={`rounded px-1.5 ${TINTS[tone]}`}>
      <Text size="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
