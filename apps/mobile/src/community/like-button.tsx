import { likePost, unlikePost } from '@hecang/api-client/post';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '../ui/Toast';
import { CountButton } from './count-button';
import { showChanged } from './post-cache';
import { useSignedInAction } from './use-signed-in-action';

/** Shows the like at once, and takes it back if the server refuses. */
export function LikeButton({ post }: { post: BoardPost }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'post' });
  const { mutate: toggle } = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: 'post-likes' },
    mutationFn: ({ id, liked }: BoardPost) => (liked ? unlikePost(id) : likePost(id)),
    onMutate: ({ id, liked, likes }) =>
      showChanged(id, { liked: !liked, likes: likes + (liked ? -1 : 1) }),
    onError: (error, { id, liked, likes }) => {
      showChanged(id, { liked, likes });
      toastFailure(error);
    },
  });
  return (
    <CountButton
      icon={Heart}
      label={t(post.liked ? 'unlike' : 'likes', { number: post.likes })}
      count={post.likes}
      word={t('like')}
      lit={post.liked}
      onPress={useSignedInAction(() => toggle(post))}
    />
  );
}
