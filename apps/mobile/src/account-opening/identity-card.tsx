import type { Identity } from '@hecang/domain/account/identity.schema';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { IdentityField } from './identity-field';

interface IdentityCardProps {
  form: UseFormReturn<Identity>;
  onSubmit: () => void;
}

export function IdentityCard({
  form: { control, setFocus },
  onSubmit,
}: IdentityCardProps): ReactNode {
  const { t } = useTranslation('accountOpening');
  return (
    <Card className="gap-3">
      <IdentityField control={control} name="realName" onSubmit={() => setFocus('idNumber')} />
      <IdentityField control={control} name="idNumber" onSubmit={() => setFocus('cardNumber')} />
      <IdentityField control={control} name="cardNumber" onSubmit={() => setFocus('bankMobile')} />
      <IdentityField control={control} name="bankMobile" onSubmit={onSubmit} />
      <Footnote icon={Lock} text={t('identity.privacy')} />
    </Card>
  );
}
