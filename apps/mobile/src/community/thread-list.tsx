import { THREAD_SORTS } from '@hecang/domain/community/post.schema';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Footnote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import type { ReadingPane } from '../ui/SplitView';
import { PostRow } from './post-row';
import { SortChips } from './sort-chips';
import type { Threads } from './use-threads';

type ThreadListProps = PropsWithChildren<{ threads: Threads; pane?: ReadingPane }>;

/** Children scroll away above the threads. */
export function ThreadList({ threads, pane, children }: ThreadListProps): ReactNode {
  const { boardId, sort, setSort, pages } = threads;
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const open = pane?.show ?? ((id: string) => navigation.push('Thread', { id }));
  const write = (): void => navigation.navigate('NewPost', boardId ? { boardId } : undefined);
  return (
    <PagedList
      pages={pages}
      keyOf={(post) => post.id}
      header={
        <>
          {children}
          <View className="-my-1.5">
            <SortChips sorts={THREAD_SORTS} value={sort} onChange={setSort} />
          </View>
        </>
      }
      renderRow={(post) => (
        <PostRow
          post={post}
          showBoard={!boardId}
          selected={pane?.shownId === post.id}
          onOpen={() => open(post.id)}
        />
      )}
      empty={{
        icon: MessagesSquare,
        title: t(`empty.${sort}.title`),
        hint: t(`empty.${sort}.hint`),
        action: boardId ? undefined : { label: t('write'), onPress: write },
      }}
      footer={<Footnote text={t('disclaimer')} />}
    />
  );
}
