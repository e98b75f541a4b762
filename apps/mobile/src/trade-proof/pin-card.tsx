import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { PinInput } from '../ui/PinInput';
import { Text } from '../ui/Text';

type PinCardProps = PropsWithChildren<ComponentProps<typeof PinInput>> & { hint: string };

export function PinCard({ hint, children, ...pin }: PinCardProps): ReactNode {
  return (
    <Card className="gap-4 pb-6">
      <View className="gap-1">
        <Heading size="title">{pin.label}</Heading>
        <Text size="label" tone="secondary">
          {hint}
        </Text>
      </View>
      <PinInput {...pin} />
      {children}
    </Card>
  );
}
