import ChartPie from 'lucide-react-native/icons/chart-pie';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetsShortcuts } from '../assets/assets-shortcuts';
import { useAppNavigation } from '../core/navigation/use-app-navigation';

export function MyShortcuts(): ReactNode {
  const { t } = useTranslation(['order', 'plan', 'portfolio', 'deposit']);
  const { navigate } = useAppNavigation();
  return (
    <AssetsShortcuts
      first={[
        { icon: ListChecks, label: t('history'), onPress: () => navigate('Orders') },
        { icon: Repeat, label: t('plan:title'), onPress: () => navigate('Plans') },
        { icon: ChartPie, label: t('portfolio:list.own'), onPress: () => navigate('Portfolios') },
        { icon: Landmark, label: t('deposit:mine.title'), onPress: () => navigate('Deposits') },
      ]}
    />
  );
}
