import type { Assets } from '@hecang/domain/insight/assets.schema';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { usePortfolioPositions } from '../portfolio/use-portfolio-positions';
import { RowsCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { TextButton } from '../ui/TextButton';
import { PositionColumns } from './position-row';
import { HeldPositions, PositionRows, useFundPositions, type Position } from './positions';

function SoldPositions({ positions }: { positions: readonly Position[] }): ReactNode {
  const { t } = useTranslation('assets');
  const [shown, setShown] = useState(false);
  if (!shown) {
    const label = t('list.showSold', { count: positions.length });
    return <TextButton label={label} tone="secondary" onPress={() => setShown(true)} />;
  }
  return (
    <View>
      <PositionColumns name={t('list.sold')} profit={t('totalProfit')} />
      <PositionRows positions={positions} />
    </View>
  );
}

function NoHoldings({ isBuying }: { isBuying: boolean }): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  if (isBuying)
    return <EmptyState icon={Clock} title={t('list.buying')} hint={t('holding.noneHint')} />;
  return (
    <EmptyState
      icon={Wallet}
      title={t('list.empty')}
      hint={t('list.emptyHint')}
      action={{ label: t('list.emptyAction'), onPress: () => navigate('Cash') }}
    />
  );
}

/** Each portfolio as one line, then the funds held directly. */
export function HoldingList({
  holdings,
  underWay,
}: Pick<Assets, 'holdings' | 'underWay'>): ReactNode {
  const direct = holdings.filter((holding) => holding.portfolioId === null);
  const positions = [...usePortfolioPositions(holdings), ...useFundPositions(direct)];
  const held = positions.filter((position) => position.held);
  const sold = positions.filter((position) => !position.held);
  return (
    <RowsCard>
      {held.length > 0 ? (
        <HeldPositions positions={held} />
      ) : (
        <NoHoldings isBuying={underWay.some(({ kind }) => kind === 'buy')} />
      )}
      {sold.length > 0 && <SoldPositions positions={sold} />}
    </RowsCard>
  );
}
