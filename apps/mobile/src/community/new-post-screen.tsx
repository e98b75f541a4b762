import { useGetBoard } from '@hecang/api-client/board';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useSetParams } from '../core/navigation/use-set-params';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { BoardFinder } from './board-finder';
import { ComposeScreen } from './compose-screen';
import { usePostForm } from './use-post-form';

export function NewPostScreen({ boardId = '' }: { boardId?: string }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const setParams = useSetParams<{ boardId: string }>();
  const board = useGetBoard(boardId).data;
  const form = usePostForm();
  const [choosing, setChoosing] = useState(false);

  function choose(id: string): void {
    setParams({ boardId: id });
    setChoosing(false);
  }

  return (
    <ComposeScreen
      title={t('write')}
      form={form}
      onSend={() => (boardId ? form.send({ boardId }) : setChoosing(true))}
      onPublished={({ id }) => navigation.replace('Thread', { id })}
    >
      <RowsCard>
        <ListRow
          label={t('compose.board')}
          value={board?.name ?? t('compose.chooseBoard')}
          onPress={() => setChoosing(true)}
        />
      </RowsCard>
      {choosing && (
        <Sheet tall title={t('compose.chooseBoard')} onClose={() => setChoosing(false)}>
          <BoardFinder on="card" onPick={choose} />
        </Sheet>
      )}
    </ComposeScreen>
  );
}
