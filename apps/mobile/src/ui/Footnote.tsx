import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({ text, icon }: { text: string; icon?: LucideIcon }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-2">
      {icon && <Icon glyph={icon} tone="muted" size={14} />}
      <Text size="caption" tone="muted" className="shrink text-center">
        {text}
      </Text>
    </View>
  );
}

/** Goes under every yield and return. */
export function PastReturnsNote(): ReactNode {
  return <Footnote text={useTranslation().t('pastReturns')} />;
}
