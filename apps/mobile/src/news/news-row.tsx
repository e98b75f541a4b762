import type { NewsItem } from '@hecang/domain/news/news.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Caption } from '../ui/Caption';
import type { ReadingPane } from '../ui/SplitView';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

export function Byline({ item, tagged }: { item: NewsItem; tagged?: boolean }): ReactNode {
  const { t } = useTranslation('news');
  const today = useToday();
  const tone = item.category === 'headline' ? 'gold' : 'primary';
  return (
    <View className="flex-row items-center gap-2">
      {tagged && <Tag label={t(`category.${item.category}`)} tone={tone} />}
      <Caption numberOfLines={1} className="shrink">
        {item.source}
      </Caption>
      <Caption>{formatMoment(item.publishedAt, today)}</Caption>
    </View>
  );
}

interface NewsRowProps {
  item: NewsItem;
  /** Title and time only, for a card on another screen. */
  brief?: boolean;
  pane?: ReadingPane;
}

export function NewsRow({ item, brief, pane }: NewsRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { id, title, summary } = item;
  return (
    <TouchableRow
      onPress={() => (pane ? pane.show(id) : navigation.push('Article', { id }))}
      className={brief ? 'gap-1 py-2.5' : 'gap-1.5 py-3.5'}
    >
      <Text strong={!brief} tone={pane?.shownId === id ? 'primary' : 'ink'} numberOfLines={2}>
        {title}
      </Text>
      {!brief && (
        <Text size="label" tone="secondary" numberOfLines={2}>
          {summary}
        </Text>
      )}
      <Byline item={item} tagged={!brief} />
    </TouchableRow>
  );
}
