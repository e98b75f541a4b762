import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from './Text';

type FactProps = PropsWithChildren<Pick<TextProps, 'tone' | 'strong'>> & {
  label: string;
  value?: string;
};

/** A label with its value at the end of the line. Children stand before the value. */
export function Fact({ label, value, children, ...look }: FactProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 py-1.5">
      <Text size="label" tone="secondary" className="shrink">
        {label}
      </Text>
      <View className="shrink grow flex-row items-center justify-end gap-1.5">
        {children}
        {value !== undefined && (
          <Text size="label" className="shrink text-right" {...look}>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}
