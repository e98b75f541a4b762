export const homeTexts = {
  shortcuts: {
    cash: '活钱仓',
    term: '短期理财',
    fixedIncome: '固收',
    indices: '指数',
    portfolios: '组合',
    plans: '定投',
    private: '私募',
    help: '客服',
  },
  welcome: {
    guestTitle: '买基金，申购费 1 折起',
    guestHint: '十秒开户，闲钱放进活钱仓天天有收益',
    signIn: '登录 / 注册',
    openTitle: '还差一步，即可开始投资',
    openHint: '备好身份证和银行卡，提交后十秒内完成',
    open: '立即开户',
  },
};
