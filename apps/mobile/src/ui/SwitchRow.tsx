import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ROW, RowLabel, type RowWords } from './ListRow';
import { TouchableRow } from './Touchable';

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactNode {
  const track = value ? 'items-end bg-primary' : 'items-start bg-chart-grey';
  return (
    <TouchableRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowLabel {...words} />
      <View className={`w-12 rounded-full p-0.5 ${track} ${disabled ? 'opacity-40' : ''}`}>
        <View className="h-6 w-6 rounded-full bg-on-hero" />
      </View>
    </TouchableRow>
  );
}
