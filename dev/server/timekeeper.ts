import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { DayTicker } from '@hecang/server/day-run/day-ticker';
import { Refusal } from '@hecang/server/platform/http/refusal';
import { LiveEvents } from '@hecang/server/platform/live-events';
import { Logger } from '@nestjs/common';
import type { Sandbox } from '../sandbox/sandbox';
import { travel } from '../sandbox/travel';
import { saveClock } from './dev-state.queries';
import { lastPublishedDay, type MarketFeed } from './market-feed';

const TICK_MS = 5_000;

/** Moves business time, and has the feed publish what falls due. One thing happens at a time. */
export class Timekeeper {
  private publishedThrough: BusinessDate;
  private busy: Promise<unknown> = Promise.resolve();
  private nextTick?: NodeJS.Timeout;

  constructor(
    private readonly sandbox: Sandbox,
    private readonly feed: MarketFeed,
    private live: boolean,
  ) {
    this.publishedThrough = lastPublishedDay(sandbox.clock.now());
  }

  start(): void {
    this.resume();
    this.scheduleTick();
  }

  async stop(): Promise<void> {
    this.live = false;
    clearTimeout(this.nextTick);
    await this.busy;
  }

  /** The target is chosen when the jump's turn comes, so two quick jumps add up. */
  jump(chooseTarget: () => Date): Promise<void> {
    return this.inTurn(async () => {
      const { app, clock, db } = this.sandbox;
      const target = chooseTarget();
      if (target < clock.now()) throw new Refusal('CLOCK_BACKWARDS', '业务时间只能向后调整');
      await app.get(DayTicker).stop();
      try {
        await this.publishDueDays();
        await travel(this.sandbox, target, { publishDay: () => this.publishDueDays() });
        await this.tick();
        await app.get(LiveEvents).toEveryone(db, '/');
      } finally {
        this.resume();
      }
    });
  }

  private resume(): void {
    if (this.live) this.sandbox.clock.run();
    this.sandbox.app.get(DayTicker).start();
  }

  private scheduleTick(): void {
    if (!this.live) return;
    this.nextTick = setTimeout(() => {
      this.inTurn(() => this.tick())
        .catch((error: unknown) => Logger.error(error, Timekeeper.name))
        .finally(() => this.scheduleTick());
    }, TICK_MS);
  }

  private async tick(): Promise<void> {
    await this.publishDueDays();
    await this.feed.publishLive?.();
  }

  /** The clock is stored only after its days are out, so a restart skips none. */
  private async publishDueDays(): Promise<void> {
    const now = this.sandbox.clock.now();
    while (this.publishedThrough < lastPublishedDay(now)) {
      const date = addDays(this.publishedThrough, 1);
      await this.feed.publishDay(date);
      this.publishedThrough = date;
    }
    await saveClock(this.sandbox.db, now);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.busy.then(work);
    this.busy = turn.catch(() => undefined);
    return turn;
  }
}
