import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetsEntry } from '../assets/assets-entry';
import { hasAccount, useUser } from '../core/session/use-user';
import { WelcomeCard } from '../home/welcome-card';
import { InboxBell } from '../notification/inbox-bell';
import { Columns } from '../ui/Columns';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { MyShortcuts } from './my-shortcuts';
import { AccountCard, GeneralCard } from './settings-cards';
import { SignOutButton } from './sign-out-button';
import { UserCard } from './user-card';

export function MeScreen(): ReactNode {
  const title = useTranslation().t('tabs.Me');
  const user = useUser();
  return (
    <Screen
      broad
      title={title}
      header={
        <TabHeader title={title}>
          <InboxBell />
        </TabHeader>
      }
    >
      <Columns>
        <>
          {user && <UserCard user={user} />}
          {hasAccount(user) ? <AssetsEntry /> : <WelcomeCard />}
          {hasAccount(user) && <MyShortcuts />}
        </>
        <>
          {user && <AccountCard />}
          <GeneralCard />
          {user && <SignOutButton />}
        </>
      </Columns>
    </Screen>
  );
}
