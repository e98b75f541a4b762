import { useListFunds } from '@hecang/api-client/fund';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { shareClassOf } from '@hecang/domain/fund/share-class.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { FundRow } from '../fund/fund-row';
import { Card, Divided } from '../ui/Card';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryPart } from '../ui/QueryPart';
import { Sparkline } from './sparkline';

const FUNDS_SHOWN = 3;

/** The classes of one fund rank side by side, so only its first is shown. */
function leadersAmong(funds: readonly Fund[]): Fund[] {
  const families = funds.map(({ name }) => shareClassOf(name)?.family ?? name);
  const firsts = families.map((family) => families.indexOf(family));
  return funds
    .filter(({ rank }, index) => rank !== null && firsts[index] === index)
    .slice(0, FUNDS_SHOWN);
}

export function TopRankedCard(): ReactNode {
  const { t } = useTranslation(['catalogue', 'fund']);
  const navigation = useAppNavigation();
  const query = useListFunds({ period: 'year', buyable: 'true' });
  const leaders = query.data && leadersAmong(query.data.items);
  if (leaders?.length === 0) return null;
  return (
    <Card
      title={t('rankings.title')}
      more={{ label: t('fund:period.year'), onPress: () => navigation.navigate('Rankings') }}
    >
      <QueryPart query={query} bare rows={FUNDS_SHOWN}>
        {() => (
          <Divided>
            {leaders?.map((fund) => (
              <FundRow key={fund.code} fund={fund} middle={<Sparkline code={fund.code} />} />
            ))}
          </Divided>
        )}
      </QueryPart>
      <PastReturnsNote />
    </Card>
  );
}
