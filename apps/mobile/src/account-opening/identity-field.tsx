import type { Identity } from '@hecang/domain/account/identity.schema';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '../ui/TextField';

type Keypad = Pick<TextInputProps, 'autoComplete' | 'enterKeyHint' | 'inputMode' | 'keyboardType'>;

const KEYPADS: Record<keyof Identity, Keypad> = {
  realName: { autoComplete: 'name', enterKeyHint: 'next' },
  // A number pad has no X.
  idNumber: { keyboardType: 'numbers-and-punctuation', autoComplete: 'off', enterKeyHint: 'next' },
  cardNumber: { inputMode: 'numeric', autoComplete: 'off' },
  bankMobile: { inputMode: 'tel' },
};

interface IdentityFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values> & keyof Identity;
  onSubmit: () => void;
}

export function IdentityField<Values extends FieldValues>({
  onSubmit,
  ...field
}: IdentityFieldProps<Values>): ReactNode {
  const { t } = useTranslation('accountOpening', { keyPrefix: 'identity' });
  const part: keyof Identity = field.name;
  return (
    <TextField
      {...field}
      {...KEYPADS[part]}
      label={t(part)}
      placeholder={t(`${part}Placeholder`)}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
