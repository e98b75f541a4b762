import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  tone?: Tone;
  chevron?: boolean;
}

export function TextButton({
  tone = 'primary',
  chevron,
  className = '',
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      className={`min-h-11 min-w-11 flex-row items-center justify-center ${className}`}
      {...props}
    >
      <Text size="label" tone={props.disabled ? 'muted' : tone}>
        {props.label}
      </Text>
      {chevron && <Icon glyph={ChevronRight} tone={tone} size={16} />}
    </Touchable>
  );
}
