import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { BoardChips } from './board-chips';
import { useBoardPages } from './use-board-pages';

const SHOWN = 8;

export function BusiestBoardsCard(): ReactNode {
  const { t } = useTranslation('community', { keyPrefix: 'board' });
  const navigation = useAppNavigation();
  const boards = useBoardPages({}).data?.pages[0]?.items.slice(0, SHOWN) ?? [];
  const more = { label: t('all'), onPress: () => navigation.navigate('Boards') };
  return (
    <Card title={t('busiest')} more={more} className="pb-2.5">
      {boards.length > 0 ? (
        <BoardChips boards={boards} />
      ) : (
        <Caption className="py-[13px]">{t('everyFund')}</Caption>
      )}
    </Card>
  );
}
