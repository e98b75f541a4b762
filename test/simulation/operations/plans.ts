import { CreatePlanUseCase } from '../../../apps/server/src/plan/create-plan.usecase';
import { EditPlanUseCase } from '../../../apps/server/src/plan/edit-plan.usecase';
import { PlanControls } from '../../../apps/server/src/plan/plan-controls';
import { text, times } from '../model/numbers';
import { Plan } from '../model/plans';
import { dateText, rolledForward } from '../model/time';
import { confirmsRisk, someAmount, someFund } from './whims';

const ENOUGH_PLANS = 4;

function someTerms(dice, fund) {
  const frequency = dice.pick(['daily', 'daily', 'weekly', 'weekly', 'monthly']);
  const day = { daily: 0, weekly: dice.whole(1, 5), monthly: dice.whole(1, 28) }[frequency];
  const [amount, confirmed] = [someAmount(dice) * dice.pick([1n, 1n, 5n]), confirmsRisk(dice)];
  const shared = { frequency, day, source: dice.pick(['cash', 'cash', 'bank']) };
  return {
    terms: { ...shared, fund, amount, confirmed },
    body: { ...shared, fundCode: fund.code, amount: text(amount), riskConfirmed: confirmed },
  };
}

export function startPlan(person) {
  const { dice, account } = person;
  if (account.plans.length >= ENOUGH_PLANS) return;
  const { terms, body } = someTerms(dice, someFund(person));
  return {
    body,
    trade: (server, call) => server.use(CreatePlanUseCase).execute(call),
    model: () => new Plan(account, terms),
  };
}

/** An operation on one of the person's plans, nearly always one with the given status. */
const onPlan = (status, choose) => (person) => {
  const { dice, account } = person;
  const plan = dice.pick(account.plans);
  if (!plan || (status && plan.status !== status && dice.chance(0.9))) return;
  const request = choose(plan, person);
  return { ...request, body: { planId: plan.id, ...request.body } };
};

export const editPlan = onPlan(undefined, (plan, { id, dice, tradePassword }) => {
  const { terms, body } = someTerms(dice, plan.fund);
  return {
    body,
    send: (server) => server.use(EditPlanUseCase).execute(id, plan.id, { ...body, tradePassword }),
    model: () => plan.edit(terms),
  };
});

export const skipPlanRun = onPlan('active', (plan, { id }) => {
  const day = rolledForward(plan.dueOn);
  return {
    sendOnce: (server) => server.use(PlanControls).skip(id, plan.id, dateText(day)),
    model: () => plan.skip(day),
  };
});

export const pausePlan = onPlan('active', (plan, { id, dice, world }) => {
  const until = world.today + dice.whole(0, 6);
  const below = times(plan.fund.latestNav(world.today), BigInt(dice.whole(9_850, 10_050)));
  const [rule, body] = dice.pick([
    [{}, { type: 'manual' }],
    [{ until }, { type: 'date', value: dateText(until) }],
    [{ below }, { type: 'navBelow', value: text(below, 4) }],
  ]);
  return {
    body,
    send: (server) => server.use(PlanControls).pause(id, plan.id, body),
    model: () => plan.pause(rule),
  };
});

export const resumePlan = onPlan('paused', (plan, { id }) => ({
  send: (server) => server.use(PlanControls).resume(id, plan.id),
  model: () => plan.resume(),
}));

export const endPlan = onPlan(undefined, (plan, { id }) => ({
  sendOnce: (server) => server.use(PlanControls).end(id, plan.id),
  model: () => plan.end(),
}));
