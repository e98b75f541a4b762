import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../format/figures';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const LIMITS = ['dailyLimit', 'remainingToday'] as const;

/** The main card's face stands on a hero card. */
export function CardFace({ card }: { card: BankCard }): ReactNode {
  const { t } = useTranslation('bankCard');
  const tone = card.isMain ? 'on-hero' : 'ink';
  const soft = card.isMain ? 'on-hero-soft' : 'muted';
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon glyph={Landmark} tone={tone} />
        <Text size="heading" tone={tone} strong className="flex-1">
          {card.bankName}
        </Text>
        {card.isMain && <Tag label={t('main')} tone="gold" />}
      </View>
      <Text size="title" tone={tone} strong>
        {t('number', { last4: card.last4 })}
      </Text>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {LIMITS.map((limit) => (
          <View key={limit} className="grow">
            <Text size="caption" tone={soft}>
              {t(limit)}
            </Text>
            <Text size="label" tone={tone}>
              {formatYuan(card[limit])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
