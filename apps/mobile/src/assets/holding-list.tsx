import type { Holding } from '@hecang/domain/holding/holding.schema';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Divided, RowsCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { TextButton } from '../ui/TextButton';
import { isHeld } from './is-held';
import { PositionColumns, PositionRow } from './position-row';

function HoldingRows({ holdings }: { holdings: readonly Holding[] }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Divided>
      {holdings.map((holding) => (
        <PositionRow
          key={holding.fundCode}
          name={holding.fundName}
          profit={isHeld(holding) ? holding.holdingProfit : holding.totalProfit}
          held={isHeld(holding) ? holding : undefined}
          onPress={() => navigate('Holding', { code: holding.fundCode })}
        />
      ))}
    </Divided>
  );
}

function SoldHoldings({ holdings }: { holdings: readonly Holding[] }): ReactNode {
  const { t } = useTranslation('assets');
  const [shown, setShown] = useState(false);
  if (!shown) {
    const label = t('list.showSold', { count: holdings.length });
    return <TextButton label={label} tone="secondary" onPress={() => setShown(true)} />;
  }
  return (
    <View>
      <PositionColumns name={t('list.sold')} profit={t('totalProfit')} />
      <HoldingRows holdings={holdings} />
    </View>
  );
}

/** Funds held directly. Those inside portfolios count in the totals, and are not listed one by one. */
export function HoldingList({ holdings }: { holdings: readonly Holding[] }): ReactNode {
  const { t } = useTranslation('assets');
  const { navigate } = useAppNavigation();
  const direct = holdings.filter((holding) => holding.portfolioId === null);
  const sold = direct.filter((holding) => !isHeld(holding));
  return (
    <RowsCard>
      {holdings.some(isHeld) ? (
        <View>
          <PositionColumns
            name={t('list.fundAndCost')}
            value={t('list.value')}
            profit={t('holdingProfit')}
          />
          <HoldingRows holdings={direct.filter(isHeld)} />
        </View>
      ) : (
        <EmptyState
          icon={Wallet}
          title={t('list.empty')}
          hint={t('list.emptyHint')}
          action={{ label: t('list.emptyAction'), onPress: () => navigate('Cash') }}
        />
      )}
      {sold.length > 0 && <SoldHoldings holdings={sold} />}
    </RowsCard>
  );
}
