import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divided } from './Card';
import { ROW, RowLabel, type RowWords } from './ListRow';
import { TouchableRow } from './Touchable';

export interface RadioOption<Value> extends RowWords {
  value: Value;
  /** Its hint should say why. */
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Divided>
        {options.map(({ value: own, disabled, ...words }) => (
          <TouchableRow
            key={String(own)}
            role="radio"
            aria-checked={own === value}
            disabled={disabled}
            onPress={() => onChange(own)}
            className={`${ROW} ${disabled ? 'opacity-50' : ''}`}
          >
            <RowLabel {...words} />
            <View
              className={`h-5 w-5 rounded-full ${own === value ? 'border-[6px] border-primary' : 'border border-muted'}`}
            />
          </TouchableRow>
        ))}
      </Divided>
    </View>
  );
}
