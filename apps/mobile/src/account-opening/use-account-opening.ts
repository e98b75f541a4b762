import { getMe, openAccount } from '@hecang/api-client/onboarding';
import { problemOf } from '@hecang/api-client/problem';
import type { OpenAccountRequest, User } from '@hecang/domain/account/account.schema';
import { identitySchema, type Identity } from '@hecang/domain/account/identity.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useConsent, type Consent } from '../agreement/use-consent';
import { useQuestionnaire, type Questionnaire } from '../assessment/use-questionnaire';
import { hashTradePassword } from '../trade-proof/hash-trade-password';

export const STEPS = ['identity', 'assessment', 'password'] as const;
type Step = (typeof STEPS)[number];

export interface Opening {
  step: Step;
  form: UseFormReturn<Identity>;
  consent: Consent;
  questionnaire: Questionnaire;
  submitIdentity: () => void;
  submitPassword: (digits: string) => void;
  goBack: () => void;
  busy: boolean;
  error: unknown;
  /** Everything has been entered once, so a corrected identity is sent straight away. */
  isRetry: boolean;
  opened?: User;
}

async function open(request: OpenAccountRequest): Promise<User> {
  try {
    return await openAccount(request);
  } catch (error) {
    // An earlier try went through, and only its reply was lost.
    if (problemOf(error)?.code === 'ALREADY_OPEN') return getMe();
    throw error;
  }
}

export function useAccountOpening(user: User): Opening {
  const [step, setStep] = useState<Step>('identity');
  const form = useForm({
    resolver: zodResolver(identitySchema),
    mode: 'onTouched',
    defaultValues: { realName: '', idNumber: '', cardNumber: '', bankMobile: user.mobile },
  });
  const consent = useConsent();
  const questionnaire = useQuestionnaire(() => setStep('password'));
  const attempt = useMutation({
    mutationFn: async (digits: string) =>
      open({
        ...form.getValues(),
        agreements: consent.given,
        answers: questionnaire.answers,
        tradePassword: await hashTradePassword(digits),
      }),
    onError: () => {
      setStep('identity');
      consent.agreements.refetch();
    },
  });
  const chosenDigits = attempt.variables;

  return {
    step,
    form,
    consent,
    questionnaire,
    submitIdentity: form.handleSubmit(() => {
      if (!consent.given) return;
      if (chosenDigits) attempt.mutate(chosenDigits);
      else setStep('assessment');
    }),
    submitPassword: attempt.mutate,
    goBack: () => setStep(step === 'password' ? 'assessment' : 'identity'),
    busy: attempt.isPending,
    error: attempt.error,
    isRetry: chosenDigits !== undefined,
    opened: attempt.data,
  };
}
