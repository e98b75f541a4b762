import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The words of a hero card that has no figure to show. */
export function HeroPitch({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text size="title" tone="on-hero" strong>
        {title}
      </Text>
      <Text size="label" tone="on-hero-soft">
        {hint}
      </Text>
    </View>
  );
}
