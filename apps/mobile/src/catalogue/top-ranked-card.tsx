import { useListFunds } from '@hecang/api-client/fund';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { FundRow } from '../fund/fund-row';
import { Card, Divided } from '../ui/Card';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Skeleton } from '../ui/Skeleton';
import { Sparkline } from './sparkline';

const FUNDS_SHOWN = 3;

export function TopRankedCard(): ReactNode {
  const { t } = useTranslation(['catalogue', 'fund']);
  const navigation = useAppNavigation();
  const query = useListFunds({ period: 'year', buyable: 'true' });
  const leaders = query.data?.items.slice(0, FUNDS_SHOWN).filter(({ rank }) => rank !== null);
  if (leaders?.length === 0) return null;
  return (
    <Card
      title={t('rankings.title')}
      more={{ label: t('fund:period.year'), onPress: () => navigation.navigate('Rankings') }}
    >
      <QueryView query={query} skeleton={<Skeleton bare rows={FUNDS_SHOWN} />}>
        {() => (
          <Divided>
            {leaders?.map((fund) => (
              <FundRow key={fund.code} fund={fund} middle={<Sparkline code={fund.code} />} />
            ))}
          </Divided>
        )}
      </QueryView>
      <PastReturnsNote />
    </Card>
  );
}
