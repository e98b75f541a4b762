export const tradeProofTexts = {
  title: '请输入交易密码',
  password: '交易密码',
  sending: '正在提交…',
  unknown: '{{reason}}。重试不会重复扣款。',
  inDoubt: '还不确定刚才是否提交成功。在本页再次提交不会重复办理；离开后请先核对记录。',
  shortfall: '活钱仓余额不足，还差 {{amount}}',
  topUp: '去充值',
  frozen: '账户已冻结，暂不能交易，请联系客服',
  forgot: '忘记密码',
  newPassword: {
    choose: '设置 6 位数字交易密码',
    repeat: '请再输入一次',
    hint: '买入、卖出和取现时用它确认是您本人',
    differs: '两次输入不一致，请重新设置',
  },
  biometrics: { title: '请验证指纹或面容', usePassword: '使用交易密码' },
  risk: {
    mismatch: {
      product: '本产品为 {{product}}，高于您的 {{investor}}。',
      riskiestFund: '将买入的基金中，风险最高的为 {{product}}，高于您的 {{investor}}。',
    },
    accept: '我已了解风险，仍要买入',
    unconfirmed: '请先勾选风险确认',
    expiredShort: '请先重新完成风险测评',
  },
};
