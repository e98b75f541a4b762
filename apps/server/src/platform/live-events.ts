import { Injectable } from '@nestjs/common';
import { Broadcast } from './database/broadcast';
import type { Sql } from './database/sql';

const IDS_PER_MESSAGE = 300;

/** Says that the resource under `path` changed. It holds no data, so it can leak none. */
export interface LiveEvent {
  audience: 'everyone' | 'staff' | readonly string[];
  path: string;
}

/** Open screens read again whatever they show from under the path of an event. */
@Injectable()
export class LiveEvents {
  constructor(private readonly broadcast: Broadcast) {}

  async toInvestors(sql: Sql, userIds: readonly string[], path: string): Promise<void> {
    const unique = [...new Set(userIds)];
    for (let start = 0; start < unique.length; start += IDS_PER_MESSAGE) {
      await this.send(sql, { audience: unique.slice(start, start + IDS_PER_MESSAGE), path });
    }
  }

  toEveryone(sql: Sql, path: string): Promise<void> {
    return this.send(sql, { audience: 'everyone', path });
  }

  toStaff(sql: Sql, path: string): Promise<void> {
    return this.send(sql, { audience: 'staff', path });
  }

  listen(handle: (event: LiveEvent) => void): void {
    this.broadcast.listen('live', (payload) =>
      handle(payload ? (JSON.parse(payload) as LiveEvent) : { audience: 'everyone', path: '/' }),
    );
  }

  private send(sql: Sql, event: LiveEvent): Promise<void> {
    return this.broadcast.send(sql, 'live', JSON.stringify(event));
  }
}
