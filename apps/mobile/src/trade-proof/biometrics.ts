import { useGetSecurityState } from '@hecang/api-client/security';
import { useQuery } from '@tanstack/react-query';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { t } from 'i18next';
import { secretStorage } from '../core/session/secret-storage';
import { onUserChange, useUserId } from '../core/session/session-store';

const STORAGE_KEY = 'hecang.device-secret';

export const keepDeviceSecret = async (secret: string): Promise<unknown> =>
  secretStorage.setItem(STORAGE_KEY, secret);

export const forgetDeviceSecret = (): void => void secretStorage.removeItem(STORAGE_KEY);

onUserChange(forgetDeviceSecret);

/** The phone's own passcode does not count: the way back is the trade password. */
export async function passBiometrics(promptMessage: string): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel: t('cancel'),
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}

export async function unlockDeviceSecret(promptMessage: string): Promise<string | null> {
  return (await passBiometrics(promptMessage)) ? secretStorage.getItem(STORAGE_KEY) : null;
}

/** `absent` in a browser, and on a phone with no fingerprint or face set up. */
export function useBiometrics(): 'absent' | 'off' | 'on' {
  const signedIn = useUserId() !== undefined;
  const { data: level } = useQuery({
    queryKey: ['biometric-level'],
    queryFn: getEnrolledLevelAsync,
    networkMode: 'always',
  });
  const present = signedIn && level === SecurityLevel.BIOMETRIC_STRONG;
  const { data: security } = useGetSecurityState({ query: { enabled: present } });
  if (!present) return 'absent';
  return security?.hasDeviceSecret ? 'on' : 'off';
}
