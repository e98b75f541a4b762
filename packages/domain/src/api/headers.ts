/** On every reply: the server's business time, from which the apps show dates and cut-offs. */
export const BUSINESS_TIME_HEADER = 'x-business-time';

export const IDEMPOTENCY_HEADER = 'idempotency-key';
