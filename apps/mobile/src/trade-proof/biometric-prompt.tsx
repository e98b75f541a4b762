import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { unlockDeviceSecret } from './biometrics';

interface BiometricPromptProps {
  message: string;
  onUnlocked: (deviceSecret: string) => void;
  onDeclined: () => void;
}

/** Opens the system's prompt as soon as it is shown. */
export function BiometricPrompt({
  message,
  onUnlocked,
  onDeclined,
}: BiometricPromptProps): ReactNode {
  const { t } = useTranslation('tradeProof');
  const answer = useEffectEvent((secret: string | null) =>
    secret ? onUnlocked(secret) : onDeclined(),
  );

  useEffect(() => {
    let shown = true;
    void unlockDeviceSecret(message)
      .catch(() => null)
      .then((secret) => shown && answer(secret));
    return () => {
      shown = false;
    };
  }, [message]);

  return (
    <View className="items-center gap-2 pt-2">
      <Icon glyph={ScanFace} tone="primary" size={48} />
      <TextButton label={t('biometrics.usePassword')} onPress={onDeclined} />
    </View>
  );
}
