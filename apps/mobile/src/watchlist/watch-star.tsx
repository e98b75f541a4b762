import type { Fund } from '@hecang/domain/fund/fund.schema';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useWatchlist } from './use-watchlist';

export function WatchStar({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('watchlist', { keyPrefix: 'star' });
  const { codes, add, remove } = useWatchlist();
  const watched = codes.data?.includes(fund.code) ?? false;
  const label = t(watched ? 'watched' : 'add');
  const tone = watched ? 'gold' : 'secondary';
  return (
    <Touchable
      label={label}
      onPress={() => (watched ? remove(fund.code) : add(fund))}
      className="min-h-12 min-w-11 items-center justify-center"
    >
      <Icon glyph={Star} tone={tone} size={22} filled={watched} />
      <Caption tone={tone}>{label}</Caption>
    </Touchable>
  );
}
