import { most } from '../model/numbers';

/** From a few fen to tens of thousands of yuan, and often round. */
export function someAmount(dice) {
  if (dice.chance(0.04)) return BigInt(dice.whole(1, dice.pick([50, 1_500])));
  const step = dice.pick([1, 1, 100, 1_000]);
  return BigInt(step * Math.ceil(10 ** dice.between(3, 6.3) / step));
}

/** Usually some of what there is, at times all or almost none of it, and rarely too much. */
export function partOf(dice, whole) {
  if (dice.chance(0.02)) return whole + 1n;
  if (dice.chance(0.06)) return BigInt(dice.whole(1, 3));
  if (dice.chance(0.15)) return most(whole - dice.pick([0n, 0n, 0n, 1n]), 1n);
  return most((whole * BigInt(dice.whole(1, 600))) / 1_000n, 1n);
}

/** An amount to pay from the cash account. */
export function someCash({ dice, account }) {
  const [amount, { balance }] = [someAmount(dice), account.cash];
  return amount > balance || dice.chance(0.05) ? partOf(dice, balance) : amount;
}

/** A private fund is seldom tried. */
export function someFund({ dice, world }) {
  const fund = dice.pick(world.funds);
  return fund.type === 'private' ? dice.pick(world.funds) : fund;
}

export const confirmsRisk = (dice) => dice.chance(0.9);
