import type { User } from '@hecang/domain/account/account.schema';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentCard } from '../agreement/consent-card';
import { QuestionCard } from '../assessment/question-card';
import { RiskLevelCard } from '../assessment/risk-level-card';
import { refresh } from '../core/api/query-client';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { showUser } from '../core/session/use-user';
import { NewPasswordCard } from '../trade-proof/new-password-card';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Outcome } from '../ui/Outcome';
import { Screen } from '../ui/Screen';
import { StepBar } from '../ui/StepBar';
import { IdentityCard } from './identity-card';
import { STEPS, useAccountOpening, type Opening } from './use-account-opening';

function Opened({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('accountOpening');
  const proceed = (): void => showUser(user);
  // The rest of the app learns of the account as this result closes, by the button or by going back.
  useEffect(() => () => void refresh('/'), []);
  return (
    <Screen title={t('title')} footer={<Button label={t('opened.proceed')} onPress={proceed} />}>
      <Outcome icon={Check} title={t('opened.title')} hint={t('opened.hint')} />
      {user.riskLevel && <RiskLevelCard level={user.riskLevel} />}
    </Screen>
  );
}

function StepButton({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation(['accountOpening', 'assessment']);
  const { step, busy, questionnaire, consent } = opening;
  if (step === 'identity') {
    const label = t(opening.isRetry ? 'identity.resubmit' : 'next');
    return (
      <>
        {!consent.given && <Footnote text={t('agreeFirst')} />}
        <Button
          label={label}
          busy={busy}
          disabled={!consent.given}
          onPress={opening.submitIdentity}
        />
      </>
    );
  }
  if (step === 'assessment' && questionnaire.previous) {
    return (
      <Button
        label={t('assessment:previous')}
        variant="secondary"
        onPress={questionnaire.previous}
      />
    );
  }
  return (
    <Button
      label={t('previousStep')}
      variant="secondary"
      disabled={busy}
      onPress={opening.goBack}
    />
  );
}

/** Stands in for any screen that needs an account, until there is one. */
export function AccountOpening({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('accountOpening');
  const opening = useAccountOpening(user);
  const { step, form, busy } = opening;
  if (opening.opened) return <Opened user={opening.opened} />;
  return (
    <Screen title={t('title')} footer={<StepButton opening={opening} />}>
      <StepBar labels={STEPS.map((each) => t(`steps.${each}`))} current={STEPS.indexOf(step)} />
      <FailureBanner error={opening.error} />
      {step === 'identity' && <IdentityCard form={form} onSubmit={opening.submitIdentity} />}
      {step === 'identity' && <ConsentCard {...opening.consent} />}
      {step === 'assessment' && <QuestionCard {...opening.questionnaire} />}
      {step === 'password' && <NewPasswordCard onChosen={opening.submitPassword} busy={busy} />}
      {busy && <Footnote text={t('verifying')} />}
      <LeaveGuard when={form.formState.isDirty} />
    </Screen>
  );
}

/** The route needs an account, so by the time this shows, the opening is done. */
export function AccountOpeningScreen(): ReactNode {
  const navigation = useAppNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return null;
}
