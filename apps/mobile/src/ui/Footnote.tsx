import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from './Caption';
import { Icon } from './Icon';

export function Footnote({ text, icon }: { text: string; icon?: LucideIcon }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-2">
      {icon && <Icon glyph={icon} tone="muted" size={14} />}
      <Caption textBreakStrategy="balanced" className="shrink text-center web:text-balance">
        {text}
      </Caption>
    </View>
  );
}

/** Goes under every yield and return. */
export function PastReturnsNote(): ReactNode {
  return <Footnote text={useTranslation().t('pastReturns')} />;
}
