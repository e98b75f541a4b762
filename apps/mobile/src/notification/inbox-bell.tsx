import { useCountUnreadNotices } from '@hecang/api-client/inbox';
import { MAX_UNREAD_COUNT } from '@hecang/domain/api/limits';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useUserId } from '../core/session/session-store';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function InboxBell(): ReactNode {
  const { t } = useTranslation('notification');
  const navigation = useAppNavigation();
  const signedIn = useUserId() !== undefined;
  const count = useCountUnreadNotices({ query: { enabled: signedIn } }).data?.count ?? 0;
  const shown = count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View className="-mx-2">
      <IconButton
        icon={Bell}
        label={count > 0 ? t('bellUnread', { shown }) : t('title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-0.5 top-0.5 min-w-[18px] items-center rounded-full bg-rise px-1"
        >
          <Text size="caption" tone="on-primary" strong allowFontScaling={false}>
            {shown}
          </Text>
        </View>
      )}
    </View>
  );
}
