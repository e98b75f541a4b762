import { maskMobile } from '@hecang/domain/auth/auth.schema';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgreementLink } from '../agreement/agreement-link';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { hasAccount, useUser } from '../core/session/use-user';
import { CodeInput } from '../one-time-code/code-input';
import { ResendButton } from '../one-time-code/resend-button';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { useSignInForm } from './use-sign-in-form';

/** Also stands in for any screen that a guest may not see, until they have signed in. */
export function SignIn(): ReactNode {
  const { t } = useTranslation(['signIn', 'oneTimeCode']);
  const form = useSignInForm();
  const mobile = form.awaitingCodeFor;
  return (
    <Screen title={t('title')}>
      <View className="gap-1 px-1 pb-3 pt-6">
        <Logo />
        <Text size="title" strong className="mt-3">
          {t(mobile ? 'codeTitle' : 'welcome')}
        </Text>
        <Text size="label" tone="secondary">
          {mobile ? t('sentTo', { mobile: maskMobile(mobile) }) : t('pitch')}
        </Text>
      </View>
      {mobile ? (
        <Card className="gap-3">
          <CodeInput onEnter={form.verify} />
          <FailureBanner error={form.error} />
          <View className="-my-2 flex-row justify-between">
            <TextButton label={t('changeMobile')} onPress={form.changeRecipient} />
            <ResendButton seconds={form.resendIn} onPress={form.sendCode} />
          </View>
        </Card>
      ) : (
        <Card className="gap-4">
          <TextField
            control={form.control}
            name="mobile"
            label={t('mobile')}
            placeholder={t('mobilePlaceholder')}
            hint={t('mobileHint')}
            inputMode="tel"
            autoComplete="tel"
            autoFocus
            onSubmitEditing={form.sendCode}
          />
          <FailureBanner error={form.error} />
          <Button label={t('oneTimeCode:send')} busy={form.busy} onPress={form.sendCode} />
        </Card>
      )}
      <View className="flex-row flex-wrap items-center justify-center">
        <Text size="label" tone="muted">
          {t('privacyLead')}
        </Text>
        <AgreementLink slug="privacy" title={t('privacy')} />
      </View>
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  const navigation = useAppNavigation();
  const user = useUser();
  const [signedIn, opened] = [user !== null, hasAccount(user)];
  useEffect(() => {
    if (opened) navigation.goBack();
    else if (signedIn) navigation.replace('AccountOpening');
  }, [navigation, signedIn, opened]);
  return <SignIn />;
}
