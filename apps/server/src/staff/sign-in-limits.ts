import type { RateLimit } from '../platform/rate-limiter';

export const FAILURES_PER_MEMBER: RateLimit = {
  name: 'staff-failures',
  times: 5,
  seconds: 15 * 60,
  reason: '错误次数过多，请 15 分钟后再试',
};

/** A whole office may share one address. */
export const FAILURES_PER_ADDRESS: RateLimit = {
  ...FAILURES_PER_MEMBER,
  name: 'staff-failures-per-address',
  times: 50,
};
