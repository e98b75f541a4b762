import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import * as worker from 'graphile-worker';
import { Database } from './database/database';
import type { Sql } from './database/sql';
import { freeAbandonedJobs, insertJobs, reportAlive } from './outbox.queries';

const CONCURRENCY = 3;
const HEARTBEAT_MS = 3_000;
/** Unbatched, a result that cannot be stored is an unhandled rejection, which ends the process. */
const BATCHED = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

export type Enqueue<Payload> = (sql: Sql, payloads: readonly Payload[]) => Promise<void>;

const warn = (fault: unknown): void => Logger.warn(fault, Outbox.name);

const logger = new worker.Logger(() => (level, message) => {
  if (String(level) === 'error') warn(message);
});

export async function migrateOutbox(connectionString: string): Promise<void> {
  await worker.runMigrations({ connectionString, logger });
}

/** The job queue for calls to the outside. A job commits with its cause and is retried until done. */
@Injectable()
export class Outbox implements BeforeApplicationShutdown {
  private readonly taskList: worker.TaskList = {};
  private readonly stopper = new AbortController();
  private working?: Promise<void>;
  private runner?: worker.Runner;
  private workerId = '';

  constructor(private readonly db: Database) {}

  /** Call it from a constructor. `perform` runs at least once for each payload. */
  define<Payload>(name: string, perform: (payload: Payload) => Promise<void>): Enqueue<Payload> {
    this.taskList[name] = (payload) => perform(payload as Payload);
    return (sql, payloads) => insertJobs(sql, name, payloads);
  }

  start(): void {
    this.working = this.work(this.stopper.signal);
  }

  /** Performs the jobs that are due now, and returns. */
  async drain(): Promise<void> {
    await worker.runOnce(this.options());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopper.abort();
    await this.working;
  }

  private async work(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.beat().catch(warn);
      await sleep(HEARTBEAT_MS, undefined, { signal }).catch(() => undefined);
    }
    await this.runner?.stop().catch(warn);
  }

  /** A runner stops for good when it loses the database during a job, so it is replaced. */
  private async beat(): Promise<void> {
    this.runner ??= await this.newRunner();
    await reportAlive(this.db, this.workerId);
    await freeAbandonedJobs(this.db);
  }

  private newRunner(): Promise<worker.Runner> {
    const events: worker.WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (this.workerId = workerPool.id));
    events.on('stop', () => (this.runner = undefined));
    // The lost reply may have carried a job, which stays locked while its worker is alive.
    events.once('worker:getJob:error', () => void this.runner?.stop().catch(warn));
    return worker.run({ ...this.options(), events, concurrency: CONCURRENCY, preset: BATCHED });
  }

  private options(): worker.RunnerOptions {
    const { taskList, db } = this;
    return { pgPool: db.connection, taskList, logger, noHandleSignals: true, parsedCronItems: [] };
  }
}
