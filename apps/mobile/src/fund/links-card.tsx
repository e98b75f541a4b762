import { hasNavToWatch } from '@hecang/domain/alert/alert.rules';
import { reasonNoBacktest } from '@hecang/domain/backtest/backtest.rules';
import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FundAlertsRow } from '../alert/fund-alerts-row';
import { FundBoardRow } from '../community/fund-board-row';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function LinksCard({ fund }: { fund: FundDetail }): ReactNode {
  const { t } = useTranslation('fund');
  const navigation = useAppNavigation();
  const { code, managers, trackedIndex } = fund;
  const companyId = fund.companyId ?? undefined;
  return (
    <RowsCard>
      {hasNavToWatch(fund) && <FundAlertsRow code={code} />}
      {managers.map((name) => (
        <ListRow
          key={name}
          label={t('profile.manager')}
          value={name}
          onPress={() => navigation.navigate('Manager', { name, companyId })}
        />
      ))}
      {trackedIndex && (
        <ListRow
          label={t('profile.trackedIndex')}
          value={trackedIndex.name}
          onPress={() => navigation.navigate('MarketIndex', { code: trackedIndex.code })}
        />
      )}
      <ListRow
        label={t('rules.title')}
        onPress={() => navigation.navigate('FundRules', { code })}
      />
      {reasonNoBacktest(fund) === null && (
        <ListRow label={t('backtest')} onPress={() => navigation.navigate('Backtest', { code })} />
      )}
      <FundBoardRow code={code} />
    </RowsCard>
  );
}
