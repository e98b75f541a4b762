import Big from 'big.js';
import type { BusinessDate } from '../calendar/business-date';
import { unlessUnpublished, type TradingCalendar } from '../calendar/trading-calendar';
import type { FundTerms } from '../fund/fund-terms.schema';
import { subscriptionFee } from '../fund/subscription-fee.rules';
import type { HoldingDetail } from '../holding/holding.schema';
import { takeFromLots, unfrozenLots, type Lot } from '../holding/lot.rules';
import { sum, toMoney, toUnits, type Decimal } from '../number/decimal';
import { cheaperDay } from '../order/cheaper-day.rules';
import { orderDates } from '../order/order-dates.rules';
import { priceLots, reasonNotSellable, type Sale } from '../order/sale.rules';
import type { MovesQuote, PricedMove } from './portfolio-trade.schema';

/** Units that leave one leg: for another fund, or with no target, for money. */
export interface Move {
  leg: HoldingDetail;
  units: Decimal;
  target?: FundTerms;
}

export interface MovesPlan {
  moves: Move[];
  /** Which funds cannot be traded, and what happens instead. */
  note: string | null;
}

interface Timing {
  calendar: TradingCalendar;
  tradeDate: BusinessDate;
  toBank?: boolean;
}

type DrawnMove = Move & { lots: Lot[] };
type SoldMove = Move & Sale & { settleDate: BusinessDate };

export const isStuck = (leg: HoldingDetail): boolean =>
  Big(leg.units).gt(0) && reasonNotSellable(leg.terms) !== null;

export const stuckNote = (leg: HoldingDetail): string =>
  `「${leg.fundName}」已暂停交易，这部分份额保持不动。`;

/** The same share of what each leg can sell now. */
export function planSale(legs: readonly HoldingDetail[], ratio: Decimal): MovesPlan {
  const moves = legs
    .map((leg) => ({ leg, units: toUnits(Big(leg.sellableUnits).times(ratio)) }))
    .filter(({ leg, units }) => !isStuck(leg) && Big(units).gt(0));
  return { moves, note: legs.filter(isStuck).map(stuckNote).join('') || null };
}

/** Moves out of one leg draw on its lots one after another, as their orders will. */
function draw(moves: readonly Move[]): DrawnMove[] {
  const lotsLeft = new Map<HoldingDetail, Lot[]>();
  return moves.map((move) => {
    const { leg, units } = move;
    const { taken, left } = takeFromLots(lotsLeft.get(leg) ?? unfrozenLots(leg), units);
    lotsLeft.set(leg, left);
    return { lots: taken, ...move };
  });
}

function sell(moves: readonly DrawnMove[], { calendar, tradeDate, toBank }: Timing): SoldMove[] {
  return moves.flatMap((move) => {
    const { leg, lots, target } = move;
    const { nav, redemptionLadder: ladder } = leg.terms;
    if (nav === null) return [];
    const dates = orderDates(calendar, tradeDate, { fund: leg.terms, target, toBank });
    return { settleDate: dates.settleDate, ...move, ...priceLots(lots, { nav, ladder, ...dates }) };
  });
}

const asOneSale = (sales: readonly Sale[]): Sale => ({
  soldLots: sales.flatMap((sale) => sale.soldLots),
  fee: toMoney(sum(sales.map((sale) => sale.fee))),
  proceeds: toMoney(sum(sales.map((sale) => sale.proceeds))),
});

const priced = ({ leg, target, units, proceeds, fee }: SoldMove): PricedMove => ({
  fundName: leg.fundName,
  targetName: target?.name ?? null,
  units,
  proceeds,
  redemptionFee: fee,
  subscriptionFee: target?.standardFeeRate
    ? subscriptionFee(proceeds, { ...target, standardFeeRate: target.standardFeeRate }).fee
    : '0.00',
});

export function quoteMoves(planned: readonly Move[], timing: Timing): MovesQuote {
  const { calendar, tradeDate } = timing;
  const drawn = draw(planned);
  const saleOn = (day: BusinessDate): Sale | null =>
    unlessUnpublished(() => asOneSale(sell(drawn, { ...timing, tradeDate: day }))) ?? null;
  const sold = sell(drawn, timing);
  const moves = sold.map(priced);
  const { fee, proceeds } = asOneSale(sold);
  return {
    moves,
    proceeds,
    redemptionFee: fee,
    subscriptionFee: toMoney(sum(moves.map((move) => move.subscriptionFee))),
    tradeDate,
    settleDate: sold.reduce((day, { settleDate: own }) => (own > day ? own : day), tradeDate),
    cheaperDay: cheaperDay(calendar, tradeDate, saleOn),
  };
}
