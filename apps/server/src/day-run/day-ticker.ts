import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { startPolling, type Polling } from '../platform/polling';
import { RunDueUseCase } from './run-due.usecase';

/** Keeps asking what is due. The entry point starts it. */
@Injectable()
export class DayTicker implements OnModuleDestroy {
  private polling?: Polling;

  constructor(
    private readonly clock: Clock,
    private readonly runDue: RunDueUseCase,
  ) {}

  start(): void {
    this.polling = startPolling({
      work: () => this.runDue.execute(this.clock.now()),
      onFailure: (error) => Logger.error(error, DayTicker.name),
      pauseMs: 1_000,
      pauseAfterFailureMs: 10_000,
    });
  }

  async stop(): Promise<void> {
    await this.polling?.stop();
  }

  onModuleDestroy(): Promise<void> {
    return this.stop();
  }
}
