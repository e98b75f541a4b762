import { divide, ONE, yuan } from './numbers';
import { refuseIf } from './refusal';
import { plus, tradeDayAt } from './time';

const INSTANT_CAP = yuan(10_000);

export function topUp(account, amount) {
  account.debit(amount, ({ declined }) => {
    if (!declined) account.cash.arrive(amount, account.world.now);
  });
}

export function withdrawAtOnce(account, amount) {
  const { cash, instantUse, world } = account;
  const { today } = world;
  cash.require(amount);
  refuseIf(instantUse.on(today) + amount > INSTANT_CAP, 'INSTANT_CAP_EXCEEDED');
  const bringBack = cash.leave(amount, today);
  instantUse.add(today, amount);
  account.inTransit += amount;
  account.credit(amount, (time) => {
    instantUse.add(today, -amount);
    bringBack(time);
  });
}

export function withdrawNormally(account, amount) {
  const dueOn = plus(tradeDayAt(account.world.now), 1);
  account.payouts.push({ amount, dueOn, onReturn: account.cash.leave(amount, dueOn) });
  account.inTransit += amount;
}

function openDeposit(account, { amount, days, confirmed }, rate, risk) {
  const { today } = account.world;
  refuseIf(rate === undefined, 'TERM_NOT_OFFERED');
  account.cash.require(amount);
  account.requireRiskMatch(risk, confirmed);
  account.cash.leave(amount, today);
  const interest = divide(amount * rate * BigInt(days), ONE * 365n);
  account.deposits.push({ amount, interest, maturesOn: today + days });
}

export function buyTerm(account, request) {
  const [, rate] = account.world.termRates.findLast(([fromDays]) => fromDays <= request.days);
  openDeposit(account, request, rate, 1);
}

export function buyFixedIncome(account, product, request) {
  refuseIf(product.quota < product.minimum, 'SOLD_OUT');
  refuseIf(request.amount < product.minimum, 'BELOW_MINIMUM');
  refuseIf(request.amount > product.quota, 'QUOTA_EXCEEDED');
  openDeposit(account, request, product.rates.get(request.days), product.risk);
  product.quota -= request.amount;
}

export function matureDeposits(account, run) {
  for (const { amount, interest, maturesOn } of account.deposits) {
    if (maturesOn <= run.day) account.cash.arrive(amount + interest, run.time);
  }
  account.deposits = account.deposits.filter(({ maturesOn }) => maturesOn > run.day);
}
