import { Caller } from './caller';
import { SANDBOX_ENV, type Sandbox } from './sandbox';

/** Calls as the operator's data vendor does. */
export const feedCaller = ({ app }: Pick<Sandbox, 'app'>): Caller =>
  new Caller(app, { authorization: `Bearer ${SANDBOX_ENV.FEED_TOKEN}` });
