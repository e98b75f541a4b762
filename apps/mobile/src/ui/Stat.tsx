import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';

/** A figure over its caption. */
export function Stat({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View>
      {children}
      <Caption>{label}</Caption>
    </View>
  );
}
