// The server names steps and differences in English, as its logs and commands do.

const STEPS: Record<string, string> = {
  postponements: '顺延休市日的交易',
  cashIncome: '发放活钱仓收益',
  deposits: '兑付到期理财',
  withdrawals: '支付普通取现',
  transfers: '查询银行转账',
  orders: '确认订单与分红',
  redemptions: '支付赎回款',
  autoFollow: '组合自动跟调',
  plans: '定投扣款',
  rebalanceReminders: '发送调仓提醒',
  saleReminders: '发送卖出提醒',
  awaitedIncomes: '检查缺少的万份收益',
  cashNeeds: '发送用钱提醒',
  assessments: '发送测评提醒',
  signIns: '清理过期登录',
  calendar: '检查交易日历',
  reconciliation: '安排对账',
  figures: '计算业绩与排名',
  alerts: '发送净值提醒',
  pausedPlans: '检查暂停的定投',
  planShortfalls: '检查定投余额',
};

const FIGURES: Record<string, string> = {
  'cash balance': '活钱仓余额',
  'frozen balance': '冻结余额',
  'transit balance': '在途余额',
  'deposit balance': '理财余额',
  'frozen money under way': '未完成交易的冻结资金',
  'transit money under way': '未完成交易的在途资金',
  'cash income': '活钱仓累计收益',
  'earning cash': '活钱仓计息本金',
  topUp: '充值',
  instantWithdrawal: '快速取现',
  normalWithdrawal: '普通取现',
  transfer: '银行转账',
  units: '持有份额',
  'frozen units': '冻结份额',
  cost: '持仓成本',
  'cash flow': '累计收付',
  'units in lots': '各笔份额之和',
  'cost in lots': '各笔成本之和',
  'units of order': '确认份额，订单',
  'amount of order': '确认金额，订单',
  'active deposits': '未到期理财本金',
  'deposit interest': '已付理财收益',
  'sales of product': '已售额度，固收产品',
};

export const stepText = (step: string): string => STEPS[step] ?? step;

/** A subject is a figure's name among fund codes and ids, such as `901204 units of order 42`. */
export const subjectText = (subject: string): string =>
  subject.replace(/[a-z]+( [a-z]+)*/i, (figure) => FIGURES[figure] ?? figure);
