import { getListDevicesQueryKey, listDevices, useSignOutDevice } from '@hecang/api-client/device';
import type { Device } from '@hecang/domain/auth/device.schema';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { usePages } from '../core/api/use-pages';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Footnote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { toast } from '../ui/Toast';
import { DeviceRow } from './device-row';

function SignOutSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'devices' });
  const { mutate, isPending, error } = useSignOutDevice({
    mutation: {
      onSuccess: () => {
        toast(t('done'));
        onClose();
      },
      onSettled: () => refresh('/me/devices'),
    },
  });
  return (
    <ConfirmSheet
      title={t('ask')}
      text={t('askHint', { name: device.name ?? t('unnamed') })}
      confirm={{
        label: t('signOut'),
        variant: 'danger',
        busy: isPending,
        onPress: () => mutate({ id: device.id }),
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('security', { keyPrefix: 'devices' });
  const pages = usePages(getListDevicesQueryKey(), (cursor, signal) =>
    listDevices({ cursor }, undefined, signal),
  );
  const [chosen, setChosen] = useState<Device>();
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={(device) => device.id}
        renderRow={(device) => <DeviceRow device={device} onSignOut={() => setChosen(device)} />}
        empty={{ icon: MonitorSmartphone, title: t('empty') }}
        footer={<Footnote text={t('note')} />}
      />
      {chosen && <SignOutSheet device={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
