export const marketIndexTexts = {
  title: '指数',
  detail: '指数详情',
  region: { domestic: '国内指数', overseas: '海外指数' },
  closed: '{{date}} 收盘',
  close: '收盘点位',
  periodChange: '区间涨跌',
  tracking: '跟踪该指数的基金',
  noTracking: '暂无跟踪该指数的基金',
  indexFunds: '指数基金排行',
  empty: '暂无指数行情',
};
