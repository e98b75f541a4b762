import { sendResetCode } from '@hecang/api-client/security';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityField } from '../account-opening/identity-field';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUser } from '../core/session/use-user';
import { CodeField } from '../one-time-code/code-field';
import { NewPasswordCard } from '../trade-proof/new-password-card';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Outcome } from '../ui/Outcome';
import { Screen } from '../ui/Screen';
import { StepBar } from '../ui/StepBar';
import { RESET_STEPS, usePasswordReset, type PasswordReset } from './use-password-reset';

function Evidence({ form: { control, setFocus }, submitEvidence }: PasswordReset): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'reset' });
  const user = useUser();
  return (
    <>
      <Card className="gap-3">
        <IdentityField control={control} name="idNumber" onSubmit={() => setFocus('cardNumber')} />
        <IdentityField control={control} name="cardNumber" onSubmit={() => setFocus('code')} />
        <CodeField
          control={control}
          name="code"
          hint={user ? t('codeHint', { mobile: maskMobile(user.mobile) }) : undefined}
          requestCode={() => sendResetCode()}
          onSubmitEditing={submitEvidence}
        />
      </Card>
      <Footnote text={t('anyCard')} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation(['security', 'core']);
  const navigation = useAppNavigation();
  const reset = usePasswordReset();
  const { step, attempt } = reset;
  const title = t('reset.title');
  if (attempt.isSuccess) {
    return (
      <Screen title={title} footer={<Button label={t('core:done')} onPress={navigation.goBack} />}>
        <Outcome icon={Check} title={t('reset.done')} hint={t('reset.doneHint')} />
      </Screen>
    );
  }

  const label = t(attempt.variables ? 'reset.resubmit' : 'reset.next');
  const footer = step === 'evidence' && (
    <Button label={label} busy={attempt.isPending} onPress={reset.submitEvidence} />
  );
  return (
    <Screen title={title} footer={footer}>
      <StepBar
        labels={RESET_STEPS.map((each) => t(`reset.steps.${each}`))}
        current={RESET_STEPS.indexOf(step)}
      />
      {attempt.error ? (
        <FailureBanner error={attempt.error} />
      ) : (
        <Banner text={t('reset.caution')} />
      )}
      {step === 'evidence' ? (
        <Evidence {...reset} />
      ) : (
        <NewPasswordCard onChosen={attempt.mutate} busy={attempt.isPending} />
      )}
      <LeaveGuard when={reset.form.formState.isDirty} />
    </Screen>
  );
}
