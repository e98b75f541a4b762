import type { Identity } from '@hecang/domain/account/identity.schema';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { TextField } from '../ui/TextField';

interface IdentityCardProps {
  form: UseFormReturn<Identity>;
  onSubmit: () => void;
}

export function IdentityCard({
  form: { control, setFocus },
  onSubmit,
}: IdentityCardProps): ReactNode {
  const { t } = useTranslation('accountOpening', { keyPrefix: 'identity' });
  return (
    <>
      <Card className="gap-3">
        <TextField
          control={control}
          name="realName"
          label={t('realName')}
          placeholder={t('realNamePlaceholder')}
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('idNumber')}
        />
        <TextField
          control={control}
          name="idNumber"
          label={t('idNumber')}
          placeholder={t('idNumberPlaceholder')}
          // A number pad has no X.
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('cardNumber')}
        />
        <TextField
          control={control}
          name="cardNumber"
          label={t('cardNumber')}
          placeholder={t('cardNumberPlaceholder')}
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={() => setFocus('bankMobile')}
        />
        <TextField
          control={control}
          name="bankMobile"
          label={t('bankMobile')}
          inputMode="tel"
          onSubmitEditing={onSubmit}
        />
      </Card>
      <Footnote icon={Lock} text={t('privacy')} />
    </>
  );
}
