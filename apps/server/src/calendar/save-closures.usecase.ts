import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Closure } from '@hecang/domain/calendar/calendar.schema';
import { Injectable } from '@nestjs/common';
import { Broadcast } from '../platform/database/broadcast';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { CALENDAR_TOPIC } from './calendar';
import { deleteClosures, findSkippedYear, listClosures, upsertClosures } from './calendar.queries';

@Injectable()
export class SaveClosuresUseCase {
  constructor(
    private readonly broadcast: Broadcast,
    private readonly live: LiveEvents,
  ) {}

  /** Answers with the number of closures that were new, renamed or reopened. */
  async execute(
    tx: Transaction,
    closures: readonly Closure[],
    reopened: readonly BusinessDate[] = [],
  ): Promise<number> {
    const latest = (await listClosures(tx)).at(-1);
    const changed = (await upsertClosures(tx, closures)) + (await deleteClosures(tx, reopened));
    const skipped = latest && (await findSkippedYear(tx, latest.date));
    if (skipped) throw new Refusal('CALENDAR_GAP', `${skipped.year} 年还没有休市日，请逐年录入`);
    if (changed > 0) {
      await this.broadcast.send(tx, CALENDAR_TOPIC);
      await this.live.toEveryone(tx, '/calendar');
    }
    return changed;
  }
}
