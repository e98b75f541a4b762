export const profileTexts = {
  notOpened: '未开户',
  frozen: '已冻结',
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    hint: '本机缓存的账户信息将被清除。',
    confirm: '退出',
  },
};
