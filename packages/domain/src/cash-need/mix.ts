// A mix only chooses what to sell, so it works in doubles. `priceSale` prices what it chose.

/** Yuan below which an amount is an error of floating point. */
export const DUST = 1e-5;
const TIE = 1e-12;

/** The day of units that stay. It comes after every real day, as first in, first out requires. */
export const NEVER = Infinity;

/** Neighbouring lots of one fund that pay the same rates. Days are positions in `keeps`. */
export interface Tranche {
  fundCode: string;
  value: number;
  /** The share of `value` that is left after the fee on each day, or 0 if it cannot be sold. */
  keeps: readonly number[];
  /** Proceeds of this day must fit the instant cap. Those of earlier days are free of it. */
  cappedDay: number;
  /** The days that the search still allows. Unless `lastDay` is `NEVER`, all of it is sold. */
  firstDay: number;
  lastDay: number;
}

/** How a tranche's value is divided between its best free day, the capped day and staying. */
export interface Placement extends Record<'free' | 'capped' | 'unsold', number> {
  tranche: Tranche;
  freeDay: number;
  freeKeep: number;
  cappedKeep: number;
}

export interface Goal {
  /** The proceeds to raise. */
  wanted: number;
  /** How much of them the capped day may bring. */
  room: number;
}

function unplaced(tranche: Tranche): Placement {
  const { keeps, cappedDay, firstDay, lastDay, value } = tranche;
  let [freeDay, freeKeep, cappedKeep] = [0, 0, 0];
  keeps.forEach((keep, day) => {
    if (day < firstDay || day > lastDay) return;
    if (day === cappedDay) cappedKeep = keep;
    else if (day < cappedDay && keep >= freeKeep) [freeDay, freeKeep] = [day, keep];
  });
  return { tranche, freeDay, freeKeep, cappedKeep, free: 0, capped: 0, unsold: value };
}

/** Each call gives the placement that keeps most and still has something to sell. */
function bestFirst(
  placements: readonly Placement[],
  keepOf: (placement: Placement) => number,
): () => Placement | undefined {
  const queue = placements.filter((one) => keepOf(one) > 0).sort((a, b) => keepOf(b) - keepOf(a));
  let next = 0;
  return () => {
    while ((queue[next]?.unsold ?? Infinity) <= DUST) next += 1;
    return queue[next];
  };
}

/** What a yuan of capped proceeds becomes when its units are sold on their free day instead. */
const worthIfMoved = (placement?: Placement): number =>
  placement ? placement.freeKeep / placement.cappedKeep : 0;

/**
 * The cheapest way to a goal if lots could leave in any order, which no real mix can beat. It
 * always takes the move that raises most for each yuan sold.
 */
export class Mix {
  readonly placements: Placement[];
  /** False when the cap has no room for a tranche that must be sold. */
  readonly isPossible: boolean;
  short: number;
  room: number;
  /** Proceeds and fees together. For the same proceeds, less of it means a lower fee. */
  sold = 0;
  private readonly underCap = new Set<Placement>();

  constructor(tranches: readonly Tranche[], goal: Goal) {
    [this.short, this.room] = [goal.wanted, goal.room];
    this.placements = tranches.map(unplaced);
    const forced = this.placements.filter(({ tranche }) => tranche.lastDay !== NEVER);
    this.sell(forced, () => Infinity);
    this.isPossible = forced.every(({ unsold }) => unsold <= DUST);
    this.sell(this.placements, () => this.short);
  }

  private sell(placements: readonly Placement[], wanted: () => number): void {
    const nextFree = bestFirst(placements, (one) => one.freeKeep);
    const nextCapped = bestFirst(placements, (one) => one.cappedKeep);
    while (wanted() > DUST) {
      const [free, capped] = [nextFree(), nextCapped()];
      const isFull = this.room <= DUST;
      const displaced = isFull ? this.cheapestToDisplace() : undefined;
      const gain = (capped?.cappedKeep ?? 0) * (isFull ? worthIfMoved(displaced) : 1);
      if (capped && gain > (free?.freeKeep ?? 0) + TIE) {
        this.sellCapped(capped, wanted() / gain, displaced);
      } else if (free) this.place(free, 'free', Math.min(free.unsold, wanted() / free.freeKeep));
      else return;
    }
  }

  /** With the cap full, room is made by moving `displaced` to its free day. */
  private sellCapped(placement: Placement, atMost: number, displaced?: Placement): void {
    const room = displaced ? displaced.capped * displaced.cappedKeep : this.room;
    const value = Math.min(placement.unsold, atMost, room / placement.cappedKeep);
    if (displaced) {
      const moved = (value * placement.cappedKeep) / displaced.cappedKeep;
      this.place(displaced, 'capped', -moved);
      this.place(displaced, 'free', moved);
    }
    this.place(placement, 'capped', value);
  }

  private place(placement: Placement, day: 'free' | 'capped', value: number): void {
    const proceeds = value * (day === 'free' ? placement.freeKeep : placement.cappedKeep);
    placement[day] += value;
    placement.unsold -= value;
    this.sold += value;
    this.short -= proceeds;
    if (day === 'free') return;
    this.room -= proceeds;
    if (placement.capped > DUST) this.underCap.add(placement);
    else this.underCap.delete(placement);
  }

  private cheapestToDisplace(): Placement | undefined {
    let best: Placement | undefined;
    for (const one of this.underCap) if (worthIfMoved(one) > worthIfMoved(best) + TIE) best = one;
    return best;
  }
}
