/** Broadcast when funds, NAVs, distributions, yields or figures change. */
export const MARKET_TOPIC = 'market';

/** Carries the time of a batch's oldest estimate, in milliseconds since the epoch. */
export const ESTIMATES_TOPIC = 'estimates';
