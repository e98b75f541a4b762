/** Business time. Tokens, codes, rate limits and retries use real time instead. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
