import { MAX_DEVICE_NAME_LENGTH } from '@hecang/domain/auth/auth.schema';
import Constants from 'expo-constants';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** `安卓版 · Mate 60`, for the list of signed-in devices. */
export function deviceName(): string {
  const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
  const parts = [t(`device.${platform}`, { ns: 'signIn' }), Constants.deviceName];
  return parts.filter(Boolean).join(' · ').slice(0, MAX_DEVICE_NAME_LENGTH);
}
