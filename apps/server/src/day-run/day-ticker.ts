import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { RunDueUseCase } from './run-due.usecase';

const TICK_MS = 1_000;
const PAUSE_AFTER_FAILURE_MS = 10_000;

/** Keeps asking what is due. The entry point starts it. */
@Injectable()
export class DayTicker implements OnModuleDestroy {
  private stopper = new AbortController();
  private ticking?: Promise<void>;

  constructor(
    private readonly clock: Clock,
    private readonly runDue: RunDueUseCase,
  ) {}

  start(): void {
    this.stopper = new AbortController();
    this.ticking = this.tick(this.stopper.signal);
  }

  /** Lets the work in hand finish. */
  async stop(): Promise<void> {
    this.stopper.abort();
    await this.ticking;
  }

  onModuleDestroy(): Promise<void> {
    return this.stop();
  }

  private async tick(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      let pause = TICK_MS;
      try {
        await this.runDue.execute(this.clock.now());
      } catch (error) {
        Logger.error(error, DayTicker.name);
        pause = PAUSE_AFTER_FAILURE_MS;
      }
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  }
}
