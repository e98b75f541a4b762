import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { FundList } from '../fund/fund-list';
import { useFundPages } from '../fund/use-fund-pages';
import { Heading } from '../ui/Heading';
import { Screen } from '../ui/Screen';
import { IndexCard } from './index-card';

export function IndexScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('marketIndex');
  const navigation = useAppNavigation();
  const openRankings = (): void => navigation.navigate('Rankings', { type: 'index' });
  return (
    <Screen title={t('detail')} scroll={false}>
      <FundList
        pages={useFundPages({ trackedIndex: code })}
        header={
          <>
            <IndexCard code={code} />
            <Heading className="mt-1 px-1">{t('tracking')}</Heading>
          </>
        }
        empty={{
          title: t('noTracking'),
          action: { label: t('indexFunds'), onPress: openRankings },
        }}
      />
    </Screen>
  );
}
