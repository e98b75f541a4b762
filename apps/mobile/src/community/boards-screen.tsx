import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Screen } from '../ui/Screen';
import { BoardFinder } from './board-finder';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('board.title')} scroll={false}>
      <BoardFinder on="page" onPick={(id) => navigation.push('Board', { id })} />
    </Screen>
  );
}
