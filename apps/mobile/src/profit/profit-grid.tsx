import { weekdayOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { weekdayName } from '@hecang/domain/calendar/date-text';
import type { Profits } from '@hecang/domain/insight/profit.schema';
import { spansOver } from '@hecang/domain/insight/span.rules';
import { sum } from '@hecang/domain/number/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatProfit } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { ProfitCell } from './profit-cell';
import type { CalendarState } from './use-profit-calendar';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WIDTHS = { daily: 'w-1/5', monthly: 'w-[33.3%]', yearly: 'w-1/2' };

const isWeekend = (date: BusinessDate): boolean => !WEEKDAYS.includes(weekdayOf(date));

/** The weekdays' names, and the gap before the month's first cell. */
function WeekHead({ firstCell }: { firstCell: BusinessDate }): ReactNode {
  return (
    <>
      {WEEKDAYS.map((weekday) => (
        <Caption key={weekday} className="w-1/5 pb-1 text-center">
          {weekdayName(weekday).slice(-1)}
        </Caption>
      ))}
      {WEEKDAYS.slice(1, weekdayOf(firstCell)).map((weekday) => (
        <View key={weekday} className="w-1/5" />
      ))}
    </>
  );
}

/** Cash and money funds earn on days that have no cell. */
function WeekendNote({ items }: Pick<Profits, 'items'>): ReactNode {
  const { t } = useTranslation('profit');
  const earned = sum(items.filter(({ date }) => isWeekend(date)).map(({ profit }) => profit));
  const amount = useMask()(formatProfit(earned.toFixed()));
  return !earned.eq(0) && <Caption className="mt-2">{t('weekends', { amount })}</Caption>;
}

export function ProfitGrid({
  calendar,
  profits,
}: {
  calendar: CalendarState;
  profits: Profits;
}): ReactNode {
  const { unit, page, chosen, toggle } = calendar;
  const isDaily = unit === 'daily';
  const cells = spansOver({ from: profits.firstDate, to: useToday(), ...page.span }, unit)
    .map(({ from }) => from)
    .filter((date) => !isDaily || !isWeekend(date));
  return (
    <>
      <View className="-mx-0.5 flex-row flex-wrap">
        {isDaily && cells[0] !== undefined && <WeekHead firstCell={cells[0]} />}
        {cells.map((date) => (
          <View key={date} className={`p-0.5 ${WIDTHS[unit]}`}>
            <ProfitCell
              date={date}
              unit={unit}
              profit={profits.items.find((item) => item.date === date)?.profit}
              isChosen={date === chosen}
              onPress={() => toggle(date)}
            />
          </View>
        ))}
      </View>
      {isDaily && <WeekendNote items={profits.items} />}
    </>
  );
}
