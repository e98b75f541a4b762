import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../ui/TextButton';

export function ForgotPasswordLink({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('tradeProof');
  return <TextButton label={t('forgot')} onPress={onPress} className="-mb-2 self-center" />;
}
