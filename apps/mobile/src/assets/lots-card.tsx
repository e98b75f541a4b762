import { monthDay } from '@hecang/domain/calendar/date-text';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { orderDates } from '@hecang/domain/order/order-dates.rules';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { Caption } from '../ui/Caption';
import { Card, Divided, Divider } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { LotRow } from './lot-row';

const LOTS_ON_CARD = 5;

export function LotsCard({
  holding: { lots, terms: fund },
}: {
  holding: HoldingDetail;
}): ReactNode {
  const { t } = useTranslation('assets');
  const now = useNow();
  const [showingAll, setShowingAll] = useState(false);
  const showAll = { label: t('all'), onPress: () => setShowingAll(true) };
  return (
    <QueryView query={useTradingCalendar()}>
      {(calendar) => {
        const sale = { fund, saleDates: orderDates(calendar, calendar.tradeDateAt(now), { fund }) };
        return (
          <Card title={t('lots.title')} more={lots.length > LOTS_ON_CARD ? showAll : undefined}>
            <Divided>
              {lots.slice(0, LOTS_ON_CARD).map((lot) => (
                <LotRow key={lot.id} lot={lot} {...sale} />
              ))}
            </Divided>
            <Caption>{t('lots.note', { day: monthDay(sale.saleDates.confirmDate) })}</Caption>
            {showingAll && (
              <Sheet tall title={t('lots.title')} onClose={() => setShowingAll(false)}>
                <FlashList
                  data={lots}
                  keyExtractor={(lot) => lot.id}
                  renderItem={({ item }) => <LotRow lot={item} {...sale} />}
                  ItemSeparatorComponent={Divider}
                />
              </Sheet>
            )}
          </Card>
        );
      }}
    </QueryView>
  );
}
