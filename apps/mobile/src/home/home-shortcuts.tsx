import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gem from 'lucide-react-native/icons/gem';
import Headset from 'lucide-react-native/icons/headset';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ShortcutGrid, type Shortcut } from '../ui/ShortcutGrid';

export function HomeShortcuts(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'shortcuts' });
  const { navigate } = useAppNavigation();
  const shortcuts: Shortcut[] = [
    { icon: Wallet, label: t('cash'), onPress: () => navigate('Cash') },
    { icon: CalendarClock, label: t('term'), onPress: () => navigate('Term') },
    { icon: ShieldCheck, label: t('fixedIncome'), onPress: () => navigate('FixedIncome') },
    { icon: ChartCandlestick, label: t('indices'), onPress: () => navigate('Indices') },
    { icon: ChartPie, label: t('portfolios'), onPress: () => navigate('Portfolios') },
    { icon: Repeat, label: t('plans'), onPress: () => navigate('Plans') },
    { icon: Gem, label: t('private'), onPress: () => navigate('Private') },
    { icon: Headset, label: t('help'), onPress: () => navigate('Help') },
  ];
  return <ShortcutGrid shortcuts={shortcuts} />;
}
