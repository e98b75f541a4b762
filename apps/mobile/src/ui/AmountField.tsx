import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { edited, grouped, withoutCommas } from '../format/typed-amount';
import type { Preset } from './amount-presets';
import { Caption } from './Caption';
import { Chip } from './Chip';
import { FieldError, Input } from './Input';
import { Text } from './Text';
import type { FieldProps } from './TextField';

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Units have no currency sign. */
  measure?: 'yuan' | 'units';
  /** Chips that fill the field in. */
  presets?: readonly Preset[];
  /** What is wrong by the latest balance or limit, which the form's own check may not know. */
  fault?: string | null;
}

const numberIn = (amount: string): number => Number(withoutCommas(amount));

/** The large field of a trade. `hint` stands at the end of the label's line. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  measure = 'yuan',
  presets = [],
  placeholder,
  fault,
  ...input
}: AmountFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const typed: string = field.value ?? '';
  const error = fault ?? fieldState.error?.message;
  const rule = error ? 'border-danger' : 'border-primary';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="label" tone="secondary">
          {input.label}
        </Text>
        <Caption>{hint}</Caption>
      </View>
      <View className={`flex-row items-center gap-2 border-b-2 ${rule}`}>
        {measure === 'yuan' && (
          <Text size="display" strong aria-hidden>
            ¥
          </Text>
        )}
        <Input
          ref={field.ref}
          value={field.value}
          onChangeText={(text) => field.onChange(edited(typed, text))}
          onBlur={() => typed !== grouped(typed) && field.onChange(grouped(typed))}
          // The field shows the sign itself.
          placeholder={placeholder?.replace(/^¥/, '')}
          inputMode="decimal"
          autoComplete="off"
          maxLength={20}
          className={`h-14 flex-1 p-0 ${field.value ? 'font-strong text-display' : 'font-regular text-heading'}`}
          {...input}
        />
      </View>
      <FieldError message={error} />
      <View className="flex-row flex-wrap gap-x-2">
        {presets.map(({ label, value }) => (
          <Chip
            key={label}
            label={label}
            on="card"
            selected={numberIn(typed) === numberIn(value)}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </View>
  );
}
