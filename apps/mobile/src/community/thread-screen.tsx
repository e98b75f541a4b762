import { getListRepliesQueryKey, listReplies, useGetPost } from '@hecang/api-client/post';
import { problemOf } from '@hecang/api-client/problem';
import { REPLY_SORTS, type BoardPost, type ReplySort } from '@hecang/domain/community/post.schema';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Button } from '../ui/Button';
import { RowsCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Footnote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PostRow } from './post-row';
import { SortChips } from './sort-chips';

function Thread({ opening, firstSort }: { opening: BoardPost; firstSort: ReplySort }): ReactNode {
  const { t } = useTranslation('community');
  const [sort, setSort] = useState(firstSort);
  const pages = usePages(getListRepliesQueryKey(opening.id, { sort }), (cursor, signal) =>
    listReplies(opening.id, { sort, cursor }, undefined, signal),
  );
  const header = (
    <>
      <RowsCard>
        <PostRow post={opening} showBoard />
      </RowsCard>
      {opening.replies > 0 && (
        <View className="-my-1.5 flex-row items-center justify-between pl-1">
          <Text strong>{t('post.replies', { number: opening.replies })}</Text>
          <SortChips sorts={REPLY_SORTS} value={sort} onChange={setSort} />
        </View>
      )}
    </>
  );
  return (
    <PagedList
      pages={pages}
      header={header}
      keyOf={(reply) => reply.id}
      renderRow={(reply) => <PostRow post={reply} />}
      empty={{ icon: MessageCircle, title: t('thread.none') }}
      footer={<Footnote text={t('disclaimer')} />}
    />
  );
}

function ThreadGone(): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'thread' });
  const navigation = useAppNavigation();
  const action = { label: t('browse'), onPress: () => navigation.navigate('Boards') };
  return (
    <Screen title={t('title')}>
      <EmptyState icon={MessageCircleOff} title={t('gone')} hint={t('goneHint')} action={action} />
    </Screen>
  );
}

/** `reply` is a new reply that the reader has come for, so the newest then show first. */
export function ThreadScreen({ id, reply }: { id: string; reply?: string }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'thread' });
  const navigation = useAppNavigation();
  const query = useGetPost(id);
  if (problemOf(query.error)?.code === 'NOT_FOUND') return <ThreadGone />;
  if (query.data?.replyTo) return <ThreadScreen id={query.data.threadId} reply={id} />;
  const write = (): void => navigation.navigate('Reply', { id });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={query.data?.status === 'visible' && <Button label={t('write')} onPress={write} />}
    >
      <QueryView query={query}>
        {(opening) => <Thread key={reply} opening={opening} firstSort={reply ? 'new' : 'old'} />}
      </QueryView>
    </Screen>
  );
}
