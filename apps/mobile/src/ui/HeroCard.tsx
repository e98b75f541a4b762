import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../theme/use-colors';
import { useNarrow } from '../theme/use-narrow';
import { Amount, AmountsEye, useMask } from './Amount';
import { Icon } from './Icon';
import { Text } from './Text';
import { TouchableRow } from './Touchable';

export function HeroCard({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <View className="overflow-hidden rounded-2xl bg-hero-from">
      <LinearGradient colors={[colors['hero-from'], colors['hero-to']]} start={[0, 0]} end={[1, 1]}>
        <View className="gap-3 p-4">{children}</View>
      </LinearGradient>
    </View>
  );
}

/** Holds a hero card's place and colour while its figures load. */
export function HeroSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-2.5 opacity-20">
        <View className="h-3.5 w-24 rounded bg-on-hero" />
        <View className="h-8 w-44 rounded bg-on-hero" />
        <View className="mt-3 h-[34px] flex-row gap-8">
          <View className="flex-1 rounded bg-on-hero" />
          <View className="flex-1 rounded bg-on-hero" />
          <View className="flex-1 rounded bg-on-hero" />
        </View>
      </View>
    </HeroCard>
  );
}

interface HeroFigureProps extends PropsWithChildren {
  label: string;
  value: string;
}

/** A hero card's main amount, with the eye. Children stand at the end of its line. */
export function HeroTotal({ label, value, children }: HeroFigureProps): ReactNode {
  const isCrowded = useNarrow() && Boolean(children);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <View className="z-10 flex-row items-center">
          <Text size="caption" tone="on-hero-soft">
            {label}
          </Text>
          <AmountsEye />
        </View>
        <Amount size={isCrowded ? 'title' : 'display'} tone="on-hero" strong>
          {value}
        </Amount>
      </View>
      {children}
    </View>
  );
}

export interface HeroStat {
  label: string;
  value: string;
  /** A figure that is not the investor's own, such as a yield, ignores the eye. */
  isPublic?: boolean;
  /** Makes it a link. */
  onPress?: () => void;
}

const STAT = 'min-w-[26%] grow';

function Stat({ label, value, isPublic, onPress }: HeroStat): ReactNode {
  const mask = useMask();
  const narrow = useNarrow();
  const shown = isPublic ? value : mask(value);
  const lines = (
    <>
      <View className="flex-row items-center">
        <Text size="caption" tone="on-hero-soft">
          {label}
        </Text>
        {onPress && <Icon glyph={ChevronRight} tone="on-hero-soft" size={14} />}
      </View>
      <Text size={narrow ? 'label' : 'heading'} tone="on-hero" strong>
        {shown}
      </Text>
    </>
  );
  if (!onPress) return <View className={STAT}>{lines}</View>;
  return (
    <TouchableRow onPress={onPress} className={`-my-1 py-1 ${STAT}`}>
      {lines}
    </TouchableRow>
  );
}

export function HeroStats({ stats }: { stats: readonly HeroStat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </View>
  );
}
