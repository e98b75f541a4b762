import { useListNoticeSettings, useSaveNoticeSetting } from '@hecang/api-client/notice-settings';
import {
  NOTICE_CHANNELS,
  type NoticeSetting,
} from '@hecang/domain/notification/notice-settings.schema';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { Banner } from '../ui/Banner';
import { Card, Divided } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { toastFailure } from '../ui/Toast';

function SettingRow({ topic, channel, enabled }: NoticeSetting): ReactNode {
  const { t } = useTranslation('notification');
  const save = useSaveNoticeSetting({
    mutation: {
      // Quick taps reach the server in the order that they were made.
      scope: { id: `${channel}-${topic}` },
      onSuccess: () => refresh('/notice-settings'),
      onError: toastFailure,
    },
  });
  return (
    <SwitchRow
      label={t(`topics.${topic}`) + t(`settings.channels.${channel}`)}
      hint={t(`settings.hints.${topic}`)}
      value={save.isPending ? save.variables.data.enabled : enabled}
      onChange={(wanted) => save.mutate({ data: { topic, channel, enabled: wanted } })}
    />
  );
}

export function NoticeSettingsScreen(): ReactNode {
  const { t } = useTranslation('notification', { keyPrefix: 'settings' });
  const settings = useListNoticeSettings();
  return (
    <Screen title={t('title')}>
      <Banner icon={ShieldCheck} tone="primary" text={t('security')} />
      <QueryView query={settings}>
        {({ items }) =>
          NOTICE_CHANNELS.map((channel) => (
            <Card key={channel} title={t(`channels.${channel}`)} className="pb-1">
              <Divided>
                {items
                  .filter((setting) => setting.channel === channel)
                  .map((setting) => (
                    <SettingRow key={setting.topic} {...setting} />
                  ))}
              </Divided>
            </Card>
          ))
        }
      </QueryView>
      <Footnote text={t('note')} />
    </Screen>
  );
}
