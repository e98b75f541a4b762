import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import type { ReadingPane } from '../ui/SplitView';
import { NewsRow } from './news-row';
import type { NewsPages } from './use-news';

interface NewsListProps {
  pages: NewsPages;
  empty?: EmptyStateProps;
  pane?: ReadingPane;
}

export function NewsList({ pages, empty, pane }: NewsListProps): ReactNode {
  const { t } = useTranslation('news');
  const action = { label: t('refresh'), onPress: () => void pages.refetch() };
  return (
    <PagedList
      pages={pages}
      keyOf={(item) => item.id}
      renderRow={(item) => <NewsRow item={item} pane={pane} />}
      empty={empty ?? { icon: Newspaper, title: t('empty'), hint: t('emptyHint'), action }}
      footer={<Footnote text={t('end')} />}
    />
  );
}
