import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function StepBar({
  labels,
  current,
}: {
  labels: readonly string[];
  current: number;
}): ReactNode {
  return (
    <View className="flex-row gap-2">
      {labels.map((label, index) => (
        <View key={label} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${index <= current ? 'bg-primary' : 'bg-rule'}`} />
          <Text
            size="caption"
            tone={index === current ? 'primary' : 'muted'}
            strong={index === current}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
