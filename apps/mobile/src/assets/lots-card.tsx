import { monthDay } from '@hecang/domain/calendar/date-text';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderDates } from '../core/time/use-order-dates';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { Caption } from '../ui/Caption';
import { Card, Divided, Divider } from '../ui/Card';
import { QueryPart } from '../ui/QueryPart';
import { Sheet } from '../ui/Sheet';
import { LotRow } from './lot-row';

const LOTS_ON_CARD = 5;

interface LotsProps {
  holding: HoldingDetail;
  calendar: TradingCalendar;
}

function Lots({ holding: { lots, terms: fund }, calendar }: LotsProps): ReactNode {
  const { t } = useTranslation('assets');
  const [showingAll, setShowingAll] = useState(false);
  const showAll = { label: t('all'), onPress: () => setShowingAll(true) };
  const saleDates = useOrderDates(calendar)({ fund });
  return (
    <Card title={t('lots.title')} more={lots.length > LOTS_ON_CARD ? showAll : undefined}>
      <Divided>
        {lots.slice(0, LOTS_ON_CARD).map((lot) => (
          <LotRow key={lot.id} lot={lot} fund={fund} saleDates={saleDates} />
        ))}
      </Divided>
      {saleDates && <Caption>{t('lots.note', { day: monthDay(saleDates.confirmDate) })}</Caption>}
      {showingAll && (
        <Sheet tall title={t('lots.title')} onClose={() => setShowingAll(false)}>
          <FlashList
            data={lots}
            keyExtractor={(lot) => lot.id}
            renderItem={({ item }) => <LotRow lot={item} fund={fund} saleDates={saleDates} />}
            ItemSeparatorComponent={Divider}
            tabIndex={0}
          />
        </Sheet>
      )}
    </Card>
  );
}

export function LotsCard({ holding }: Pick<LotsProps, 'holding'>): ReactNode {
  return (
    <QueryPart query={useTradingCalendar()}>
      {(calendar) => <Lots holding={holding} calendar={calendar} />}
    </QueryPart>
  );
}
