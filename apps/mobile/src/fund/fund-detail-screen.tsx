import { useGetFund } from '@hecang/api-client/fund';
import { isBuyable } from '@hecang/domain/fund/fund-terms.rules';
import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldingOddsCard } from '../backtest/holding-odds-card';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { FundNewsCard } from '../news/fund-news-card';
import { LockCard } from '../private-fund/lock-card';
import { Columns } from '../ui/Columns';
import { Deferred } from '../ui/Deferred';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { TextButton } from '../ui/TextButton';
import { ChartCard } from './chart-card';
import { FeeCard } from './fee-card';
import { FundActions } from './fund-actions';
import { HistoryCard } from './history-card';
import { HoldingLink } from './holding-link';
import { LinksCard } from './links-card';
import { ProfileCard } from './profile-card';
import { ReturnsCard } from './returns-card';
import { SummaryCard } from './summary-card';
import { TopHoldingsCard } from './top-holdings-card';
import { TradingDatesCard } from './trading-dates-card';

function FundCards({ fund }: { fund: FundDetail }): ReactNode {
  const isInvestor = hasAccount(useUser());
  const hasHistory = fund.navDate !== null;
  return (
    <>
      <Columns>
        <>
          <SummaryCard fund={fund} />
          <Deferred fallback={<Skeleton rows={6} />}>
            {isInvestor && <HoldingLink code={fund.code} />}
            {hasHistory && <ChartCard fund={fund} />}
            <FeeCard fund={fund} />
            {fund.type === 'private' && <LockCard fund={fund} />}
            {isBuyable(fund) && <TradingDatesCard fund={fund} side="buy" />}
            <LinksCard fund={fund} />
            <ProfileCard fund={fund} />
          </Deferred>
        </>
        <Deferred fallback={<Skeleton rows={6} />}>
          {hasHistory && <ReturnsCard fund={fund} />}
          {hasHistory && <HoldingOddsCard fund={fund} />}
          {hasHistory && <HistoryCard fund={fund} />}
          <TopHoldingsCard holdings={fund.topHoldings} />
          <FundNewsCard code={fund.code} />
        </Deferred>
      </Columns>
      <PastReturnsNote />
    </>
  );
}

export function FundDetailScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('fund');
  const navigation = useAppNavigation();
  const query = useGetFund(code);
  const compare = (): void => navigation.navigate('Compare', { codes: code });
  return (
    <Screen
      broad
      title={t('title')}
      headerAction={query.data && <TextButton label={t('compare')} onPress={compare} />}
      footer={query.data && <FundActions fund={query.data} />}
    >
      <QueryView query={query} skeleton={<Skeleton rows={8} />}>
        {(fund) => <FundCards key={code} fund={fund} />}
      </QueryView>
    </Screen>
  );
}
