import type { User } from '@hecang/domain/account/account.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function UserCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'core']);
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar name={user.nickname} large />
      <View className="flex-1 gap-0.5">
        <Text size="heading" strong>
          {user.nickname}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text size="label" tone="secondary">
            {maskMobile(user.mobile)}
          </Text>
          <Tag label={user.riskLevel ? t(`core:investorRisk.${user.riskLevel}`) : t('notOpened')} />
          {user.accountStatus === 'frozen' && <Tag label={t('frozen')} tone="danger" />}
        </View>
      </View>
    </Card>
  );
}
