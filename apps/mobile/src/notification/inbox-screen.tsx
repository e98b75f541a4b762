import {
  getListNoticesQueryKey,
  listNotices,
  useCountUnreadNotices,
  useMarkAllNoticesRead,
} from '@hecang/api-client/inbox';
import { NOTICE_TOPICS, type NoticeTopic } from '@hecang/domain/notification/notification.schema';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../core/api/query-client';
import { usePages } from '../core/api/use-pages';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ChipGroup } from '../ui/Chip';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { toastFailure } from '../ui/Toast';
import { NoticeRow } from './notice-row';
import { openNotice } from './open-notice';

function ReadAllButton(): ReactNode {
  const { t } = useTranslation('notification');
  const unread = useCountUnreadNotices().data?.count;
  const readAll = useMarkAllNoticesRead({
    mutation: {
      onSuccess: () => refresh('/notifications'),
      onError: toastFailure,
    },
  });
  if (!unread) return null;
  return (
    <TextButton
      label={t('readAll')}
      disabled={readAll.isPending}
      onPress={() => readAll.mutate()}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notification');
  const navigation = useAppNavigation();
  const [topic, setTopic] = useState<NoticeTopic>();
  const pages = usePages(getListNoticesQueryKey({ topic }), (cursor, signal) =>
    listNotices({ topic, cursor }, undefined, signal),
  );
  const topics = NOTICE_TOPICS.map((value) => ({ label: t(`topics.${value}`), value }));
  const settings = {
    label: t('settings.title'),
    onPress: () => navigation.navigate('NoticeSettings'),
  };
  return (
    <Screen title={t('title')} headerAction={<ReadAllButton />} scroll={false}>
      <ChipGroup
        label={t('filter')}
        options={[{ label: t('all'), value: undefined }, ...topics]}
        value={topic}
        onChange={setTopic}
      />
      <PagedList
        key={topic}
        pages={pages}
        keyOf={(notice) => notice.id}
        renderRow={(notice) => <NoticeRow notice={notice} onPress={() => openNotice(notice)} />}
        empty={{ icon: Bell, title: t('empty'), hint: t('emptyHint'), action: settings }}
      />
    </Screen>
  );
}
