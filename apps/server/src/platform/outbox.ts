import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Database } from './database/database';
import type { Sql } from './database/sql';
import { deleteJob, insertJobs, leaseNextJob, postponeJob, type Job } from './outbox.queries';
import { startPolling, type Polling } from './polling';

const WORKERS = 3;
const POLL_MS = 500;
const RENEW_LEASE_MS = 5_000;
/** With a pause that doubles from two seconds, this is about three days. */
const MAX_ATTEMPTS = 18;

export type Enqueue<Payload> = (sql: Sql, payloads: readonly Payload[]) => Promise<void>;

const warn = (fault: unknown): void => Logger.warn(fault, Outbox.name);

/** The job queue for calls to the outside. A job commits with its cause, and is retried. */
@Injectable()
export class Outbox implements BeforeApplicationShutdown {
  private readonly tasks = new Map<string, (payload: unknown) => Promise<void>>();
  private workers: Polling[] = [];

  constructor(private readonly db: Database) {}

  /** Call it from a constructor. `perform` runs at least once for each payload. */
  define<Payload>(name: string, perform: (payload: Payload) => Promise<void>): Enqueue<Payload> {
    this.tasks.set(name, (payload) => perform(payload as Payload));
    return (sql, payloads) => insertJobs(sql, name, payloads);
  }

  start(): void {
    this.workers = Array.from({ length: WORKERS }, () =>
      startPolling({ work: (signal) => this.drain(signal), onFailure: warn, pauseMs: POLL_MS }),
    );
  }

  /** Performs the jobs that are due now, and returns. */
  async drain(signal?: AbortSignal): Promise<void> {
    while (!signal?.aborted) {
      const job = await leaseNextJob(this.db, [...this.tasks.keys()]);
      if (!job) return;
      if (await this.attempt(job)) await deleteJob(this.db, job.id);
      else await this.retryLater(job);
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.workers.map((worker) => worker.stop()));
  }

  private async attempt({ id, name, payload }: Job): Promise<boolean> {
    const renewal = setInterval(() => postponeJob(this.db, id).catch(warn), RENEW_LEASE_MS);
    try {
      await this.tasks.get(name)?.(payload);
      return true;
    } catch (error) {
      warn(`Job ${id} (${name}) failed: ${String(error)}`);
      return false;
    } finally {
      clearInterval(renewal);
    }
  }

  private retryLater({ id, name, attempts }: Job): Promise<void> {
    if (attempts < MAX_ATTEMPTS) return postponeJob(this.db, id, `${2 ** attempts} seconds`);
    Logger.error(`Job ${id} (${name}) was given up after ${attempts} attempts`, Outbox.name);
    return deleteJob(this.db, id);
  }
}
