import { getListCashMovesQueryKey, listCashMoves } from '@hecang/api-client/cash-move';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { CashMoveRow } from './cash-move-row';

export function CashMovesScreen(): ReactNode {
  const { t } = useTranslation('cash');
  const navigation = useAppNavigation();
  const pages = usePages(getListCashMovesQueryKey(), (cursor, signal) =>
    listCashMoves({ cursor }, { signal }),
  );
  const action = { label: t('topUp.title'), onPress: () => navigation.navigate('TopUp') };
  return (
    <Screen title={t('moves.title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(move) => move.id}
        renderRow={(move) => <CashMoveRow move={move} />}
        empty={{ icon: ArrowLeftRight, title: t('moves.empty'), action }}
      />
    </Screen>
  );
}
