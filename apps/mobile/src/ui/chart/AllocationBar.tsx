import type { Decimal } from '@hecang/domain/number/decimal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../format/figures';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/use-colors';
import { Text } from '../Text';
import { Dot } from './Dot';

const ONE_PERCENT = 0.01;

interface Slice {
  label: string;
  tone: ColorName;
  amount: Decimal;
}

const shareText = (share: number): string =>
  `${share < ONE_PERCENT ? '<' : ''}${formatPercent(Math.max(share, ONE_PERCENT), 0)}`;

/** One bar over its legend. Empty slices are left out. */
export function AllocationBar({ slices }: { slices: readonly Slice[] }): ReactNode {
  const colors = useColors();
  const total = slices.reduce((soFar, slice) => soFar + Number(slice.amount), 0);
  const shares = slices
    .map((slice) => ({ ...slice, share: Number(slice.amount) / total }))
    .filter(({ share }) => share > 0);
  return (
    <View className="gap-2.5">
      <View aria-hidden className="h-2 flex-row gap-0.5">
        {shares.map(({ label, tone, share }) => (
          <View
            key={label}
            className="min-w-2 rounded-full"
            style={{ flexGrow: share, backgroundColor: colors[tone] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {shares.map(({ label, tone, share }) => (
          <View key={label} className="flex-row items-center gap-1">
            <Dot tone={tone} />
            <Text size="caption" tone="secondary">
              {`${label} ${shareText(share)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
