import {
  addDays,
  dateOf,
  instantAt,
  type BusinessDate,
} from '@hecang/domain/calendar/business-date';
import { RUN_TIMES } from '@hecang/server/day-run/day-run.rules';
import { RunDueUseCase } from '@hecang/server/day-run/run-due.usecase';
import { ChaseTransfersUseCase } from '@hecang/server/payment/chase-transfers.usecase';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import type { Sandbox } from './sandbox';

export const PUBLISHING_TIME = '21:00';

export interface TravelOptions {
  /** Publishes a day's market data when the clock passes 21:00. */
  publishDay?: (date: BusinessDate) => Promise<void>;
  /** Where the whole trip ends, when this is one leg of it. Only its last close computes figures. */
  horizon?: Date;
}

/** Moves the clock forward through every run on the way, as if the server had been up. */
export async function travel(
  { app, clock }: Pick<Sandbox, 'app' | 'clock'>,
  target: Date,
  { publishDay, horizon = target }: TravelOptions = {},
): Promise<void> {
  const start = clock.now();
  const runDue = (): Promise<void> => app.get(RunDueUseCase).execute(clock.now(), horizon);
  // Retries wait in real time, which the jump stands for too.
  await app.get(ChaseTransfersUseCase).execute('all');
  await runDue();
  for (let date = dateOf(start); date <= dateOf(target); date = addDays(date, 1)) {
    for (const time of [RUN_TIMES.morning, PUBLISHING_TIME, RUN_TIMES.close]) {
      const stop = instantAt(date, time);
      if (stop <= start || stop > target) continue;
      clock.set(stop);
      await (time === PUBLISHING_TIME ? publishDay?.(date) : runDue());
    }
  }
  clock.set(target);
  await runDue();
  await app.get(Broadcast).caughtUp();
}
