import { DAY_SECONDS, type RateLimit } from '../platform/rate-limiter';

/** Each of these checks tells whether personal details belong together, so guessing must be slow. */
const fiveADay = (name: string, action: string): RateLimit => ({
  name,
  times: 5,
  seconds: DAY_SECONDS,
  reason: `${action}失败的次数已达今日上限，请明天再试`,
});

export const OPENING_FAILURES = fiveADay('opening-failures', '开户');
export const CARD_FAILURES = fiveADay('card-failures', '绑卡');
export const RESET_FAILURES = fiveADay('reset-failures', '重置');
