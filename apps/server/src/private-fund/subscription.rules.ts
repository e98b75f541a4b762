import type {
  Subscription,
  SubscriptionStatus,
} from '@hecang/domain/private-fund/subscription.schema';
import type { Entry } from '../ledger/ledger.rules';
import type { OrderInstruction } from '../order/fund-order';

export type SubscriptionTerms = Pick<
  Subscription,
  'userId' | 'fundCode' | 'amount' | 'riskConfirmed'
>;

export interface Ending {
  status: Exclude<SubscriptionStatus, 'cooling' | 'awaitingCall'>;
  orderId?: string;
  reason?: string;
}

export function orderFor(terms: SubscriptionTerms): OrderInstruction {
  const { userId, fundCode, amount, riskConfirmed } = terms;
  const buy = { kind: 'buy', source: 'cash', privateSubscription: true } as const;
  return { ...buy, userId, fundCode, amount, riskConfirmed };
}

export const cashEntry = (
  { id, userId, amount, fundName }: Subscription,
  kind: 'subscriptionFrozen' | 'subscriptionReleased',
): Entry => ({ userId, kind, reference: id, amount, memo: fundName });
