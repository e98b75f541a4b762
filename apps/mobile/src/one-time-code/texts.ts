export const oneTimeCodeTexts = {
  code: '验证码',
  placeholder: '6 位数字',
  send: '获取验证码',
  resend: '重新获取',
  resendIn: '{{seconds}} 秒后可重新获取',
};
