/** Broadcast when funds, NAVs, distributions, yields or figures change. */
export const MARKET_TOPIC = 'market';

export const ESTIMATES_TOPIC = 'estimates';
