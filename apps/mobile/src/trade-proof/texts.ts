export const tradeProofTexts = {
  title: '请输入交易密码',
  password: '交易密码',
  sending: '正在提交…',
  unknown: '{{reason}}。重试不会重复扣款。',
  frozen: '账户已冻结，暂不能交易，请联系客服',
  risk: {
    mismatch: '本产品为 {{product}}，高于您的 {{investor}}。',
    accept: '我已了解风险，仍要买入',
    unconfirmed: '请先勾选风险确认',
    expired: '您的风险测评已超过一年，重新测评后才能买入。',
    expiredShort: '请先重新完成风险测评',
  },
};
