export const agreementTexts = {
  title: '协议与政策',
  named: '《{{title}}》',
  consent: '我已阅读并同意以下协议',
  version: '{{version}} 版',
  accepted: '{{version}} 版 · {{time}} 同意',
  acceptedNote: '这里保存着您开户时同意的版本',
};
