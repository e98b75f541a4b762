import type { Device } from '@hecang/domain/auth/device.schema';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Icon } from '../ui/Icon';
import { ROW, RowLabel } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';

export function DeviceRow({
  device,
  onSignOut,
}: {
  device: Device;
  onSignOut: () => void;
}): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'devices' });
  const today = useToday();
  const label = device.name ?? t('unnamed');
  const signedIn = t('signedIn', { time: formatMoment(device.signedInAt, today) });
  const lastSeen = t('lastSeen', { time: formatMoment(device.lastSeenAt, today) });
  return (
    <View className={ROW}>
      <Icon glyph={MonitorSmartphone} tone="primary" />
      {device.isCurrent ? (
        <RowLabel label={label} tag={t('current')} hint={signedIn} />
      ) : (
        <>
          <RowLabel label={label} hint={`${signedIn}\n${lastSeen}`} />
          <TextButton label={t('signOut')} tone="danger" onPress={onSignOut} />
        </>
      )}
    </View>
  );
}
