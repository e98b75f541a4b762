import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { TINTS, type TintedTone } from './Tag';
import { Text } from './Text';

export interface OutcomeProps {
  icon: LucideIcon;
  tone?: TintedTone;
  title: string;
  figure?: string;
  hint?: string;
}

/** The top of a result screen: what happened, and to how much. */
export function Outcome({ icon, tone = 'primary', title, figure, hint }: OutcomeProps): ReactNode {
  return (
    <View className="max-w-full items-center gap-0.5 py-4">
      <View className={`mb-2.5 h-16 w-16 items-center justify-center rounded-full ${TINTS[tone]}`}>
        <Icon glyph={icon} tone={tone} size={30} />
      </View>
      <Heading className="text-center">{title}</Heading>
      {figure !== undefined && (
        <Text size="display" strong className="text-center">
          {figure}
        </Text>
      )}
      {hint !== undefined && (
        <Text
          size="label"
          tone="secondary"
          textBreakStrategy="balanced"
          className="text-center web:text-balance"
        >
          {hint}
        </Text>
      )}
    </View>
  );
}
