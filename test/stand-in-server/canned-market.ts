import { byPeriod } from '@hecang/domain/fund/period.rules';

/** 10:24 on Monday in Shanghai. */
export const NOW = '2026-03-02T02:24:00.000Z';

const csi300 = { code: '000300', name: '沪深300' };

export const fund = {
  code: '901204',
  name: '青岚成长精选混合A',
  type: 'hybrid',
  riskLevel: 'R4',
  status: 'open',
  currency: 'CNY',
  standardFeeRate: '0.015',
  discountExcluded: false,
  confirmLag: 1,
  minAmount: '10.00',
  dailyCap: null,
  holdingDays: null,
  redemptionLadder: [
    { fromDays: 0, rate: '0.015' },
    { fromDays: 7, rate: '0.005' },
    { fromDays: 365, rate: '0' },
  ],
  nav: '2.0000',
  navDate: '2026-02-27',
  estimate: '2.0252',
  estimateAt: NOW,
  estimateChange: '0.0126',
  reasonNotBuyable: null,
  category: '混合型-偏股',
  companyId: '1',
  companyName: '青岚基金',
  managers: ['林知远'],
  dayChange: '0.0101',
  incomePer10k: null,
  sevenDayYield: null,
  returns: byPeriod(() => '0.3842'),
  rank: 36,
  rankedCount: 1480,
  rating: 4,
  ranks: byPeriod(() => 36),
  rankedCounts: byPeriod(() => 1480),
  typeAverages: byPeriod(() => '0.1207'),
  maxDrawdown: '0.1830',
  volatility: '0.2140',
  managementFeeRate: '0.012',
  custodyFeeRate: '0.002',
  salesServiceFeeRate: null,
  size: '3250000000.00',
  inceptionDate: '2021-03-01',
  trackedIndex: null,
  otherClassCode: null,
  topHoldings: [
    {
      securityCode: '690001',
      securityName: '澄川半导体',
      weight: '0.0912',
      reportDate: '2025-12-31',
    },
  ],
};

export const unquotedFund = {
  ...fund,
  code: '901830',
  name: '远汀全球精选(QDII)A',
  type: 'qdii',
  returns: byPeriod(() => '1.05'),
  estimate: null,
  estimateAt: null,
  estimateChange: null,
};

export const days = [
  ['2026-02-25', '1.9500', '0'],
  ['2026-02-26', '1.9800', '0.0154'],
  ['2026-02-27', '2.0000', '0.0256'],
].map(([date, nav, totalReturn]) => ({
  date,
  nav,
  totalReturn,
  accumulatedNav: nav,
  dayChange: '0.0101',
  close: '4012.35',
  indexReturn: '0',
  incomePer10k: '0.8780',
  sevenDayYield: '0.03256',
  distribution: null,
}));

export const indexQuote = {
  ...csi300,
  region: 'domestic',
  level: '4020.10',
  pointChange: '7.75',
  change: '0.0019',
  date: '2026-03-02',
  quoteAt: NOW,
};

export const article = {
  id: '1',
  category: 'headline',
  title: '债基发行回暖，短久期产品受青睐',
  source: '禾仓研究',
  summary: '本周共有 12 只债券基金结束募集。',
  body: '<p>本周共有 12 只债券基金结束募集。</p>',
  fundCodes: [fund.code],
  funds: [fund],
  publishedAt: NOW,
};
