import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export const Caption = (props: TextProps): ReactNode => (
  <Text size="caption" tone="muted" {...props} />
);
