import type { NewsCategory } from '@hecang/domain/news/news.rules';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ArticleScreen } from '../news/article-screen';
import { NewsFeed } from '../news/news-feed';
import { useNewsFeed } from '../news/use-news';
import { useWide } from '../theme/use-wide';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SplitView } from '../ui/SplitView';

export function DiscoverScreen({ category }: { category?: NewsCategory }): ReactNode {
  const { t } = useTranslation(['core', 'news']);
  const navigation = useAppNavigation();
  const wide = useWide();
  const feed = useNewsFeed(category);
  const [chosenId, show] = useState<string>();
  const shownId = chosenId ?? feed.topId;
  const header = (
    <TabHeader title={t('tabs.Discover')}>
      <IconButton
        icon={Search}
        label={t('news:search.title')}
        onPress={() => navigation.navigate('NewsSearch')}
        className="-mr-2.5"
      />
    </TabHeader>
  );
  return (
    <SplitView detail={shownId !== undefined && <ArticleScreen key={shownId} id={shownId} />}>
      <Screen title={t('tabs.Discover')} header={header} scroll={false}>
        <NewsFeed feed={feed} pane={wide ? { shownId, show } : undefined} />
      </Screen>
    </SplitView>
  );
}
