/**
 * What files call each field, without case, spaces, punctuation or a unit. Where a file has two of
 * a field's names, the earlier one wins. 手续费 is left out on purpose: in a ranking it is the
 * discounted rate.
 */
const NAMES = {
  code: 'fundcode 基金代码 indexcode 指数代码 code 代码 产品代码 基金编码 fcode tscode 证券代码 ticker',
  name: '基金简称 fundname 基金名称 indexname 指数名称 指数简称 name 名称 简称 产品名称 shortname 证券简称',
  symbol: 'symbol',
  date: '净值日期 navdate 除息日 除权除息日 exdate 拆分折算日 休市日期 休市日 报告期 reportdate date 日期 交易日期 交易日 tradedate 收益日期 截止日期 fsrq mfddate time 时间 day',
  nav: '单位净值 nav unitnav dwjz netvalue unitnetvalue netassetvalue 份额净值 基金净值 最新净值 净值 value',
  accumulatedNav:
    '累计净值 累计单位净值 份额累计净值 accumulatednav accumnav accnav cumulativenav cumulativenetvalue ljjz hisvalue',
  distributionText: '分红送配 分红方案 每份分红 分红 fhsp dividend distribution',
  distributionKind: 'kind',
  cashPerUnit: 'cashperunit 每份派现 每份现金 单位分红',
  cashPerTenUnits: '每10份分红 每10份派现 每十份分红',
  splitRatio: 'splitratio 拆分比例 折算比例 拆分折算比例',
  incomePer10k: 'incomeper10k 万份收益 每万份收益 万份基金单位收益 mfddailyyield',
  sevenDayYield:
    'sevendayyield 七日年化 七日年化收益 七日年化收益率 7日年化 7日年化收益 7日年化收益率 mfd7dailyyield',
  close: 'close 收盘 收盘价 收盘点位 收盘指数',
  region: 'region 地区 市场',
  holiday: 'holiday 节日 假日 节假日 节日名称 休市原因',
  type: 'type fundtype 基金类型 类型',
  category: 'category 二级分类 投资类型 分类 类别 基金分类',
  company: 'company issuer 基金公司 基金管理人 管理人 公司',
  managers: 'managers manager fundmanager 基金经理 经理',
  riskLevel: 'risklevel risk 风险等级',
  standardFeeRate: 'standardfee standardfeerate 标准申购费率 标准费率 原费率 申购费率',
  discountExcluded: 'discountexcluded 不参与折扣 不打折',
  currency: 'currency 币种 货币',
  status: 'status 状态 交易状态 申购状态',
  confirmLag: 'confirmlag 确认天数 确认日',
  minAmount: 'minamount 起购金额 最低申购金额 购买起点',
  dailyCap: 'dailycap 单日限额 日累计限额 日累计限定金额',
  holdingDays: 'holdingdays 最短持有天数 最短持有期 持有天数 持有期',
  redemptionLadder: 'redemptionladder 赎回费率',
  managementFeeRate: 'managementfee managementfeerate 管理费率 管理费',
  custodyFeeRate: 'custodyfee custodyfeerate 托管费率 托管费',
  salesServiceFeeRate: 'servicefee salesservicefee salesservicefeerate 销售服务费率 销售服务费',
  size: 'size 基金规模 资产规模 规模',
  inceptionDate: 'inceptiondate establishmentdate 成立日期 成立日',
  trackedIndexCode: 'trackedindex trackedindexcode 跟踪指数代码',
  securityCode: 'stockcode securitycode 股票代码 债券代码 持仓代码',
  securityName: 'stockname securityname 股票名称 债券名称 持仓名称',
  weight: 'weight 占净值比例 持仓占比 权重',
};

export type Field = keyof typeof NAMES;

const BY_NAME = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, { field: field as Field, rank }] as const),
  ),
);

const MAX_TITLE_LENGTH = 100;
const UNIT_OR_PUNCTUATION = /\([^()]*\)|\[[^[\]]*\]|[^\p{L}\p{N}]/gu;

export function fieldOf(title: string): { field: Field; rank: number } | undefined {
  if (title.length > MAX_TITLE_LENGTH) return undefined;
  const name = title.normalize('NFKC').toLowerCase().replace(UNIT_OR_PUNCTUATION, '');
  return BY_NAME.get(name.replace(/pct$/, ''));
}
