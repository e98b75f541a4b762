import type { Holding } from '@hecang/domain/holding/holding.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Divided } from '../ui/Card';
import { isHeld } from './is-held';
import { PositionColumns, PositionRow, type PositionRowProps } from './position-row';
import { paramsOf } from './use-holding';

/** One line of a list of holdings: a fund, or a whole portfolio. */
export interface Position extends PositionRowProps {
  id: string;
}

export function useFundPositions(holdings: readonly Holding[]): Position[] {
  const { navigate } = useAppNavigation();
  return holdings.map((holding) => ({
    id: holding.fundCode,
    name: holding.fundName,
    profit: isHeld(holding) ? holding.holdingProfit : holding.totalProfit,
    held: isHeld(holding) ? holding : undefined,
    onPress: () => navigate('Holding', paramsOf(holding)),
  }));
}

export function PositionRows({ positions }: { positions: readonly Position[] }): ReactNode {
  return (
    <Divided>
      {positions.map(({ id, ...row }) => (
        <PositionRow key={id} {...row} />
      ))}
    </Divided>
  );
}

export function HeldPositions({ positions }: { positions: readonly Position[] }): ReactNode {
  const { t } = useTranslation('assets');
  return (
    <View>
      <PositionColumns
        name={t('list.fundAndCost')}
        value={t('list.value')}
        profit={t('holdingProfit')}
      />
      <PositionRows positions={positions} />
    </View>
  );
}
