import type { Clock } from '@hecang/server/platform/clock.port';

/** Business time that can be set. It stands still until it is told to run. */
export class MovableClock implements Clock {
  private runningSince?: number;

  constructor(private instant: Date) {}

  now(): Date {
    const elapsed = this.runningSince === undefined ? 0 : performance.now() - this.runningSince;
    return new Date(this.instant.getTime() + elapsed);
  }

  set(instant: Date): void {
    this.instant = instant;
    this.runningSince = undefined;
  }

  run(): void {
    this.runningSince ??= performance.now();
  }
}
