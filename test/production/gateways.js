// What an operator would write around their bank and SMS provider. The test reads the codes here.
export const sms = { send: async (mobile, text) => void process.send({ mobile, text }) };

export const push = { send: async () => undefined };

const paid = async () => ({ status: 'succeeded' });

export const bank = {
  verifyIdentity: async () => ({ verified: true, bankName: '招商银行', dailyLimit: '50000.00' }),
  debit: paid,
  credit: paid,
  lookUp: async () => null,
};
