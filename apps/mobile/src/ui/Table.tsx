import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from './Caption';

interface Columns {
  /** Each column's share of the width. */
  shares: readonly number[];
}

/** The first child stands at the start of its column, and the others at the end of theirs. */
export function TableRow({ shares, children }: PropsWithChildren<Columns>): ReactNode {
  return (
    <View className="flex-row items-center py-2">
      {Children.toArray(children).map((cell, index) => (
        <View key={index} className={index > 0 ? 'items-end' : ''} style={{ flex: shares[index] }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

export function TableHead({ shares, titles }: Columns & { titles: readonly string[] }): ReactNode {
  return (
    <TableRow shares={shares}>
      {titles.map((title) => (
        <Caption key={title}>{title}</Caption>
      ))}
    </TableRow>
  );
}
