import { MAX_SEARCH_LENGTH } from '@hecang/domain/api/limits';
import { useListFunds } from '@hecang/api-client/fund';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { keepPreviousData } from '@tanstack/react-query';
import { Select, type SelectProps } from 'antd';
import { useState, type ReactNode } from 'react';

const labelOf = ({ code, name, riskLevel, reasonNotBuyable }: Fund): string =>
  [`${code} ${name}`, riskLevel, reasonNotBuyable].filter(Boolean).join(' · ');

/** Searches the catalogue as a guest sees it, so it offers no private fund. */
export function FundSelect(
  field: Pick<SelectProps<string>, 'id' | 'value' | 'onChange'>,
): ReactNode {
  const [q, setQ] = useState('');
  const codes = field.value ?? undefined;
  const chosen = useListFunds({ codes }, { query: { enabled: Boolean(codes) } }).data?.items[0];
  const matches = useListFunds({ q }, { query: { placeholderData: keepPreviousData } }).data?.items;
  return (
    <Select
      {...field}
      aria-label="基金"
      placeholder="搜索名称、代码或拼音"
      showSearch={{
        filterOption: false,
        onSearch: (text) => setQ(text.trim().slice(0, MAX_SEARCH_LENGTH)),
      }}
      options={matches?.map((fund) => ({ value: fund.code, label: labelOf(fund) }))}
      labelRender={({ label }) => (chosen ? labelOf(chosen) : label)}
      notFoundContent="没有找到基金"
    />
  );
}
