import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TouchableRow } from '../ui/Touchable';

/** Opens the index, unless given something else to do. */
export function IndexLink({
  index,
  onPress,
  ...props
}: PressableProps & { index: IndexQuote }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TouchableRow
      onPress={onPress ?? (() => navigation.navigate('MarketIndex', { code: index.code }))}
      {...props}
    />
  );
}
