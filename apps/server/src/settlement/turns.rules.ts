import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Position } from '../holding/position';
import { groupBy } from '../platform/group-by';

/** A day's distribution comes before that day's orders. */
const PHASES = { distribution: 1, order: 2 };

/** Something that is to happen to holdings as of a date. */
export interface Turn {
  date: BusinessDate;
  phase: keyof typeof PHASES;
  positions: readonly Position[];
  /** Answers false when it cannot happen yet. */
  take: () => boolean;
  /** Called in place of `take` when something earlier has not happened. */
  onHeldUp?: () => void;
}

/** Takes turns in date order. One that must wait holds up the later ones of its own holdings. */
export function takeTurns(turns: readonly Turn[]): void {
  const moments = groupBy(turns, ({ date, phase }) => `${date} ${PHASES[phase]}`);
  const heldUp = new Set<Position>();
  for (const moment of [...moments.keys()].sort()) {
    const waiting: Turn[] = [];
    for (const turn of moments.get(moment) ?? []) {
      const isHeldUp = turn.positions.some((position) => heldUp.has(position));
      if (isHeldUp) turn.onHeldUp?.();
      if (isHeldUp || !turn.take()) waiting.push(turn);
    }
    for (const position of waiting.flatMap((turn) => turn.positions)) heldUp.add(position);
  }
}
