import type { User } from '@hecang/domain/account/account.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssessmentReminder } from '../assessment/assessment-reminder';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

export function UserCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'core']);
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3">
      <TouchableRow
        onPress={() => navigation.navigate('Personal')}
        className="flex-row items-center gap-3"
      >
        <Avatar name={user.nickname} large />
        <View className="flex-1 gap-0.5">
          <Text size="heading" strong>
            {user.nickname}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text size="label" tone="secondary">
              {maskMobile(user.mobile)}
            </Text>
            <Tag
              label={t(
                user.riskLevel ? `core:investorRisk.${user.riskLevel}` : 'personal.statuses.none',
              )}
            />
          </View>
        </View>
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </TouchableRow>
      {user.accountStatus === 'frozen' ? (
        <Banner tone="danger" text={t('frozenHint')} />
      ) : (
        <AssessmentReminder />
      )}
    </Card>
  );
}
