import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/use-colors';

interface IconProps {
  /** Import it as `lucide-react-native/icons/<name>`: the package root brings every icon. */
  glyph: LucideIcon;
  tone?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ glyph: Glyph, tone = 'ink', size = 20, filled }: IconProps): ReactNode {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Glyph color={color} fill={filled ? color : 'none'} size={size} strokeWidth={1.8} />
    </View>
  );
}
