import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { ShortcutGrid, type Shortcut } from '../ui/ShortcutGrid';

export function HomeShortcuts(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'shortcuts' });
  const { navigate } = useAppNavigation();
  const shortcuts: Shortcut[] = [
    { icon: ChartCandlestick, label: t('indices'), onPress: () => navigate('Indices') },
    { icon: Headset, label: t('help'), onPress: () => navigate('Help') },
  ];
  return <ShortcutGrid shortcuts={shortcuts} />;
}
