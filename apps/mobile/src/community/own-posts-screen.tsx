import { getListOwnPostsQueryKey, listOwnPosts } from '@hecang/api-client/post';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { PostRow } from './post-row';

export function OwnPostsScreen(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const pages = usePages(getListOwnPostsQueryKey(), (cursor, signal) =>
    listOwnPosts({ cursor }, undefined, signal),
  );
  const action = { label: t('write'), onPress: () => navigation.navigate('NewPost') };
  return (
    <Screen title={t('mine.title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(post) => post.id}
        renderRow={(post) => (
          <PostRow
            post={post}
            showBoard
            onOpen={() => navigation.push('Thread', { id: post.threadId })}
          />
        )}
        empty={{ icon: MessagesSquare, title: t('mine.none'), hint: t('mine.noneHint'), action }}
      />
    </Screen>
  );
}
