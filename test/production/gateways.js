import { appendFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

// What an operator would write around their bank and SMS provider. The test reads this record.
const record = (line) => appendFile(process.env.GATEWAYS_RECORD, `${line}\n`);

export const sms = { send: (_mobile, text) => record(text) };

export const push = { send: async () => undefined };

/** Slow enough for a SIGTERM to arrive meanwhile. */
async function pay({ amount }) {
  await record(`paying ${amount}`);
  await sleep(1_500);
  return { status: 'succeeded' };
}

export const bank = {
  verifyIdentity: async () => ({ verified: true, bankName: '招商银行', dailyLimit: '50000.00' }),
  debit: pay,
  credit: pay,
  lookUp: async () => null,
};
