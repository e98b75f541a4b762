import type { Assets } from '@hecang/domain/insight/assets.schema';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatAmount } from '../format/figures';
import { useMask } from '../ui/Amount';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SavingsCard({ parts }: Pick<Assets, 'parts'>): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const mask = useMask();
  return (
    <RowsCard>
      <ListRow
        icon={Wallet}
        label={t('part.cash')}
        value={mask(formatAmount(parts.cash))}
        onPress={() => navigate('Cash')}
      />
      <ListRow
        icon={Landmark}
        label={t('list.deposits')}
        value={mask(formatAmount(parts.deposits))}
        onPress={() => navigate('Deposits')}
      />
    </RowsCard>
  );
}
