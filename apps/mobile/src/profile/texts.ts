export const profileTexts = {
  frozenHint: '账户已冻结，暂时只能查看，不能交易。如需恢复，请联系客服。',
  personal: {
    title: '个人信息',
    nickname: '昵称',
    nicknameHint: '2 至 20 个字，会显示在社区里',
    changeNickname: '修改昵称',
    save: '保存',
    saved: '昵称已修改',
    id: '客户号',
    mobile: '手机号',
    realName: '姓名',
    idNumber: '身份证号',
    status: '账户状态',
    statuses: { none: '未开户', pending: '开户中', open: '已开户', frozen: '已冻结' },
    createdOn: '注册日期',
  },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    hint: '本机缓存的账户信息将被清除。',
    confirm: '退出',
  },
};
