import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ShortcutGrid, type Shortcut } from '../ui/ShortcutGrid';

export function AssetsShortcuts({ first = [] }: { first?: readonly Shortcut[] }): ReactNode {
  const { t } = useTranslation(['profit', 'cashNeed', 'statement']);
  const { navigate } = useAppNavigation();
  return (
    <ShortcutGrid
      shortcuts={[
        ...first,
        { icon: CalendarDays, label: t('title'), onPress: () => navigate('Profits') },
        { icon: HandCoins, label: t('cashNeed:title'), onPress: () => navigate('CashNeed') },
        { icon: ReceiptText, label: t('fees.title'), onPress: () => navigate('FeeBill') },
        { icon: Download, label: t('statement:title'), onPress: () => navigate('Statement') },
      ]}
    />
  );
}
