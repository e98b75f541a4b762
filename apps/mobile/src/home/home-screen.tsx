import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeCashCard } from '../cash/home-cash-card';
import { FundSearchLink } from '../catalogue/search-header';
import { TopRankedCard } from '../catalogue/top-ranked-card';
import { hasAccount, useUser } from '../core/session/use-user';
import { IndexStrip } from '../market-index/index-strip';
import { HeadlinesCard } from '../news/headlines-card';
import { InboxBell } from '../notification/inbox-bell';
import { useWide } from '../theme/use-wide';
import { Columns } from '../ui/Columns';
import { Deferred } from '../ui/Deferred';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { HomeShortcuts } from './home-shortcuts';
import { WelcomeCard } from './welcome-card';

function CashOrWelcome(): ReactNode {
  return hasAccount(useUser()) ? <HomeCashCard /> : <WelcomeCard />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <Screen
      broad
      title={t('tabs.Home')}
      header={
        <>
          {!wide && <Logo />}
          <FundSearchLink />
          <InboxBell />
        </>
      }
    >
      <Columns>
        <>
          <CashOrWelcome />
          <HomeShortcuts />
          <IndexStrip />
        </>
        <>
          <TopRankedCard />
          <Deferred fallback={<Skeleton />}>
            <HeadlinesCard />
          </Deferred>
        </>
      </Columns>
    </Screen>
  );
}
