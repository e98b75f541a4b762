import { FEATURED_FUNDS, PRIVATE_FUNDS } from '../../dev/demo/featured-funds';

const fund = (name) => ({ code: FEATURED_FUNDS[name].code });
const codesOf = (...names) => `codes=${names.map((name) => fund(name).code).join()}`;
const HELD_FUND = fund('hybrid');
const FIRST = { id: '1' };
const THREAD = { firstOf: `/boards/fund-${HELD_FUND.code}/posts` };

/**
 * What fills each route's parameters. `firstOf` takes the `id` from a list of the API, and `as`
 * names a login other than the seasoned investor. A route with no parameter needs no line.
 */
export const SAMPLES = {
  SignIn: { as: 'guest' },
  AccountOpening: { as: 'newcomer' },
  Agreement: { slug: 'service' },
  FundAlerts: HELD_FUND,
  Holding: HELD_FUND,
  Received: fund('dividend'),
  Backtest: HELD_FUND,
  CashMove: { firstOf: '/cash/moves' },
  Compare: { query: codesOf('hybrid', 'index') },
  Manager: { managerOf: HELD_FUND.code },
  Board: { id: `fund-${HELD_FUND.code}` },
  NewPost: { query: `boardId=fund-${HELD_FUND.code}` },
  Thread: THREAD,
  Reply: THREAD,
  FixedIncomeProduct: { firstOf: '/fixed-income' },
  BuyFixedIncome: { firstOf: '/fixed-income' },
  Deposit: { firstOf: '/terms' },
  FundDetail: HELD_FUND,
  FundHistory: HELD_FUND,
  FundRules: HELD_FUND,
  FundNews: HELD_FUND,
  MarketIndex: { code: '000300' },
  Article: { firstOf: '/news' },
  Order: { firstOf: `/orders?fundCode=${fund('undiscounted').code}` },
  OrderResult: { firstOf: `/orders?fundCode=${fund('equity').code}` },
  NewPlan: { query: `code=${HELD_FUND.code}` },
  Plan: FIRST,
  EditPlan: FIRST,
  Portfolio: FIRST,
  PortfolioVersions: FIRST,
  BuyPortfolio: FIRST,
  SellPortfolio: FIRST,
  Rebalance: FIRST,
  Stake: FIRST,
  PortfolioTrade: { firstOf: '/portfolios/1/trades' },
  Private: { as: 'wealthy' },
  PrivateManager: { as: 'wealthy', firstOf: '/hnw/managers' },
  Subscribe: { as: 'wealthy', code: PRIVATE_FUNDS[1].code },
  Subscriptions: { as: 'wealthy' },
  Subscription: { as: 'wealthy', firstOf: '/hnw/subscriptions' },
  Buy: { ...HELD_FUND, typed: { 买入金额: '10000' } },
  Redeem: { ...HELD_FUND, typed: { 卖出份额: '1000' } },
};

const EMPTY = { empty: { as: 'saver' } };
const GUEST = { guest: { as: 'guest' } };

/** Further pictures of a route, each with what differs from its sample. */
export const VARIANTS = {
  Home: GUEST,
  Funds: { empty: { query: 'q=没有这只基金' } },
  Watchlist: { empty: { as: 'guest' } },
  Me: { ...GUEST, newcomer: { as: 'newcomer' } },
  Cash: GUEST,
  Compare: { full: { query: codesOf('hybrid', 'index', 'qdii', 'bond') } },
  FundDetail: { money: fund('money'), new: fund('new'), usd: fund('usd') },
  Buy: { risky: { as: 'saver' } },
  Private: { unqualified: { as: 'seasoned' } },
  Inbox: { empty: { as: 'newcomer' } },
  Alerts: EMPTY,
  Assets: EMPTY,
  Chat: EMPTY,
  Deposits: EMPTY,
  FeeBill: EMPTY,
  Holding: EMPTY,
  Orders: EMPTY,
  Plans: EMPTY,
  Profits: EMPTY,
  Stake: EMPTY,
};
