import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export interface SkeletonProps {
  rows?: number;
  /** Inside a card, it brings none of its own. */
  bare?: boolean;
}

export function Skeleton({ rows = 4, bare }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={`gap-6 ${bare ? 'py-3' : 'rounded-2xl bg-card p-4'}`}
    >
      {Array.from({ length: rows }, (_row, index) => (
        <View key={index} className="flex-row items-center justify-between">
          <View className="w-1/2 gap-2">
            <View className="h-4 rounded bg-rule" />
            <View className="h-3 w-1/2 rounded bg-rule opacity-50" />
          </View>
          <View className="h-5 w-16 rounded bg-rule" />
        </View>
      ))}
    </View>
  );
}
