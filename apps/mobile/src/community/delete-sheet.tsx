import { useDeletePost } from '@hecang/api-client/post';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { toast } from '../ui/Toast';
import { refreshCommunity } from './post-cache';

export function DeleteSheet({
  post,
  onClose,
}: {
  post: BoardPost;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'remove' });
  const { mutate, error, isPending } = useDeletePost({
    mutation: {
      onSuccess: () => {
        toast(t('done'));
        onClose();
        void refreshCommunity();
      },
    },
  });
  const onPress = (): void => mutate({ id: post.id });
  return (
    <ConfirmSheet
      title={t('title')}
      text={t(post.replyTo ? 'reply' : 'thread')}
      confirm={{ label: t('confirm'), variant: 'danger', busy: isPending, onPress }}
      error={error}
      onClose={onClose}
    />
  );
}
