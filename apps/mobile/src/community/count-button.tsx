import { withThousands } from '@hecang/domain/number/decimal';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable, type Action } from '../ui/Touchable';

interface CountButtonProps extends Action {
  icon: LucideIcon;
  count: number;
  /** Shown in place of a zero. */
  word: string;
  lit?: boolean;
}

export function CountButton({ icon, count, word, lit, ...action }: CountButtonProps): ReactNode {
  const tone = lit ? 'primary' : 'muted';
  return (
    <Touchable {...action} className="h-11 min-w-12 flex-row items-center justify-end gap-1 pl-3">
      <Icon glyph={icon} tone={tone} size={17} filled={lit} />
      <Caption tone={tone}>{count > 0 ? withThousands(count, 0) : word}</Caption>
    </Touchable>
  );
}
