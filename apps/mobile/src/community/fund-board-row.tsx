import { useGetBoard } from '@hecang/api-client/board';
import { boardIdOf } from '@hecang/domain/community/board.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ListRow } from '../ui/ListRow';
import { postCountText } from './board-words';

export function FundBoardRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const id = boardIdOf('fund', code);
  const board = useGetBoard(id).data;
  return (
    <ListRow
      label={t('board.title')}
      value={board && postCountText(board)}
      onPress={() => navigation.push('Board', { id })}
    />
  );
}
