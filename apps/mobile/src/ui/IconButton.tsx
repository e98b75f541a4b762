import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  tone?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  tone,
  size = 22,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable className={`h-11 w-11 items-center justify-center ${className}`} {...props}>
      <Icon glyph={icon} tone={tone} size={size} />
    </Touchable>
  );
}
