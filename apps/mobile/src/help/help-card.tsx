import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function HelpCard(): ReactNode {
  const { t } = useTranslation('help');
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <ListRow icon={Headset} label={t('title')} onPress={() => navigation.navigate('Help')} />
    </RowsCard>
  );
}
