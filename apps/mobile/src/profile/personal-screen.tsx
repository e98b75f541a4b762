import { maskMobile } from '@hecang/domain/auth/auth.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../core/session/use-user';
import { Card, RowsCard } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { NicknameSheet } from './nickname-sheet';

export function PersonalScreen(): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'personal' });
  const user = useUser();
  const [renaming, setRenaming] = useState(false);
  if (!user) return null;
  return (
    <Screen title={t('title')}>
      <RowsCard>
        <ListRow label={t('nickname')} value={user.nickname} onPress={() => setRenaming(true)} />
      </RowsCard>
      <Card className="gap-1">
        {user.realName !== null && <Fact label={t('realName')} value={user.realName} />}
        {user.idNumberMasked !== null && <Fact label={t('idNumber')} value={user.idNumberMasked} />}
        <Fact label={t('mobile')} value={maskMobile(user.mobile)} />
        <Fact label={t('id')} value={user.id} />
        <Fact label={t('status')} value={t(`statuses.${user.accountStatus}`)} />
        <Fact label={t('createdOn')} value={dateOf(user.createdAt)} />
      </Card>
      {renaming && <NicknameSheet nickname={user.nickname} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
