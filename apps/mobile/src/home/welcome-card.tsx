import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { HeroPitch } from '../ui/HeroPitch';

/** Leads a guest to sign in, and a user with no account to open one. */
export function WelcomeCard(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'welcome' });
  const navigation = useAppNavigation();
  const signedIn = useUserId() !== undefined;
  return (
    <HeroCard>
      <HeroPitch
        title={t(signedIn ? 'openTitle' : 'guestTitle')}
        hint={t(signedIn ? 'openHint' : 'guestHint')}
      />
      <Button
        label={t(signedIn ? 'open' : 'signIn')}
        variant="hero"
        compact
        className="self-start"
        onPress={() => navigation.navigate(signedIn ? 'AccountOpening' : 'SignIn')}
      />
    </HeroCard>
  );
}
