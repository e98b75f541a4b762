import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ShortcutGrid } from '../ui/ShortcutGrid';

export function AssetsShortcuts(): ReactNode {
  const { t } = useTranslation(['profit', 'assets', 'statement']);
  const { navigate } = useAppNavigation();
  return (
    <ShortcutGrid
      shortcuts={[
        { icon: CalendarDays, label: t('title'), onPress: () => navigate('Profits') },
        { icon: ArrowLeftRight, label: t('assets:orders'), onPress: () => navigate('Orders') },
        { icon: ReceiptText, label: t('fees.title'), onPress: () => navigate('FeeBill') },
        { icon: Download, label: t('statement:title'), onPress: () => navigate('Statement') },
      ]}
    />
  );
}
