import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { SpanUnit } from '@hecang/domain/insight/span.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatProfit, toneOfChange } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { cellName, periodName, shortProfit } from './profit-words';

const CELL = 'min-h-[52px] items-center rounded-lg border-[1.5px] py-1';
const GROUNDS = { rise: 'bg-rise-tint', fall: 'bg-fall-tint', secondary: 'bg-page' };

interface ProfitCellProps {
  date: BusinessDate;
  unit: SpanUnit;
  /** Absent in the future, and before the investor's first day. */
  profit?: Decimal;
  isChosen: boolean;
  onPress: () => void;
}

export function ProfitCell({ date, unit, profit, isChosen, onPress }: ProfitCellProps): ReactNode {
  const { t } = useTranslation('profit');
  const mask = useMask();
  const today = useToday();
  const name = (
    <Text
      size="label"
      tone={profit === undefined ? 'muted' : 'ink'}
      strong={isChosen}
      aria-label={profit && periodName(date, unit)}
    >
      {cellName(date, unit)}
    </Text>
  );
  if (profit === undefined) return <View className={`${CELL} border-transparent`}>{name}</View>;

  const whole = mask(formatProfit(profit));
  const ofDay = date === today && Big(profit).eq(0) ? t('pending') : mask(shortProfit(profit));
  const tone = toneOfChange(whole);
  return (
    <TouchableRow
      aria-expanded={isChosen}
      onPress={onPress}
      className={`${CELL} ${GROUNDS[tone]} ${isChosen ? 'border-primary' : 'border-transparent'}`}
    >
      {name}
      <Text size="caption" tone={tone} allowFontScaling={false} aria-label={whole}>
        {unit === 'daily' ? ofDay : whole}
      </Text>
    </TouchableRow>
  );
}
