import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssets } from '../assets/use-assets';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { RowsCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** For an investor who holds the fund outside any portfolio, or once did. */
export function HoldingLink({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('fund');
  const { navigate } = useAppNavigation();
  const mask = useMask();
  const holding = useAssets().data?.holdings.find(
    ({ fundCode, portfolioId }) => fundCode === code && portfolioId === null,
  );
  if (!holding) return null;
  return (
    <RowsCard>
      <ListRow
        label={t('myHolding')}
        value={mask(formatYuan(holding.marketValue))}
        onPress={() => navigate('Holding', { code })}
      />
    </RowsCard>
  );
}
