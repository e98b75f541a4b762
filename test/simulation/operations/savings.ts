import { TopUpUseCase } from '../../../apps/server/src/cash/top-up.usecase';
import { WithdrawUseCase } from '../../../apps/server/src/cash/withdraw.usecase';
import { BuyFixedIncomeUseCase } from '../../../apps/server/src/deposit/buy-fixed-income.usecase';
import { BuyTermUseCase } from '../../../apps/server/src/deposit/buy-term.usecase';
import { text, yuan } from '../model/numbers';
import * as model from '../model/savings';
import { confirmsRisk, someAmount, someCash } from './whims';

export function topUp({ dice, account }) {
  const isLarge = account.isQualified && dice.chance(0.3);
  const amount = someAmount(dice) * 3n + (isLarge ? yuan(1_100_000) : 0n);
  return {
    body: { amount: text(amount) },
    trade: (server, call) => server.use(TopUpUseCase).execute(call),
    model: () => model.topUp(account, amount),
  };
}

export function withdraw(person) {
  const { dice, account } = person;
  if (account.cash.balance === 0n) return;
  const [amount, isInstant] = [someCash(person), dice.chance(0.6)];
  return {
    body: { amount: text(amount), speed: isInstant ? 'instant' : 'normal' },
    trade: (server, call) => server.use(WithdrawUseCase).execute(call),
    model: () => (isInstant ? model.withdrawAtOnce : model.withdrawNormally)(account, amount),
  };
}

export function buyTerm(person) {
  const { dice, account } = person;
  if (account.cash.balance === 0n) return;
  const [amount, days] = [someCash(person), dice.whole(7, dice.pick([8, 15, 60]))];
  return {
    body: { amount: text(amount), termDays: days },
    trade: (server, call) => server.use(BuyTermUseCase).execute(call),
    model: () => model.buyTerm(account, { amount, days }),
  };
}

export function buyFixedIncome(person) {
  const { dice, account, world } = person;
  const product = dice.pick(world.products.slice(-2));
  if (!product) return;
  const days = dice.chance(0.03) ? 365 : dice.pick([...product.rates.keys()]);
  const [amount, confirmed] = [someCash(person), confirmsRisk(dice)];
  return {
    body: { amount: text(amount), termDays: days, riskConfirmed: confirmed },
    trade: (server, call) => server.use(BuyFixedIncomeUseCase).execute(product.id, call),
    model: () => model.buyFixedIncome(account, product, { amount, days, confirmed }),
  };
}

const someRates = (dice, terms) => terms.map((days) => [days, BigInt(dice.whole(150, 490))]);

export function issueFixedIncome({ dice, world }) {
  const rates = someRates(dice, [dice.whole(7, 12), dice.whole(13, 90)]);
  const [risk, minimum, quota] = [dice.whole(1, 3), yuan(20), yuan(dice.whole(5_000, 40_000))];
  const body = {
    name: '模拟固收',
    issuer: '模拟理财',
    description: '到期还本付息。',
    riskLevel: `R${risk}`,
    minAmount: text(minimum),
    quota: text(quota),
    terms: rates.map(([termDays, rate]) => ({ termDays, rate: text(rate, 4) })),
    onSale: true,
  };
  return {
    body,
    sendOnce: async ({ admin }) => (await admin.post('/staff/fixed-income', body)).id,
    model() {
      world.products.push({ risk, minimum, quota, rates: new Map(rates) });
      return world.products.at(-1);
    },
  };
}

export function setTermRates({ dice, world }) {
  const rates = someRates(dice, [7, dice.whole(8, 20), dice.whole(21, 60)]);
  const body = { bands: rates.map(([fromDays, rate]) => ({ fromDays, rate: text(rate, 4) })) };
  return {
    body,
    sendOnce: ({ admin }) => admin.put('/staff/term-rates', body),
    model: () => void (world.termRates = rates),
  };
}
