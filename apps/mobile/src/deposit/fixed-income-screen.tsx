import { getListFixedIncomeQueryKey, listFixedIncome } from '@hecang/api-client/fixed-income';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { BondShelf } from './bond-shelf';
import { FixedIncomeRow } from './fixed-income-row';
import { MyDepositsLink } from './my-deposits-link';

export function FixedIncomeScreen(): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'fixed' });
  const navigation = useAppNavigation();
  const pages = usePages(getListFixedIncomeQueryKey(), (cursor, signal) =>
    listFixedIncome({ cursor }, { signal }),
  );
  const nothingOnSale = pages.data?.pages[0]?.items.length === 0;
  const empty = {
    icon: ShieldCheck,
    title: t('empty'),
    action: { label: t('emptyAction'), onPress: () => navigation.navigate('Term') },
  };
  return (
    <Screen title={t('title')} headerAction={<MyDepositsLink />} scroll={nothingOnSale}>
      {nothingOnSale ? (
        <>
          <EmptyState {...empty} />
          <BondShelf />
        </>
      ) : (
        <PagedList
          pages={pages}
          keyOf={(product) => product.id}
          renderRow={(product) => <FixedIncomeRow product={product} />}
          empty={empty}
          footer={<BondShelf />}
        />
      )}
    </Screen>
  );
}
