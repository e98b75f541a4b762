import type { PrivateManager } from '@hecang/domain/private-fund/manager.schema';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { RowLabel } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ManagerProfileProps {
  manager: PrivateManager;
  /** As a row that leads to the whole profile. */
  brief?: boolean;
}

export function ManagerProfile({ manager, brief }: ManagerProfileProps): ReactNode {
  const { t } = useTranslation('privateFund');
  const { name, strategy, introduction, productCount: count } = manager;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} large={!brief} />
        <RowLabel
          label={name}
          tag={strategy ?? undefined}
          hint={t('shelf.productCount', { count })}
        />
        {brief && <Icon glyph={ChevronRight} tone="muted" size={18} />}
      </View>
      {introduction !== null && (
        <Text size="label" tone="secondary" numberOfLines={brief ? 2 : undefined}>
          {introduction}
        </Text>
      )}
    </View>
  );
}
