import { fund, NOW, unquotedFund } from './canned-market';

const userId = '100001';

export const user = {
  id: userId,
  mobile: '13900000001',
  authId: 'auth-100001',
  nickname: '禾友0001',
  realName: '沈清和',
  idNumberMasked: '3101**********0018',
  riskLevel: 'R4',
  riskAssessedAt: '2026-01-05',
  accountStatus: 'open',
  hnwStatus: 'none',
  createdAt: NOW,
};

export const cash = {
  userId,
  balance: '20386.52',
  frozen: '0.00',
  sevenDayYield: '0.03256',
  incomePer10k: '0.8780',
  yesterdayIncome: '1.79',
  totalIncome: '386.52',
  instantRemaining: '10000.00',
};

export const card = {
  id: '1',
  userId,
  bankName: '禾丰银行',
  last4: '6217',
  dailyLimit: '2000000.00',
  remainingToday: '2000000.00',
  isMain: true,
};

export const topUp = {
  ...card,
  kind: 'topUp',
  amount: '500.00',
  status: 'succeeded',
  reason: null,
  arrivalDate: '2026-03-02',
  createdAt: NOW,
  finishedAt: NOW,
};

const purchase = { id: '1', tradeDate: '2026-02-25', confirmDate: '2026-02-26', units: '5120.51' };

export const order = {
  ...purchase,
  userId,
  kind: 'buy',
  side: 'buy',
  status: 'settled',
  fundCode: fund.code,
  name: fund.name,
  portfolioId: null,
  parentId: null,
  targetFundCode: null,
  linkedOrderId: null,
  linkedName: null,
  source: 'bank',
  destination: null,
  card,
  bankStatus: 'debited',
  riskConfirmed: false,
  amount: '10000.00',
  estimatedAmount: null,
  fee: '15.00',
  feeRate: '0.0015',
  standardFeeRate: '0.015',
  nav: '1.9500',
  soldLots: null,
  reason: null,
  settleDate: '2026-02-26',
  createdAt: '2026-02-25T02:00:00.000Z',
  finishedAt: '2026-02-26T01:00:00.000Z',
};

export const holding = {
  userId,
  fundCode: fund.code,
  portfolioId: null,
  fundName: fund.name,
  fundType: fund.type,
  riskLevel: fund.riskLevel,
  units: purchase.units,
  sellableUnits: purchase.units,
  frozenUnits: '0.00',
  cost: '10000.00',
  dividendMode: 'cash',
  nav: fund.nav,
  navDate: fund.navDate,
  marketValue: '10241.02',
  holdingProfit: '241.02',
  holdingReturn: '0.0241',
  totalProfit: '241.02',
  terms: fund,
  lots: [{ ...purchase, cost: '10000.00' }],
};

export const assets = {
  total: '30627.54',
  parts: { funds: holding.marketValue, cash: cash.balance, deposits: '0.00', transit: '0.00' },
  yesterdayProfit: '104.20',
  profitDate: '2026-02-27',
  holdingProfit: holding.holdingProfit,
  totalProfit: '627.54',
  underWay: [],
  holdings: [holding],
};

export const watchlist = {
  items: [fund, unquotedFund].map(({ code }, index) => ({
    userId,
    fundCode: code,
    position: index * 4096,
    updatedAt: NOW,
  })),
  nextCursor: null,
  updatedAt: NOW,
};
