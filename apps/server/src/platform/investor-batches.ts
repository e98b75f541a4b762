import { Readable } from 'node:stream';
import { Injectable, Logger } from '@nestjs/common';
import { chunksOf } from './chunks-of';
import { Database } from './database/database';
import { isPassingFault } from './database/database-errors';
import type { Transaction } from './database/sql';
import { insertSetAside } from './set-aside.queries';

const CHUNK_SIZE = 500;
export const CHUNKS_AT_ONCE = 3;

/** Work that finds what is due under the investors' locks, so that it can be repeated. */
export interface BatchWork<Result> {
  name: string;
  chunkSize?: number;
  apply: (tx: Transaction, userIds: string[]) => Promise<Result>;
  afterCommit?: (result: Result) => Promise<void>;
}

/**
 * Works through many investors in chunks that each commit whole. An investor whose work throws is
 * set aside for staff and holds up nobody else. Their work stays due, so the next run tries again.
 */
@Injectable()
export class InvestorBatches {
  constructor(private readonly db: Database) {}

  run<Result>(userIds: readonly string[], work: BatchWork<Result>): Promise<void> {
    return Readable.from(chunksOf(userIds, work.chunkSize ?? CHUNK_SIZE)).forEach(
      (chunk: string[]) => this.runChunk(chunk, work),
      { concurrency: CHUNKS_AT_ONCE },
    );
  }

  /** A chunk that fails is halved until the cause stands alone. */
  async runChunk<Result>(userIds: string[], work: BatchWork<Result>): Promise<void> {
    const [first] = userIds;
    if (first === undefined) return;
    await this.db
      .transaction((tx) => work.apply(tx, userIds))
      .then(work.afterCommit, async (error: unknown) => {
        if (isPassingFault(error)) throw error;
        if (userIds.length === 1) return this.setAside(first, work.name, error);
        for (const half of chunksOf(userIds, Math.ceil(userIds.length / 2))) {
          await this.runChunk(half, work);
        }
      });
  }

  private async setAside(userId: string, work: string, error: unknown): Promise<void> {
    const isNew = await insertSetAside(this.db, userId, work);
    if (isNew) Logger.error(error, `${work} of investor ${userId}`);
  }
}
