import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard, HeroStats } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const FACTS = ['minimum', 'cooling', 'call'] as const;

export function IntroCard({ qualified }: { qualified?: boolean }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'intro' });
  return (
    <HeroCard>
      <View className="flex-row items-center gap-2">
        <Icon glyph={qualified ? BadgeCheck : Gem} tone="on-hero" />
        <Text tone="on-hero" strong className="flex-1">
          {t(qualified ? 'qualified' : 'title')}
        </Text>
      </View>
      <HeroStats
        stats={FACTS.map((fact) => ({ label: t(fact), value: t(`${fact}Value`), isPublic: true }))}
      />
    </HeroCard>
  );
}
