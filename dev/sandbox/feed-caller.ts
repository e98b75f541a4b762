import { Caller } from './caller';
import type { Sandbox } from './sandbox';
import { SANDBOX_ENV } from './sandbox-env';

/** Calls as the operator's data vendor does. */
export const feedCaller = ({ app }: Pick<Sandbox, 'app'>): Caller =>
  new Caller(app, { authorization: `Bearer ${SANDBOX_ENV.FEED_TOKEN}` });
