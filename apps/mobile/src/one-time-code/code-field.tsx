import type { CodeSent } from '@hecang/domain/auth/auth.schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { TextField, type FieldProps } from '../ui/TextField';
import { ResendButton } from './resend-button';
import { useCountdown } from './use-countdown';

type CodeFieldProps<Values extends FieldValues> = Omit<FieldProps<Values, Values>, 'label'> & {
  /** Answers with nothing when the form is not ready for a code. */
  requestCode: () => Promise<CodeSent | undefined>;
};

/** A code as one field of a longer form, beside the button that asks for it. */
export function CodeField<Values extends FieldValues>({
  requestCode,
  ...field
}: CodeFieldProps<Values>): ReactNode {
  const { t } = useTranslation('oneTimeCode');
  const [seconds, startCountdown] = useCountdown();
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: (sent) => sent && startCountdown(sent.resendAfterSeconds),
  });
  return (
    <>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <TextField
            label={t('code')}
            placeholder={t('placeholder')}
            inputMode="numeric"
            autoComplete="one-time-code"
            {...field}
          />
        </View>
        <View className="mt-6 pt-0.5">
          {request.data ? (
            <ResendButton seconds={seconds} onPress={request.mutate} />
          ) : (
            <TextButton
              label={t('send')}
              disabled={request.isPending}
              onPress={() => request.mutate()}
            />
          )}
        </View>
      </View>
      <FailureBanner error={request.error} />
    </>
  );
}
