import { useGetFund } from '@hecang/api-client/fund';
import { ORDER_KINDS, ORDER_STATUSES, type OrdersQuery } from '@hecang/domain/order/order.schema';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../ui/Chip';

export type OrderFilter = Pick<OrdersQuery, 'kind' | 'status' | 'fundCode'>;

interface OrderFiltersProps extends OrderFilter {
  onChange: (changes: OrderFilter) => void;
}

function FundChip({ code, onClear }: { code: string; onClear: () => void }): ReactNode {
  const { t } = useTranslation('order');
  const name = useGetFund(code).data?.name ?? code;
  return (
    <View className="items-start">
      <Chip label={t('filter.fund', { name })} icon={X} selected onPress={onClear} />
    </View>
  );
}

export function OrderFilters({ kind, status, fundCode, onChange }: OrderFiltersProps): ReactNode {
  const { t } = useTranslation('order');
  const kinds = ORDER_KINDS.map((value) => ({ value, label: t(`action.${value}`) }));
  const statuses = ORDER_STATUSES.map((value) => ({
    value,
    label: t(value === 'confirmed' ? 'filter.underWay' : `stage.${value}`),
  }));
  return (
    <View>
      <ChipGroup
        label={t('filter.kind')}
        options={[{ value: undefined, label: t('filter.anyKind') }, ...kinds]}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      <ChipGroup
        label={t('filter.status')}
        options={[{ value: undefined, label: t('filter.anyStatus') }, ...statuses]}
        value={status}
        onChange={(value) => onChange({ status: value })}
      />
      {fundCode !== undefined && (
        <FundChip code={fundCode} onClear={() => onChange({ fundCode: undefined })} />
      )}
    </View>
  );
}
