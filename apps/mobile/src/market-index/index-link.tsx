import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount, formatReturn } from '../format/figures';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** Opens the index, unless given something else to do. */
export function IndexLink({
  index,
  onPress,
  ...props
}: Omit<TouchableProps, 'label'> & { index: IndexQuote }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={`${index.name} ${formatAmount(index.level)} ${formatReturn(index.change)}`}
      onPress={onPress ?? (() => navigation.navigate('MarketIndex', { code: index.code }))}
      {...props}
    />
  );
}
