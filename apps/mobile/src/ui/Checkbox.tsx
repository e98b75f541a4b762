import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends Pick<TextProps, 'tone' | 'strong'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange, tone, strong }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon glyph={value ? SquareCheck : Square} tone={tone ?? 'primary'} />
      <Text size="label" tone={tone} strong={strong} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
