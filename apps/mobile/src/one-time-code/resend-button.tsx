import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../ui/TextButton';

export function ResendButton({
  seconds,
  onPress,
}: {
  seconds: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('oneTimeCode');
  const label = seconds > 0 ? t('resendIn', { seconds }) : t('resend');
  return <TextButton label={label} disabled={seconds > 0} onPress={() => onPress()} />;
}
