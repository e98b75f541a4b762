import type { Order } from '@hecang/domain/order/order.schema';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import { t } from 'i18next';
import { formatEstimate, formatUnits } from '../format/amount-words';
import { formatYuan } from '../format/figures';
import type { orderTexts } from './texts';

/** A status as the investor knows it, which depends on what the order is for. */
export type Stage = keyof typeof orderTexts.stage;

export function stageOf({ kind, status, bankStatus, destination }: Order): Stage {
  if (kind === 'term') return status === 'settled' ? 'matured' : 'earning';
  if (bankStatus === 'debiting') return 'unpaid';
  const paysOut = destination === 'cash' || destination === 'bank';
  return status === 'settled' && paysOut ? 'arrived' : status;
}

export function actionOf({ kind, side, source, linkedOrderId }: Order): string {
  if (kind === 'portfolio') {
    const trade = linkedOrderId === null ? 'portfolio' : 'rebalance';
    return t(`order:action.${trade}${side === 'buy' ? 'Buy' : 'Sell'}`);
  }
  return t(`order:action.${source === 'fund' ? 'convertIn' : kind}`);
}

/** The money once it is known, and until then what was asked for. */
export function sizeOf(order: Order): string {
  if (order.amount !== null) return formatYuan(order.amount);
  return order.side === 'sell' ? formatUnits(order.units) : formatEstimate(order.estimatedAmount);
}

/** The card or the cash account that pays, or is paid. */
export const placeOf = ({ card }: Order): string => (card ? cardLabel(card) : t('order:cash'));
