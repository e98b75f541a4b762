import type { ThreadSort } from '@hecang/domain/community/post.schema';
import type { NewsCategory } from '@hecang/domain/news/news.rules';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusiestBoardsCard } from '../community/busiest-boards-card';
import { ThreadList } from '../community/thread-list';
import { ThreadScreen } from '../community/thread-screen';
import { useThreads } from '../community/use-threads';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ArticleScreen } from '../news/article-screen';
import { NewsFeed } from '../news/news-feed';
import { useNewsFeed } from '../news/use-news';
import { IconButton } from '../ui/IconButton';
import { useReadingPane } from '../ui/SplitView';
import { DiscoverFrame, type Section } from './discover-frame';

function NewsSection({ category }: { category?: NewsCategory }): ReactNode {
  const { t } = useTranslation('news');
  const { navigate } = useAppNavigation();
  const feed = useNewsFeed(category);
  const pane = useReadingPane(feed.topId);
  return (
    <DiscoverFrame
      section="news"
      actions={
        <IconButton
          icon={Search}
          label={t('search.title')}
          onPress={() => navigate('NewsSearch')}
        />
      }
      detail={pane?.shownId !== undefined && <ArticleScreen key={pane.shownId} id={pane.shownId} />}
    >
      <NewsFeed feed={feed} pane={pane} />
    </DiscoverFrame>
  );
}

function CommunitySection({ sort }: { sort?: ThreadSort }): ReactNode {
  const { t } = useTranslation('community');
  const { navigate } = useAppNavigation();
  const threads = useThreads(sort);
  const pane = useReadingPane(threads.pages.data?.pages[0]?.items[0]?.id);
  return (
    <DiscoverFrame
      section="community"
      actions={
        <>
          <IconButton icon={Search} label={t('board.search')} onPress={() => navigate('Boards')} />
          <IconButton icon={SquarePen} label={t('write')} onPress={() => navigate('NewPost')} />
        </>
      }
      detail={pane?.shownId !== undefined && <ThreadScreen key={pane.shownId} id={pane.shownId} />}
    >
      <ThreadList threads={threads} pane={pane}>
        <BusiestBoardsCard />
      </ThreadList>
    </DiscoverFrame>
  );
}

interface DiscoverParams {
  section?: Section;
  category?: NewsCategory;
  sort?: ThreadSort;
}

export function DiscoverScreen({ section, category, sort }: DiscoverParams): ReactNode {
  if (section === 'community') return <CommunitySection sort={sort} />;
  return <NewsSection category={category} />;
}
