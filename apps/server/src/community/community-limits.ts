import { DAY_SECONDS, type RateLimit } from '../platform/rate-limiter';

export const POSTING_LIMITS: RateLimit[] = [
  { name: 'posts-minute', times: 10, seconds: 60, reason: '发言太频繁了，请过一分钟再试' },
  { name: 'posts-day', times: 200, seconds: DAY_SECONDS, reason: '24 小时内的发言已达上限' },
];

export const LIKING_LIMIT: RateLimit = {
  name: 'post-likes',
  times: 60,
  seconds: 60,
  reason: '点赞太频繁了，请稍后再试',
};

export const REPORTING_LIMIT: RateLimit = {
  name: 'post-reports',
  times: 30,
  seconds: DAY_SECONDS,
  reason: '24 小时内的举报已达上限',
};
