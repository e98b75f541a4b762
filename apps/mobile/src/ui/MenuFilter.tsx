import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropdownChip } from './DropdownChip';
import type { ChoiceProps } from './RadioList';

const ANY = 'any';

export interface Narrowing<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

type MenuFilterProps<Value> = Narrowing<Value> & Pick<ChoiceProps<Value>, 'label' | 'options'>;

/** Narrows a list to one of the options, or to none. */
export function MenuFilter<Value extends string>(props: MenuFilterProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const { t } = useTranslation();
  return (
    <DropdownChip<Value | typeof ANY>
      label={label}
      text={options.find((option) => option.value === value)?.label ?? label}
      active={value !== undefined}
      options={[{ value: ANY, label: t('all') }, ...options]}
      value={value ?? ANY}
      onChange={(chosen) => onChange(chosen === ANY ? undefined : chosen)}
    />
  );
}
