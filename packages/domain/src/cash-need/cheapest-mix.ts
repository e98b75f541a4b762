import { DUST, Mix, NEVER, type Goal, type Placement, type Tranche } from './mix';

/** Mixes tried × tranches. Choosing among funds is a knapsack problem, so the work is bounded. */
const MAX_WORK = 40_000;
const TENTH_OF_A_FEN = 0.001;

/** The value that a placement sells on each of its days, in order. */
export const partsOf = (placement: Placement): { day: number; value: number }[] =>
  [
    { day: placement.freeDay, value: placement.free },
    { day: placement.tranche.cappedDay, value: placement.capped },
    { day: NEVER, value: placement.unsold },
  ].filter(({ value }) => value > DUST);

/** A tranche that is sold on `day`, while older units of its fund are still there. */
interface Overtaking {
  fundCode: string;
  position: number;
  day: number;
}

function lastOvertaking({ placements }: Mix): Overtaking | undefined {
  let found: Overtaking | undefined;
  let latest = 0;
  placements.forEach((placement, position) => {
    const { fundCode } = placement.tranche;
    if (fundCode !== placements[position - 1]?.tranche.fundCode) latest = 0;
    for (const { day } of partsOf(placement)) {
      if (day < latest) found = { fundCode, position, day };
      latest = Math.max(latest, day);
    }
  });
  return found;
}

/** Either the older units are gone by that day, or the overtaker and all after it wait longer. */
function waysToKeepOrder(mix: Mix, { fundCode, position, day }: Overtaking): Tranche[][] {
  const narrowed = (narrow: (tranche: Tranche, isOlder: boolean) => Tranche): Tranche[] =>
    mix.placements.map(({ tranche }, index) =>
      tranche.fundCode === fundCode ? narrow(tranche, index < position) : tranche,
    );
  return [
    narrowed((one, isOlder) => (isOlder && one.lastDay > day ? { ...one, lastDay: day } : one)),
    narrowed((one, isOlder) =>
      isOlder || one.firstDay > day ? one : { ...one, firstDay: day + 1 },
    ),
  ];
}

/** Negative when `a` is better: it comes closer to the goal, or as close for a lower fee. */
function compare(a: Mix, b: Mix): number {
  const gaps = [Math.max(a.short, 0) - Math.max(b.short, 0), a.sold - b.sold];
  return gaps.find((gap) => Math.abs(gap) > TENTH_OF_A_FEN) ?? 0;
}

/** The cheapest mix in which each fund's lots leave first in, first out, by branch and bound. */
export function cheapestMix(
  tranches: readonly Tranche[],
  goal: Goal,
): { mix: Mix; isProven: boolean } {
  const nothing = new Mix([], goal);
  const open = [new Mix(tranches, goal)];
  let [best, work] = [nothing, 0];
  for (let mix = open.pop(); mix; mix = open.pop()) {
    if (!mix.isPossible || compare(mix, best) >= 0) continue;
    const overtaking = lastOvertaking(mix);
    if (!overtaking) best = mix;
    else if (work > MAX_WORK && best !== nothing) return { mix: best, isProven: false };
    else {
      const ways = waysToKeepOrder(mix, overtaking).map((way) => new Mix(way, goal));
      open.push(...ways.sort(compare).reverse());
      work += ways.length * tranches.length;
    }
  }
  return { mix: best, isProven: true };
}
