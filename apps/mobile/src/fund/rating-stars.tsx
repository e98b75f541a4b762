import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

const STARS = [1, 2, 3, 4, 5];

export function RatingStars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'rating' });
  if (rating === 0) return <Tag label={t('none')} tone="secondary" />;
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { stars: rating })}
      className="flex-row rounded bg-gold-tint p-1"
    >
      {STARS.map((star) => (
        <Icon key={star} glyph={Star} tone="gold" size={10} filled={star <= rating} />
      ))}
    </View>
  );
}
