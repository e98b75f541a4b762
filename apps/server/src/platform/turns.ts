import { Refusal } from './http/refusal';

const MAX_WAITING = 100;

/** Runs the work for one key a piece at a time. What waits here holds no database connection. */
export class Turns {
  private readonly lines = new Map<string, { last: Promise<unknown>; length: number }>();

  async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(key) ?? { last: Promise.resolve(), length: 0 };
    if (line.length >= MAX_WAITING) {
      throw new Refusal('RATE_LIMITED', '操作过于频繁，请稍后再试', 429, { retryAfterSeconds: 1 });
    }
    const turn = line.last.then(work, work);
    line.last = turn;
    line.length++;
    this.lines.set(key, line);
    try {
      return await turn;
    } finally {
      if (--line.length === 0) this.lines.delete(key);
    }
  }
}
