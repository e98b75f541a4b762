import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

/** The title of a card or a sheet, one level under the screen's own. */
export const Heading = (props: TextProps): ReactNode => (
  <Text role="heading" aria-level={2} size="heading" strong {...props} />
);
