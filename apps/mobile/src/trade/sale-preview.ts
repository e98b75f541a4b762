import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import { cheaperDay, type CheaperDay } from '@hecang/domain/order/cheaper-day.rules';
import { estimateSale, type Sale } from '@hecang/domain/order/sale.rules';
import type { DatesOf } from '../core/time/use-order-dates';

interface IntendedSale {
  holding: HoldingDetail;
  units?: Decimal;
  target?: FundTerms;
}

export interface SalePreview {
  tradeDate?: BusinessDate;
  /** At the latest NAV. */
  sale?: Sale | null;
  /** For all that can be sold, until units are typed. */
  cheaper?: CheaperDay | null;
}

export function previewSale(
  { holding, units: typed, target }: IntendedSale,
  calendar: TradingCalendar,
  datesOf: DatesOf,
): SalePreview {
  const route = { fund: holding.terms, target };
  const tradeDate = datesOf(route)?.tradeDate;
  if (!tradeDate) return {};
  const units = typed ?? holding.sellableUnits;
  const saleOn = (day: BusinessDate): Sale | null => {
    const confirmDate = datesOf(route, day)?.confirmDate;
    return confirmDate ? estimateSale(holding, holding.terms, { units, confirmDate }) : null;
  };
  const sale = typed ? saleOn(tradeDate) : undefined;
  return { tradeDate, sale, cheaper: cheaperDay(calendar, tradeDate, saleOn) };
}
