import * as accounts from './accounts';
import * as plans from './plans';
import * as portfolios from './portfolios';
import * as privateFunds from './private-funds';
import * as savings from './savings';
import * as trading from './trading';

/**
 * Each makes up a request for a person, or nothing if they have no cause for one. A request has its
 * effect on the `model`, and one way to the server: `trade` takes the device secret and an
 * idempotency key, `send` is safe to repeat without one, and `sendOnce` is not.
 */
const OPERATIONS = {
  ...accounts,
  ...plans,
  ...portfolios,
  ...privateFunds,
  ...savings,
  ...trading,
};

const menuOf = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));

/** These touch only their own investor, so people make them side by side. */
export const PERSONAL = menuOf({
  topUp: 90,
  withdraw: 70,
  buyTerm: 60,
  buy: 260,
  redeem: 200,
  convert: 100,
  cancel: 130,
  chooseDividendMode: 30,
  startPlan: 50,
  editPlan: 1,
  skipPlanRun: 30,
  pausePlan: 40,
  resumePlan: 50,
  endPlan: 25,
  buyPortfolio: 45,
  sellPortfolio: 30,
  followRebalance: 250,
  cancelPortfolioTrade: 35,
  switchAutoFollow: 8,
  subscribe: 200,
  withdrawSubscription: 50,
  recordCallBack: 120,
  retakeAssessment: 15,
  freezeOrUnfreeze: 1,
});

export const ORDERS = menuOf({ buy: 5, redeem: 3, convert: 2 });

/** These touch what everybody shares, so they are made one at a time. */
export const SHARED = menuOf({
  buyFixedIncome: 30,
  issueFixedIncome: 3,
  setTermRates: 1,
  publishVersion: 4,
});

/** The routes, and not the use cases, keep a frozen investor from the other operations. */
const WHILE_FROZEN = menuOf({
  buy: 1,
  redeem: 1,
  withdraw: 1,
  recordCallBack: 1,
  freezeOrUnfreeze: 1,
});

export function chooseRequest(person, menu) {
  for (;;) {
    const name = person.dice.pick(person.account.isFrozen ? WHILE_FROZEN : menu);
    const request = OPERATIONS[name](person);
    if (request) return { name, ...request };
  }
}
