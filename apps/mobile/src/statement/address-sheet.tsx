import { useRemoveStatementAddress } from '@hecang/api-client/statement-address';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refresh } from '../core/api/query-client';
import { CodeInput } from '../one-time-code/code-input';
import { ResendButton } from '../one-time-code/resend-button';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/Toast';
import { useAddressForm, type AddressForm } from './use-address-form';

function AddressStep({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation('statement', { keyPrefix: 'address' });
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('hint')}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => form.sendCode()}
      />
      <Button label={t('sendCode')} busy={form.busy} onPress={form.sendCode} />
    </>
  );
}

function CodeStep({ form, email }: { form: AddressForm; email: string }): ReactNode {
  const { t } = useTranslation('statement', { keyPrefix: 'address' });
  return (
    <>
      <Text size="label" tone="secondary">
        {t('sent', { email })}
      </Text>
      <CodeInput onEnter={form.verify} />
      <View className="flex-row justify-between">
        <TextButton label={t('edit')} onPress={form.changeRecipient} />
        <ResendButton seconds={form.resendIn} onPress={form.sendCode} />
      </View>
    </>
  );
}

function RemoveButton({ onRemoved }: { onRemoved: () => void }): ReactNode {
  const { t } = useTranslation('statement', { keyPrefix: 'address' });
  const remove = useRemoveStatementAddress({
    mutation: {
      onSuccess: () => {
        void refresh('/statements/address');
        toast(t('removed'));
        onRemoved();
      },
    },
  });
  return (
    <>
      <FailureBanner error={remove.error} />
      <TextButton
        label={t('remove')}
        tone="danger"
        disabled={remove.isPending}
        onPress={() => remove.mutate()}
      />
    </>
  );
}

interface AddressSheetProps {
  removable?: boolean;
  onVerified: (email: string) => void;
  onClose: () => void;
}

export function AddressSheet({ removable, onVerified, onClose }: AddressSheetProps): ReactNode {
  const { t } = useTranslation('statement');
  const form = useAddressForm((email) => {
    onClose();
    onVerified(email);
  });
  return (
    <Sheet title={t('address.title')} onClose={onClose}>
      <FailureBanner error={form.error} />
      {form.awaitingCodeFor === undefined ? (
        <AddressStep form={form} />
      ) : (
        <CodeStep form={form} email={form.awaitingCodeFor} />
      )}
      {removable && form.awaitingCodeFor === undefined && <RemoveButton onRemoved={onClose} />}
    </Sheet>
  );
}
