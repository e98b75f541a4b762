import { Calendar } from '@hecang/server/calendar/calendar';
import { SaveClosuresUseCase } from '@hecang/server/calendar/save-closures.usecase';
import { Broadcast } from '@hecang/server/platform/database/broadcast';
import type { Sandbox } from '../sandbox/sandbox';
import type { MarketFeed } from '../server/market-feed';
import { closuresAhead } from './closures';

export class DemoFeed implements MarketFeed {
  constructor(private readonly sandbox: Sandbox) {}

  publishHistory(): Promise<void> {
    return this.extendCalendar();
  }

  publishDay(): Promise<void> {
    return this.extendCalendar();
  }

  private async extendCalendar(): Promise<void> {
    const { app, db } = this.sandbox;
    const calendar = app.get(Calendar);
    const closures = closuresAhead(calendar.trading.lastKnownDate, calendar.today());
    if (closures.length === 0) return;
    await db.transaction((tx) => app.get(SaveClosuresUseCase).execute(tx, closures));
    await app.get(Broadcast).caughtUp();
  }
}
