import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { Caption } from './Caption';
import { FieldError, Input, type InputProps } from './Input';
import { Text } from './Text';

export interface FieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  className = '',
  ...input
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const border = fieldState.error ? 'border-danger' : 'border-rule focus:border-primary';
  return (
    <View className="gap-1">
      <Text size="label" tone="secondary">
        {input.label}
      </Text>
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-h-12 rounded-xl border-[1.5px] bg-card px-3 py-2 font-regular text-heading ${border} ${className}`}
        {...input}
      />
      <FieldError message={fieldState.error?.message} />
      {hint !== undefined && !fieldState.error && <Caption>{hint}</Caption>}
    </View>
  );
}
