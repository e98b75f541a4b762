import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetsEntry } from '../assets/assets-entry';
import { hasAccount, useUser } from '../core/session/use-user';
import { WelcomeCard } from '../home/welcome-card';
import { InboxBell } from '../notification/inbox-bell';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { AccountCard, GeneralCard } from './settings-cards';
import { SignOutButton } from './sign-out-button';
import { UserCard } from './user-card';

export function MeScreen(): ReactNode {
  const title = useTranslation().t('tabs.Me');
  const user = useUser();
  return (
    <Screen
      title={title}
      header={
        <TabHeader title={title}>
          <InboxBell />
        </TabHeader>
      }
    >
      {user && <UserCard user={user} />}
      {hasAccount(user) ? <AssetsEntry /> : <WelcomeCard />}
      {user && <AccountCard />}
      <GeneralCard />
      {user && <SignOutButton />}
    </Screen>
  );
}
