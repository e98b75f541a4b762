import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/use-colors';
import { Amount, AmountsEye } from './Amount';
import { Text } from './Text';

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

interface HeroFigureProps extends PropsWithChildren {
  label: string;
  value: string;
}

/** A hero card's main amount, with the eye. Children stand at the end of its line. */
export function HeroTotal({ label, value, children }: HeroFigureProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <View className="z-10 flex-row items-center">
          <Text size="caption" tone="on-hero-soft">
            {label}
          </Text>
          <AmountsEye />
        </View>
        <Amount size="display" tone="on-hero" strong>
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
}

export function HeroStats({ stats }: { stats: readonly HeroStat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {stats.map(({ label, value, isPublic }) => {
        const Value = isPublic ? Text : Amount;
        return (
          <View key={label} className="min-w-[26%] grow">
            <Text size="caption" tone="on-hero-soft">
              {label}
            </Text>
            <Value size="heading" tone="on-hero" strong>
              {value}
            </Value>
          </View>
        );
      })}
    </View>
  );
}
