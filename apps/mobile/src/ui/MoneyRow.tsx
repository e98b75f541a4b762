import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMask } from './Amount';
import { Caption } from './Caption';
import { ROW, RowLabel, type RowWords } from './ListRow';
import { Text, type Tone } from './Text';
import { TouchableRow } from './Touchable';

interface MoneyRowProps extends RowWords {
  amount: string;
  tone?: Tone;
  /** Under the amount. */
  note: string;
  onPress?: () => void;
}

export function MoneyRow({ amount, tone, note, onPress, ...words }: MoneyRowProps): ReactNode {
  const figure = useMask()(amount);
  const row = (
    <View className={ROW}>
      <RowLabel {...words} />
      <View className="items-end">
        <Text tone={tone} strong>
          {figure}
        </Text>
        <Caption>{note}</Caption>
      </View>
    </View>
  );
  if (!onPress) return row;
  return <TouchableRow onPress={onPress}>{row}</TouchableRow>;
}
