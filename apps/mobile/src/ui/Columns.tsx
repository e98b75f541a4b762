import { Children, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWide } from '../theme/use-wide';
import { InDetailPane } from './SplitView';

/** Each child is a stack of cards: side by side on a computer, one after the other on a phone. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const inPane = use(InDetailPane);
  const abreast = useWide() && !inPane;
  return (
    <View className={`gap-3 ${abreast ? 'flex-row items-start' : ''}`}>
      {Children.map(children, (cards) => (
        <View className={`gap-3 ${abreast ? 'flex-1' : ''}`}>{cards}</View>
      ))}
    </View>
  );
}
