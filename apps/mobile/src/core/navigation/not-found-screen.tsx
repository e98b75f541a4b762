import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { openTab } from './use-app-navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon={Compass}
        title={t('failure.notFound')}
        hint={t('failure.notFoundHint')}
        action={{ label: t('goHome'), onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
