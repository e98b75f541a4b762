import type { ReactNode } from 'react';
import { formatProfit, formatReturn, toneOfChange, type Figure } from '../format/figures';
import { useMask } from './Amount';
import { Text, type TextProps } from './Text';

type ChangeProps = Omit<TextProps, 'tone' | 'children'> & { value: Figure };

/** A fraction as a signed percentage, red or green. */
export function Return({ value, ...props }: ChangeProps): ReactNode {
  const text = formatReturn(value);
  return (
    <Text tone={toneOfChange(text)} {...props}>
      {text}
    </Text>
  );
}

/** The investor's gain or loss in yuan, red or green, which the eye hides. */
export function Profit({ value, ...props }: ChangeProps): ReactNode {
  const text = useMask()(formatProfit(value));
  return (
    <Text tone={toneOfChange(text)} {...props}>
      {text}
    </Text>
  );
}
