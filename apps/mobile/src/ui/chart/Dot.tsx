import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { useColors } from '../../theme/use-colors';

/** A legend's key or, with `at`, a point on a chart. */
export function Dot({
  tone,
  at,
}: {
  tone: ColorName;
  at?: { left: number; top: number };
}): ReactNode {
  const place = at ? 'absolute -ml-1.5 -mt-1.5 h-3 w-3 border-2 border-card' : 'h-2 w-2';
  return (
    <View
      className={`rounded-full ${place}`}
      style={{ backgroundColor: useColors()[tone], ...at }}
    />
  );
}
