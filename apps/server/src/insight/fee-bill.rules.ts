import { feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { FeeBill, FeeSum } from '@hecang/domain/insight/fee-bill.schema';
import Big from 'big.js';
import { groupBy } from '../platform/group-by';
import type { ChargedOrder } from './fee.queries';
import { fromFen, sumOf, withoutPoint, type Fen } from './fen';

interface Charge {
  order: ChargedOrder;
  paid: Fen;
  saved: Fen;
}

function chargeOf(order: ChargedOrder): Charge {
  const { amount, fee, standardFeeRate } = order;
  const paid = withoutPoint(fee);
  const standard = standardFeeRate ? withoutPoint(feeAtRate(amount, standardFeeRate)) : paid;
  return { order, paid, saved: standard - paid };
}

const addUp = (charges: readonly Charge[]): FeeSum => ({
  orderCount: charges.length,
  paid: fromFen(sumOf(charges, (charge) => charge.paid)),
  saved: fromFen(sumOf(charges, (charge) => charge.saved)),
});

const dearestFirst = (a: FeeSum, b: FeeSum): number => Big(b.paid).cmp(a.paid);

export function billFees(orders: readonly ChargedOrder[]): Omit<FeeBill, 'firstDate'> {
  const charges = orders.map(chargeOf);
  const kinds = [...groupBy(charges, ({ order }) => order.kind)];
  const funds = [...groupBy(charges, ({ order }) => order.fundCode)];
  return {
    ...addUp(charges),
    byKind: kinds.map(([kind, own]) => ({ kind, ...addUp(own) })).sort(dearestFirst),
    byFund: funds
      .map(([fundCode, own]) => ({
        fundCode,
        fundName: own[0]?.order.fundName ?? '',
        ...addUp(own),
      }))
      .sort(dearestFirst),
  };
}
