import { withThousands, type Decimal } from '@hecang/domain/number/decimal';
import type { Order, SoldLot } from '@hecang/domain/order/order.schema';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import { getFixedT } from 'i18next';
import { formatUnits } from '../format/amount-words';
import { formatAmount, formatRate, formatYuan } from '../format/figures';

const SHOWN_PLACES = 4;
const t = getFixedT(null, 'order', 'receipt');

export type ConfirmedOrder = Order & Record<'nav' | 'units' | 'amount', Decimal>;

export interface ReceiptLine {
  label: string;
  result: string;
  /** How the result came about. */
  working: string[];
  /** Not the investor's own figure, so the eye leaves it. */
  isPublic?: boolean;
}

export const isConfirmed = (order: Order): order is ConfirmedOrder => order.nav !== null;

/** Ends a formula with its value before rounding, where the rounding changed it. */
function worked(formula: string, exact: Big): string {
  if (exact.round(2).eq(exact)) return formula;
  const shown = exact.round(SHOWN_PLACES, Big.roundDown);
  return `${formula} =\u00a0${withThousands(shown, SHOWN_PLACES)}${shown.eq(exact) ? '' : '…'}`;
}

function purchaseLines({ amount, fee, feeRate, nav, units }: ConfirmedOrder): ReceiptLine[] {
  const charged = `${formatAmount(amount)} × ${formatRate(feeRate)}`;
  const bought = `(${formatAmount(amount)} − ${formatAmount(fee)}) ÷ ${nav}`;
  const [exactFee, exactUnits] = [Big(amount).times(feeRate ?? 0), Big(amount).minus(fee).div(nav)];
  return [
    { label: t('fee'), result: formatYuan(fee), working: [worked(charged, exactFee)] },
    { label: t('units'), result: formatUnits(units), working: [worked(bought, exactUnits)] },
  ];
}

const lotLine = ({ nav, confirmDate }: ConfirmedOrder, lot: SoldLot): ReceiptLine => ({
  label: t('lot', { days: lot.daysHeld }),
  result: formatYuan(lot.fee),
  working: [
    t('lotDates', { from: lot.confirmDate, to: confirmDate }),
    worked(
      `${formatAmount(lot.units)} × ${nav} × ${formatRate(lot.rate)}`,
      Big(lot.units).times(nav).times(lot.rate),
    ),
  ],
});

function saleLines(order: ConfirmedOrder, lots: readonly SoldLot[]): ReceiptLine[] {
  const { units, nav, fee, amount } = order;
  const gross = valueOfUnits(units, nav);
  const sold = worked(`${formatAmount(units)} × ${nav}`, Big(units).times(nav));
  const net = `${formatAmount(gross)} − ${formatAmount(fee)}`;
  return [
    { label: t('gross'), result: formatYuan(gross), working: [sold] },
    ...lots.map((lot) => lotLine(order, lot)),
    { label: t('proceeds'), result: formatYuan(amount), working: [net] },
  ];
}

/** The order's arithmetic, step by step, with these of its sold lots. */
export const receiptLines = (order: ConfirmedOrder, lots: readonly SoldLot[]): ReceiptLine[] => [
  {
    label: t('nav'),
    result: order.nav,
    working: [t('navDate', { date: order.tradeDate })],
    isPublic: true,
  },
  ...(order.side === 'buy' ? purchaseLines(order) : saleLines(order, lots)),
];
