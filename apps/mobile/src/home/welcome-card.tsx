import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Text } from '../ui/Text';

/** Leads a guest to sign in, and a user with no account to open one. */
export function WelcomeCard(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'welcome' });
  const navigation = useAppNavigation();
  const signedIn = useUserId() !== undefined;
  return (
    <HeroCard>
      <View className="gap-1">
        <Text size="title" tone="on-hero" strong>
          {t(signedIn ? 'openTitle' : 'guestTitle')}
        </Text>
        <Text size="label" tone="on-hero-soft">
          {t(signedIn ? 'openHint' : 'guestHint')}
        </Text>
      </View>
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
