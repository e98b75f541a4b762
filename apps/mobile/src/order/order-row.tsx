import type { Order } from '@hecang/domain/order/order.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { FundName } from '../ui/FundTitle';
import { ROW } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Text, type Tone } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { actionOf, sizeOf, stageOf, type Stage } from './order-words';

const STAGE_TONES: Partial<Record<Stage, Tone>> = {
  unpaid: 'gold',
  submitted: 'primary',
  confirmed: 'primary',
  earning: 'primary',
  failed: 'danger',
};

export function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('order');
  const { push } = useAppNavigation();
  const placedAt = formatMoment(order.createdAt, useToday());
  const size = useMask()(sizeOf(order));
  const [action, stage] = [actionOf(order), stageOf(order)];
  const isVoid = stage === 'failed' || stage === 'cancelled';
  return (
    <TouchableRow onPress={() => push('Order', { id: order.id })} className={ROW}>
      <View className="flex-1 gap-0.5">
        <FundName name={order.name} />
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Tag label={action} tone={order.side === 'buy' ? 'primary' : 'gold'} />
          <Caption>{placedAt}</Caption>
        </View>
      </View>
      <View className="items-end gap-0.5">
        <Text strong={!isVoid} tone={isVoid ? 'muted' : 'ink'}>
          {size}
        </Text>
        <Text size="caption" tone={STAGE_TONES[stage] ?? 'muted'}>
          {t(`stage.${stage}`)}
        </Text>
      </View>
    </TouchableRow>
  );
}
