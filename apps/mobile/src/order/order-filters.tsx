import { useGetFund } from '@hecang/api-client/fund';
import { ORDER_KINDS, ORDER_STATUSES, type OrdersQuery } from '@hecang/domain/order/order.schema';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FundPickerSheet } from '../fund/fund-picker-sheet';
import { Chip } from '../ui/Chip';
import { MenuFilter, type Narrowing } from '../ui/MenuFilter';

export type OrderFilter = Pick<OrdersQuery, 'kind' | 'status' | 'fundCode'>;

function FundFilter({ value: code, onChange }: Narrowing<string>): ReactNode {
  const { t } = useTranslation('order', { keyPrefix: 'filter' });
  const [picking, setPicking] = useState(false);
  const name = useGetFund(code ?? '').data?.name;
  if (code)
    return <Chip label={name ?? code} icon={X} selected onPress={() => onChange(undefined)} />;
  return (
    <>
      <Chip label={t('fund')} icon={Search} onPress={() => setPicking(true)} />
      {picking && (
        <FundPickerSheet
          title={t('chooseFund')}
          anyFund
          onPick={(fund) => onChange(fund.code)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

interface OrderFiltersProps extends OrderFilter {
  onChange: (changes: OrderFilter) => void;
}

export function OrderFilters({ onChange, ...filter }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation('order');
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <MenuFilter
        label={t('filter.kind')}
        options={ORDER_KINDS.map((value) => ({ value, label: t(`action.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <MenuFilter
        label={t('filter.status')}
        options={ORDER_STATUSES.map((value) => ({ value, label: t(`stage.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FundFilter value={filter.fundCode} onChange={(fundCode) => onChange({ fundCode })} />
    </View>
  );
}
