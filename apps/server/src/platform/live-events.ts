import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { chunksOf } from './chunks-of';
import { Broadcast } from './database/broadcast';
import { Database } from './database/database';
import type { Sql } from './database/sql';

const IDS_PER_MESSAGE = 300;
const GATHERING_MS = 20;

/** Says that the resource under `path` changed. It holds no data, so it can leak none. */
export interface LiveEvent {
  audience: 'everyone' | 'staff' | readonly string[];
  path: string;
}

/** Open screens read again whatever they show from under the path of an event. */
@Injectable()
export class LiveEvents implements BeforeApplicationShutdown {
  private readonly gathered = new Map<string, Set<string>>();
  private timer?: NodeJS.Timeout;
  private sending = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast,
  ) {}

  /**
   * Transactions that notify must commit one at a time, which would cap the rate of trades. So
   * these events are gathered after their commits, and leave together a moment later.
   */
  async toInvestors(sql: Sql, userIds: readonly string[], path: string): Promise<void> {
    if (userIds.length === 0) return;
    sql.afterCommit(() => {
      const audience = this.gathered.get(path) ?? new Set();
      for (const userId of userIds) audience.add(userId);
      this.gathered.set(path, audience);
      this.timer ??= setTimeout(() => void this.flush(), GATHERING_MS);
    });
  }

  toEveryone(sql: Sql, path: string): Promise<void> {
    return this.send(sql, [{ audience: 'everyone', path }]);
  }

  toStaff(sql: Sql, path: string): Promise<void> {
    return this.send(sql, [{ audience: 'staff', path }]);
  }

  listen(handle: (event: LiveEvent) => void): void {
    this.broadcast.listen('live', (payload) =>
      handle(payload ? (JSON.parse(payload) as LiveEvent) : { audience: 'everyone', path: '/' }),
    );
  }

  /** Resolves once all that has been gathered so far has left. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.sending = this.sending
      .then(() => this.sendGathered())
      .catch((error: Error) => Logger.warn(error.message, LiveEvents.name)));
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.flush();
  }

  private async sendGathered(): Promise<void> {
    const events: LiveEvent[] = [];
    for (const [path, userIds] of this.gathered) {
      for (const audience of chunksOf([...userIds], IDS_PER_MESSAGE)) {
        events.push({ audience, path });
      }
    }
    this.gathered.clear();
    if (events.length > 0) await this.send(this.db, events);
  }

  private send(sql: Sql, events: readonly LiveEvent[]): Promise<void> {
    const payloads = events.map((event) => JSON.stringify(event));
    return this.broadcast.sendAll(sql, 'live', payloads);
  }
}
