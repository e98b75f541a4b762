import { resetTradePassword } from '@hecang/api-client/security';
import { resetEvidenceSchema, type ResetEvidence } from '@hecang/domain/account/security.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { refresh } from '../core/api/query-client';
import { hashTradePassword } from '../trade-proof/hash-trade-password';

export const RESET_STEPS = ['evidence', 'password'] as const;

export interface PasswordReset {
  step: (typeof RESET_STEPS)[number];
  form: UseFormReturn<ResetEvidence>;
  /** Once a password has been chosen, corrected evidence is sent straight away. */
  submitEvidence: () => void;
  attempt: UseMutationResult<void, Error, string>;
}

export function usePasswordReset(): PasswordReset {
  const [step, setStep] = useState<PasswordReset['step']>('evidence');
  const form = useForm({
    resolver: zodResolver(resetEvidenceSchema),
    mode: 'onTouched',
    defaultValues: { idNumber: '', cardNumber: '', code: '' },
  });
  const attempt = useMutation({
    mutationFn: async (digits: string) =>
      resetTradePassword({
        ...form.getValues(),
        newTradePassword: await hashTradePassword(digits),
      }),
    onSuccess: () => void refresh('/'),
    onError: () => setStep('evidence'),
  });
  const submitEvidence = form.handleSubmit(() =>
    attempt.variables ? attempt.mutate(attempt.variables) : setStep('password'),
  );
  return { step, form, submitEvidence, attempt };
}
