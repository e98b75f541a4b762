import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../ui/Caption';

/** Equal columns: the first child at the start of its own, and the others at the end of theirs. */
export function TableRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row items-center py-2">
      {Children.toArray(children).map((cell, index) => (
        <View key={index} className={`flex-1 flex-row ${index > 0 ? 'justify-end' : ''}`}>
          <View className="shrink-0">{cell}</View>
        </View>
      ))}
    </View>
  );
}

export function TableHead({ titles }: { titles: readonly string[] }): ReactNode {
  return (
    <TableRow>
      {titles.map((title) => (
        <Caption key={title}>{title}</Caption>
      ))}
    </TableRow>
  );
}
