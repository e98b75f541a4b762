import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetsEntry } from '../assets/assets-entry';
import { hasAccount, useUser } from '../core/session/use-user';
import { HelpCard } from '../help/help-card';
import { WelcomeCard } from '../home/welcome-card';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SignOutButton } from './sign-out-button';
import { UserCard } from './user-card';

export function MeScreen(): ReactNode {
  const title = useTranslation().t('tabs.Me');
  const user = useUser();
  return (
    <Screen title={title} header={<TabHeader title={title} />}>
      {user && <UserCard user={user} />}
      {hasAccount(user) ? <AssetsEntry /> : <WelcomeCard />}
      <HelpCard />
      {user && <SignOutButton />}
    </Screen>
  );
}
