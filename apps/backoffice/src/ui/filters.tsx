import { MAX_SEARCH_LENGTH } from '@hecang/domain/api/limits';
import { Input, Segmented, Select, type GetProps } from 'antd';
import type { ReactNode } from 'react';
import { optionsOf } from './options';
import { useIsPhone } from './use-media';

/** The row of controls above a table. */
export function Filters({ children }: { children: ReactNode }): ReactNode {
  return <div className="filters">{children}</div>;
}

export function SearchBox(search: GetProps<typeof Input.Search>): ReactNode {
  return (
    <Input.Search allowClear maxLength={MAX_SEARCH_LENGTH} style={{ width: 280 }} {...search} />
  );
}

const SEGMENTS_ON_A_PHONE = 4;

interface ChoiceProps<Value extends string> {
  label: string;
  names: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, names, ...choice } = props;
  const options = optionsOf(names);
  const isTooWide = useIsPhone() && options.length > SEGMENTS_ON_A_PHONE;
  if (isTooWide)
    return (
      <Select<Value> aria-label={label} options={options} style={{ width: '100%' }} {...choice} />
    );
  return (
    <Segmented<Value>
      aria-label={label}
      options={options}
      styles={{ item: { flex: '1 0 auto' } }}
      {...choice}
    />
  );
}
