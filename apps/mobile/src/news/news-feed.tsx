import { MAX_NEW_ITEMS, NEWS_CATEGORIES } from '@hecang/domain/news/news.rules';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../core/api/connectivity';
import { ChipGroup } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import type { ReadingPane } from '../ui/SplitView';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { NewsList } from './news-list';
import type { NewsFeedState } from './use-news';

function NewItemsPill({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { t } = useTranslation('news');
  const label = t('newItems', { number: count < MAX_NEW_ITEMS ? count : `${count}+` });
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="absolute bottom-3 h-11 justify-center self-center"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-primary px-3.5 py-1.5">
        <Icon glyph={ArrowUp} tone="on-primary" size={14} />
        <Text size="label" tone="on-primary" strong>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function NewsFeed({ feed, pane }: { feed: NewsFeedState; pane?: ReadingPane }): ReactNode {
  const { t } = useTranslation('news');
  const online = useOnline();
  const options = [undefined, ...NEWS_CATEGORIES].map((value) => ({
    value,
    label: value ? t(`category.${value}`) : t('latest'),
  }));
  return (
    <>
      <ChipGroup
        label={t('categories')}
        options={options}
        value={feed.category}
        onChange={feed.setCategory}
      />
      <View className="flex-1">
        <NewsList key={feed.category} pages={feed.pages} pane={pane} />
        {online && feed.newCount > 0 && (
          <NewItemsPill count={feed.newCount} onPress={feed.showNew} />
        )}
      </View>
    </>
  );
}
