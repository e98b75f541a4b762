import { useChangeNickname } from '@hecang/api-client/profile';
import { nicknameRequestSchema } from '@hecang/domain/account/profile.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showUser } from '../core/session/use-user';
import { FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { toast } from '../ui/Toast';

export function NicknameSheet({
  nickname,
  onClose,
}: {
  nickname: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'personal' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nicknameRequestSchema),
    defaultValues: { nickname },
  });
  const save = useChangeNickname({
    mutation: {
      onSuccess: (user) => {
        showUser(user);
        toast(t('saved'));
        onClose();
      },
    },
  });
  const submit = handleSubmit((data) => save.mutate({ data }));
  return (
    <Sheet title={t('changeNickname')} onClose={onClose}>
      <TextField
        control={control}
        name="nickname"
        label={t('nickname')}
        hint={t('nicknameHint')}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={save.error} />
      <Button label={t('save')} busy={save.isPending} onPress={submit} />
    </Sheet>
  );
}
