import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './Heading';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** A link at the end of the title's line. */
  more?: Action;
  className?: string;
}

export function Card({ title, more, className = '', children }: CardProps): ReactNode {
  return (
    <View className={`rounded-2xl bg-card p-4 ${className}`}>
      {title !== undefined && (
        <View className="mb-2 flex-row items-center justify-between gap-3">
          <Heading className="shrink">{title}</Heading>
          {more && <TextButton {...more} tone="muted" chevron className="-my-3 -mr-1" />}
        </View>
      )}
      {children}
    </View>
  );
}

export const Divider = (): ReactNode => <View className="h-px bg-rule" />;

/** Puts a rule between its children. */
export function Divided({ children }: PropsWithChildren): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows that bring their own vertical padding. */
export function RowsCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="rounded-2xl bg-card px-4 py-1">
      <Divided>{children}</Divided>
    </View>
  );
}
