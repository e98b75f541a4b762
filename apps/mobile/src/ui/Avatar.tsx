import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const size = large ? 'h-14 w-14' : 'h-9 w-9';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-primary-tint ${size}`}
    >
      <Text size={large ? 'title' : 'label'} tone="primary" strong>
        {[...name][0]}
      </Text>
    </View>
  );
}
