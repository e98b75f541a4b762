import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import * as worker from 'graphile-worker';
import { Database } from './database/database';
import type { Sql } from './database/sql';

const CONCURRENCY = 3;

export type Enqueue<Payload> = (sql: Sql, payloads: readonly Payload[]) => Promise<void>;

const logger = new worker.Logger(() => (level, message) => {
  if (String(level) === 'error') Logger.warn(message, Outbox.name);
});

export async function migrateOutbox(connectionString: string): Promise<void> {
  await worker.runMigrations({ connectionString, logger });
}

/** The job queue for calls to the outside. A job commits with its cause and is retried until done. */
@Injectable()
export class Outbox implements BeforeApplicationShutdown {
  private readonly taskList: worker.TaskList = {};
  private runner?: worker.Runner;

  constructor(private readonly db: Database) {}

  /** Call it from a constructor. `perform` runs at least once for each payload. */
  define<Payload>(name: string, perform: (payload: Payload) => Promise<void>): Enqueue<Payload> {
    this.taskList[name] = (payload) => perform(payload as Payload);
    return async (sql, payloads) => {
      if (payloads.length === 0) return;
      await sql.run(
        'SELECT count(graphile_worker.add_job($1, payload)) FROM json_array_elements($2) AS payload',
        [name, JSON.stringify(payloads)],
      );
    };
  }

  async start(): Promise<void> {
    this.runner = await worker.run({ ...this.options(), concurrency: CONCURRENCY });
  }

  /** Performs the jobs that are due now, and returns. */
  async drain(): Promise<void> {
    await worker.runOnce(this.options());
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }

  private options(): worker.RunnerOptions {
    const { taskList, db } = this;
    return { pgPool: db.connection, taskList, logger, noHandleSignals: true, parsedCronItems: [] };
  }
}
