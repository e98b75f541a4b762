/** Funds that every demo has, for journeys and the test investors. `market/` gives their terms. */
export const FEATURED_FUNDS = {
  /** Behind 活钱仓. Its yield moves between 3% and 6%. */
  cash: { code: '901001', name: '禾盈天天利货币A' },
  money: { code: '901002', name: '松泉现金添益货币A' },
  /** R4, 1.5%, five years of history. */
  hybrid: { code: '901204', name: '青岚成长精选混合A' },
  hybridC: { code: '901205', name: '青岚成长精选混合C' },
  /** R4, 1.5%, excluded from the discount. */
  undiscounted: { code: '901310', name: '观澜价值优选混合A' },
  equity: { code: '901420', name: '星野科技创新股票A' },
  suspended: { code: '901530', name: '砺石医疗健康股票A' },
  closed: { code: '901540', name: '云岫先进制造混合A' },
  /** Launched two months before the demo starts. */
  new: { code: '901550', name: '望舒人工智能混合A' },
  /** R2, 0.8%. */
  bond: { code: '901610', name: '松泉稳健纯债债券A' },
  /** R3, 1.2%. */
  index: { code: '901720', name: '澄江沪深300指数A' },
  qdii: { code: '901830', name: '远汀纳斯达克100指数(QDII)A' },
  usd: { code: '901831', name: '远汀纳斯达克100指数(QDII)美元现汇' },
  /** R3. Pays on the first trading day from the 15th of March, June, September and December. */
  dividend: { code: '901910', name: '南屏红利回报混合A' },
  /** Split two for one about five months before the demo starts. */
  split: { code: '901920', name: '澄江中证500指数A' },
} as const;

/** R5, from ¥1,000,000, held for 180 days. */
export const PRIVATE_FUNDS = [
  { code: '901951', company: '沉璧资产', title: '价值1号', theme: 'value' },
  { code: '901952', company: '沉璧资产', title: '红利3号', theme: 'dividend' },
  { code: '901953', company: '九皋投资', title: '成长2号', theme: 'growth' },
  { code: '901954', company: '九皋投资', title: '科创5号', theme: 'tech' },
  { code: '901955', company: '濯缨资本', title: '医药精选1号', theme: 'health' },
  { code: '901956', company: '见山资产', title: '周期6号', theme: 'resources' },
] as const;
