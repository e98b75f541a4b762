import { RequestSubscriptionUseCase } from '../../../apps/server/src/private-fund/request-subscription.usecase';
import { WithdrawSubscriptionUseCase } from '../../../apps/server/src/private-fund/withdraw-subscription.usecase';
import { callBack } from '../../../dev/sandbox/private-fund';
import { text, yuan } from '../model/numbers';
import { Subscription } from '../model/subscription';
import { DAY } from '../model/time';
import { confirmsRisk, someAmount } from './whims';

const MINIMUM = yuan(1_000_000);

export function subscribe({ dice, account, world }) {
  if (account.cash.balance < MINIMUM && dice.chance(0.98)) return;
  const fund = world.funds.find(({ type }) => type === 'private');
  const amount = MINIMUM + (dice.chance(0.9) ? someAmount(dice) : dice.pick([-1n, 0n]));
  const confirmed = confirmsRisk(dice);
  return {
    body: { fundCode: fund.code, amount: text(amount), riskConfirmed: confirmed },
    trade: (server, call) => server.use(RequestSubscriptionUseCase).execute(call),
    model: () => new Subscription(account, { fund, amount, confirmed }),
  };
}

export function withdrawSubscription({ id, dice, account }) {
  const subscription = dice.pick(account.subscriptions);
  if (!subscription || (subscription.age > DAY && dice.chance(0.8))) return;
  return {
    body: { subscriptionId: subscription.id },
    send: (server) => server.use(WithdrawSubscriptionUseCase).execute(id, subscription.id),
    model: () => subscription.withdraw(),
  };
}

export function recordCallBack({ dice, account }) {
  const subscription = dice.pick(account.subscriptions);
  if (!subscription || (subscription.age < DAY && dice.chance(0.8))) return;
  const outcome = dice.pick(['confirmed', 'confirmed', 'confirmed', 'declined', 'unreachable']);
  return {
    body: { subscriptionId: subscription.id, outcome },
    sendOnce: ({ admin }) => callBack(admin, subscription, outcome),
    model: () => subscription.callBack(outcome),
  };
}
