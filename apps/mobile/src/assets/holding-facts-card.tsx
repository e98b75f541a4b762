import { monthDay } from '@hecang/domain/calendar/date-text';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatUnits } from '../format/amount-words';
import { formatNav, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { RowsCard } from '../ui/Card';
import { Return } from '../ui/Change';
import { Fact } from '../ui/Fact';
import { FundTitle } from '../ui/FundTitle';
import { Icon } from '../ui/Icon';
import { ROW } from '../ui/ListRow';
import { TouchableRow } from '../ui/Touchable';
import { isHeld } from './is-held';

function HoldingFacts({ holding }: { holding: HoldingDetail }): ReactNode {
  const { t } = useTranslation('assets', { keyPrefix: 'holding' });
  const mask = useMask();
  const { cost, units, frozenUnits, nav, navDate } = holding;
  const counted = (count: Decimal): string => mask(formatUnits(count));
  return (
    <View className="py-2">
      <Fact label={t('return')}>
        <Return value={holding.holdingReturn} size="label" strong />
      </Fact>
      <Fact label={t('cost')} value={mask(formatYuan(cost))} />
      {holding.fundType !== 'money' && navDate !== null && (
        <>
          <Fact label={t('costPerUnit')} value={formatNav(Big(cost).div(units).toFixed())} />
          <Fact label={t('nav', { day: monthDay(navDate) })} value={formatNav(nav)} />
        </>
      )}
      <Fact label={t('units')} value={counted(units)} />
      {Big(frozenUnits).gt(0) && <Fact label={t('frozen')} value={counted(frozenUnits)} />}
      <Fact label={t('sellable')} value={counted(holding.sellableUnits)} />
    </View>
  );
}

export function HoldingFactsCard({ holding }: { holding: HoldingDetail }): ReactNode {
  const { navigate } = useAppNavigation();
  const { code } = holding.terms;
  return (
    <RowsCard>
      <TouchableRow onPress={() => navigate('FundDetail', { code })} className={ROW}>
        <FundTitle fund={holding.terms} />
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </TouchableRow>
      {isHeld(holding) && <HoldingFacts holding={holding} />}
    </RowsCard>
  );
}
