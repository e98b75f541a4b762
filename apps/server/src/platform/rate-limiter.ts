import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from './database/database';
import { Refusal } from './http/refusal';
import { Vault } from './vault';

export interface RateLimit {
  name: string;
  times: number;
  seconds: number;
  /** What the caller is told once past the limit. */
  reason: string;
}

export const DAY_SECONDS = 86_400;

/** Counts live in PostgreSQL, so a limit holds across servers. Use it outside transactions. */
@Injectable()
export class RateLimiter {
  private readonly counters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
  ) {}

  async consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.counterFor(limit).consume(this.keyOf(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new Refusal('RATE_LIMITED', limit.reason, 429, { retryAfterSeconds });
    }
  }

  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.counterFor(limit).reward(this.keyOf(subject));
  }

  /** Counts only refusals. The try is charged first, so parallel tries cannot pass the limit. */
  async limitFailures<Result>(
    limit: RateLimit,
    subject: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.consume(limit, subject);
    let refused = false;
    try {
      return await attempt();
    } catch (error) {
      refused = error instanceof Refusal && error.status < 500;
      throw error;
    } finally {
      if (!refused) await this.refund(limit, subject);
    }
  }

  private keyOf(subject: string): string {
    return this.vault.keyedHash(subject).toString('base64url');
  }

  private counterFor({ name, times, seconds }: RateLimit): RateLimiterPostgres {
    const counter =
      this.counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.db.connection,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: times,
        duration: seconds,
      });
    this.counters.set(name, counter);
    return counter;
  }
}
