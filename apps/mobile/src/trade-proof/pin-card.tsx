import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { PinInput } from '../ui/PinInput';
import { Text } from '../ui/Text';

type PinCardProps = PropsWithChildren<ComponentProps<typeof PinInput>> & { hint: string };

export function PinCard({ hint, children, ...pin }: PinCardProps): ReactNode {
  return (
    <Card className="gap-4 pb-6">
      <View className="gap-1">
        <Text role="heading" aria-level={2} size="title" strong>
          {pin.label}
        </Text>
        <Text size="label" tone="secondary">
          {hint}
        </Text>
      </View>
      <PinInput {...pin} />
      {children}
    </Card>
  );
}
