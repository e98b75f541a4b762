import { HoldingController } from '../../../apps/server/src/holding/holding.controller';
import { CancelOrderUseCase } from '../../../apps/server/src/order/cancel-order.usecase';
import { SubmitOrderUseCase } from '../../../apps/server/src/order/submit-order.usecase';
import { text } from '../model/numbers';
import * as model from '../model/orders';
import { tradeDayAt } from '../model/time';
import { confirmsRisk, partOf, someAmount, someCash, someFund } from './whims';

const trade = (server, call) => server.use(SubmitOrderUseCase).execute(call);

export function buy(person) {
  const { dice, account } = person;
  const wanted = someAmount(dice);
  const source = dice.chance(wanted <= account.cash.balance ? 0.85 : 0.2) ? 'cash' : 'bank';
  const amount = source === 'cash' && dice.chance(0.1) ? someCash(person) : wanted;
  const [fund, confirmed] = [someFund(person), confirmsRisk(dice)];
  return {
    body: {
      kind: 'buy',
      fundCode: fund.code,
      amount: text(amount),
      source,
      riskConfirmed: confirmed,
    },
    trade,
    model: () => model.buy(account, { fund, amount, source, confirmed }),
  };
}

function someUnits({ dice, account, world }) {
  const holding = dice.pick([...account.holdings.values()].filter(({ portfolio }) => !portfolio));
  const sellable = holding?.sellableOn(tradeDayAt(world.now));
  if (!holding || (sellable === 0n && dice.chance(0.95))) return {};
  return { fund: holding.fund, units: partOf(dice, sellable) };
}

export function redeem(person) {
  const { fund, units } = someUnits(person);
  if (!fund) return;
  const destination = person.dice.pick(['cash', 'cash', 'bank']);
  return {
    body: { kind: 'redeem', fundCode: fund.code, units: text(units), destination },
    trade,
    model: () => model.redeem(person.account, { fund, units, destination }),
  };
}

export function convert(person) {
  const { fund, units } = someUnits(person);
  if (!fund) return;
  const [target, confirmed] = [someFund(person), confirmsRisk(person.dice)];
  const codes = { fundCode: fund.code, targetFundCode: target.code };
  return {
    body: { kind: 'convert', ...codes, units: text(units), riskConfirmed: confirmed },
    trade,
    model: () => model.convert(person.account, { fund, target, units, confirmed }),
  };
}

export function cancel({ id, dice, account, world }) {
  const order = dice.pick(account.orders.slice(-3));
  if (!order?.id || (order.tradeDay < tradeDayAt(world.now) && dice.chance(0.85))) return;
  return {
    body: { orderId: order.id },
    send: (server) => server.use(CancelOrderUseCase).execute(id, order.id),
    model: () => model.cancel(account, order),
  };
}

export function chooseDividendMode({ id, dice, account }) {
  const holding = dice.pick([...account.holdings.values()]);
  if (!holding) return;
  const [{ code }, query] = [holding.fund, { portfolioId: holding.portfolio?.id }];
  const choice = { dividendMode: holding.reinvests ? 'cash' : 'reinvest' };
  return {
    body: { code, ...query, ...choice },
    send: (server) => server.use(HoldingController).chooseDividendMode(id, code, query, choice),
    model: () => void (holding.reinvests = !holding.reinvests),
  };
}
