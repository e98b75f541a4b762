import { useGetOrder } from '@hecang/api-client/order';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatUnits } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

export function AttachedOrder({ id, className }: { id: string; className: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const navigation = useAppNavigation();
  const mask = useMask();
  const order = useGetOrder(id).data;
  const size = order?.amount ? formatYuan(order.amount) : formatUnits(order?.units);
  return (
    <TouchableRow
      onPress={() => navigation.navigate('Order', { id })}
      className={`min-h-11 flex-row items-center gap-2.5 px-3 py-2 ${className}`}
    >
      <Icon glyph={ReceiptText} tone="primary" />
      <View className="shrink">
        {order && (
          <Text size="label" strong>
            {order.name}
          </Text>
        )}
        <Caption>
          {t('order', { id })}
          {order && ` · ${mask(size)}`}
        </Caption>
      </View>
    </TouchableRow>
  );
}
