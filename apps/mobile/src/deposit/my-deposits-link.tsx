import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TextButton } from '../ui/TextButton';

export function MyDepositsLink(): ReactNode {
  const { t } = useTranslation('deposit');
  const navigation = useAppNavigation();
  return <TextButton label={t('mine.title')} onPress={() => navigation.navigate('Deposits')} />;
}
