import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAccount, useUser } from '../core/session/use-user';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { HomeShortcuts } from './home-shortcuts';
import { WelcomeCard } from './welcome-card';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('tabs.Home')} header={<Logo />}>
      {!hasAccount(user) && <WelcomeCard />}
      <HomeShortcuts />
    </Screen>
  );
}
