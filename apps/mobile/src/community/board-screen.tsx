import { useGetBoard } from '@hecang/api-client/board';
import type { BoardDetail } from '@hecang/domain/community/board.schema';
import type { ThreadSort } from '@hecang/domain/community/post.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { BoardChips } from './board-chips';
import { postCountText, subjectText } from './board-words';
import { ThreadList } from './thread-list';
import { useThreads } from './use-threads';

function BoardCard({ board }: { board: BoardDetail }): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'board' });
  const navigation = useAppNavigation();
  const { kind, code, name, profile, heldCompanies } = board;
  const toFund = { label: t('fund'), onPress: () => navigation.push('FundDetail', { code }) };
  return (
    <Card title={name} more={kind === 'fund' ? toFund : undefined}>
      <Caption className="-mt-1.5">
        {subjectText(board)} · {postCountText(board)}
      </Caption>
      {Boolean(profile) && (
        <Text size="label" tone="secondary" className="mt-2">
          {profile}
        </Text>
      )}
      {heldCompanies.length > 0 && (
        <View className="-mb-1.5 mt-1.5 flex-row items-center gap-2">
          <Caption>{t('held')}</Caption>
          <BoardChips boards={heldCompanies} />
        </View>
      )}
    </Card>
  );
}

export function BoardScreen({ id, sort }: { id: string; sort?: ThreadSort }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const query = useGetBoard(id);
  const threads = useThreads(sort, id);
  const write = (): void => navigation.navigate('NewPost', { boardId: id });
  return (
    <Screen
      title={t('board.title')}
      scroll={false}
      footer={query.data && <Button label={t('write')} onPress={write} />}
    >
      <QueryView query={query}>
        {(board) => (
          <ThreadList threads={threads}>
            <BoardCard board={board} />
          </ThreadList>
        )}
      </QueryView>
    </Screen>
  );
}
