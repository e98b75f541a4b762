import type { BoardPost } from '@hecang/domain/community/post.schema';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';
import { FundName } from '../ui/FundTitle';
import { Text, type TextProps } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { CountButton } from './count-button';
import { LikeButton } from './like-button';
import { PostByline } from './post-byline';

const PREVIEW_LINES = 4;

interface PostRowProps {
  post: BoardPost;
  showBoard?: boolean;
  /** Makes the row a preview of its thread. Without it the whole text shows. */
  onOpen?: () => void;
  selected?: boolean;
}

function PostText({ post, ...look }: TextProps & { post: BoardPost }): ReactNode {
  const { t } = useTranslation('community');
  // Inside a thread, an answer to its opening post needs no saying so.
  const obvious = look.numberOfLines === undefined && post.replyTo === post.threadId;
  return (
    <Text {...look}>
      {post.replyTo !== null && !obvious && (
        <Text tone="muted">{t('post.answers', { name: post.replyToName })}</Text>
      )}
      {post.text}
    </Text>
  );
}

function BoardLink({ post }: { post: BoardPost }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TouchableRow
      onPress={() => navigation.push('Board', { id: post.boardId })}
      className="h-11 shrink justify-center"
    >
      <View className="flex-row rounded-full bg-primary-tint px-2.5 py-0.5">
        <FundName name={post.boardName} size="caption" tone="primary" />
      </View>
    </TouchableRow>
  );
}

function PostActions({ post, showBoard, onOpen }: PostRowProps): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'post' });
  const navigation = useAppNavigation();
  const { id, replies, authorName } = post;
  const action =
    onOpen && replies > 0
      ? { label: t('replies', { number: replies }), onPress: onOpen }
      : {
          label: t('addReply', { name: authorName, number: replies }),
          onPress: () => navigation.navigate('Reply', { id }),
        };
  return (
    <View className="flex-row items-center">
      {showBoard && <BoardLink post={post} />}
      <View className="flex-1" />
      <CountButton {...action} icon={MessageCircle} count={replies} word={t('reply')} />
      <LikeButton post={post} />
    </View>
  );
}

export function PostRow(props: PostRowProps): ReactNode {
  const { post, onOpen, selected } = props;
  const { t } = useTranslation('community');
  return (
    <View className="pt-3">
      <PostByline post={post} />
      {onOpen ? (
        <TouchableRow onPress={onOpen} className="min-h-11 justify-center pt-1.5">
          <PostText post={post} numberOfLines={PREVIEW_LINES} tone={selected ? 'primary' : 'ink'} />
        </TouchableRow>
      ) : (
        <PostText post={post} selectable className="pt-1.5" />
      )}
      {post.status === 'hidden' ? (
        <View className="pb-4 pt-2">
          <Banner text={t('post.hidden')} />
        </View>
      ) : (
        <PostActions {...props} />
      )}
    </View>
  );
}
