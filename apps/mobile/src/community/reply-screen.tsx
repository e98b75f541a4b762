import { useGetPost } from '@hecang/api-client/post';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { Text } from '../ui/Text';
import { ComposeScreen } from './compose-screen';
import { usePostForm } from './use-post-form';

export function ReplyScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'post' });
  const navigation = useAppNavigation();
  const query = useGetPost(id);
  const form = usePostForm();
  const boardId = query.data?.boardId;

  function showInThread(reply: BoardPost): void {
    const params = { id: reply.threadId, reply: reply.id };
    const cameFromThread = navigation.getState().routes.at(-2)?.name === 'Thread';
    if (cameFromThread) navigation.popTo('Thread', params);
    else navigation.replace('Thread', params);
  }

  return (
    <ComposeScreen
      title={t('reply')}
      form={form}
      onSend={boardId ? () => form.send({ boardId, replyTo: id }) : undefined}
      onPublished={showInThread}
    >
      <QueryPart query={query} rows={1}>
        {({ authorName, text }) => (
          <Card className="gap-1">
            <Text size="label" strong>
              {t('replyTo', { name: authorName })}
            </Text>
            <Text size="label" tone="secondary" numberOfLines={3}>
              {text}
            </Text>
          </Card>
        )}
      </QueryPart>
    </ComposeScreen>
  );
}
