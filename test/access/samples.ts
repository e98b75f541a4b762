import { inventIdentity } from '../../dev/stand-ins/identities';

/** Paths that name something of one investor's, which must not exist for anybody else. */
const ownedIds = (things) => ({
  '/cards/:id': things.card,
  '/cash/moves/:id': things.cashMove,
  '/hnw/subscriptions/:id': things.subscription,
  '/me/devices/:id': things.device,
  '/notifications/:id': things.notice,
  '/orders/:id': things.order,
  '/plans/:id': things.plan,
  '/portfolio-trades/:id': things.portfolioTrade,
  '/terms/:id': things.deposit,
  '/holdings/:code': things.fund,
});

const sharedIds = (things) => ({
  '/agreements/:slug': 'service',
  '/alerts/:code': things.fund,
  '/boards/:id': `fund-${things.fund}`,
  '/fixed-income/:id': things.product,
  '/funds/:code': things.fund,
  '/hnw/managers/:id': things.manager,
  '/indices/:code': '000300',
  '/news/:id': things.article,
  '/portfolios/:id': things.portfolio,
  '/posts/:id': things.post,
  '/profits/:unit': 'daily',
  '/sale-reminders/:code': things.fund,
  '/staff/chats/:id': things.client,
  '/staff/closures/:date': '2026-11-11',
  '/staff/faqs/:id': '1',
  '/staff/fixed-income/:id': things.product,
  '/staff/flagged-navs/:code': things.fund,
  '/staff/flagged-navs/:code/:date': '2026-03-03',
  '/staff/funds/:code': things.secondFund,
  '/staff/hnw/applicants/:id': things.client,
  '/staff/hnw/applications/:id': things.application,
  '/staff/hnw/managers/:id': things.manager,
  '/staff/hnw/subscriptions/:id': things.subscription,
  '/staff/institutions/:id': things.institution,
  '/staff/investors/:id': things.client,
  '/staff/investors/:id/orders/:orderId': things.order,
  '/staff/listed-companies/:code': '600001',
  '/staff/listed-companies/accounts/:id': things.client,
  '/staff/members/:id': things.colleague,
  '/staff/news/:id': things.article,
  '/staff/overview/overpayments/:id': '1',
  '/staff/overview/transfers/:id': '1',
  '/staff/portfolios/:id': things.portfolio,
  '/staff/posts/:id': things.post,
});

/** A valid value for each field that some route requires. */
const fieldsOf = (
  { fund, secondFund, institution, colleague },
  { tradePassword = 'f'.repeat(64) },
) => ({
  ...inventIdentity(901),
  activationCode: 'an-activation-code',
  agentId: colleague,
  alerts: [{ kind: 'navAbove', threshold: '1.5' }],
  amount: '1000',
  answer: '可以。',
  answers: Array(10).fill(4),
  autoFollow: false,
  bands: [{ fromDays: 7, rate: '0.03' }],
  category: 'fund',
  channel: 'push',
  code: '600001',
  codes: `${fund},${secondFund}`,
  components: [fund, secondFund].map((fundCode) => ({ fundCode, weight: '0.5' })),
  currentPassword: 'not-the-right-password',
  date: '2026-03-10',
  days: { first: '2026-11-11', last: '2026-11-11' },
  description: '股债搭配',
  destination: 'cash',
  disclosureAccepted: true,
  dividendMode: 'reinvest',
  email: 'investor@hecang.example',
  enabled: true,
  format: 'csv',
  frequency: 'daily',
  from: '2026-03-01',
  fundCode: fund,
  institutionId: institution,
  introduction: '长期持有。',
  issuer: '青岚证券',
  items: [{ fundCode: fund, position: 0, updatedAt: '2020-01-01T00:00:00.000Z' }],
  keywords: ['发票'],
  kind: 'buy',
  minAmount: '100',
  mobile: '13700000000',
  months: 12,
  name: '稳盈一号',
  nav: '1.01',
  newPassword: 'a-new-staff-password',
  newTradePassword: tradePassword,
  nickname: '田间老农',
  note: '本人接听。',
  onSale: true,
  outcome: 'unreachable',
  password: 'a-guessed-staff-password',
  question: '能开发票吗？',
  quota: '1000000',
  ratio: '0.5',
  reason: '经本人确认',
  refreshToken: 'a-guessed-refresh-token',
  remindOn: null,
  resumeRule: { type: 'manual' },
  riskLevel: 'R2',
  roles: ['agent'],
  source: 'cash',
  speed: 'normal',
  strategy: '深度价值',
  targetFundCode: secondFund,
  termDays: 30,
  terms: [{ termDays: 30, rate: '0.03' }],
  text: '手续费怎么算',
  to: '2026-03-04',
  token: 'a-push-token-of-some-phone',
  topic: 'trade',
  totp: '000000',
  tradeDate: '2026-03-11',
  tradePassword,
  units: '100',
  username: 'newcolleague',
});

const article = ({ fund }) => ({ title: '经理访谈', body: '正文', fundCodes: [fund] });

/** Fields that mean something else on one route, or that only it has. */
const SPECIAL = {
  'GET /staff/desk': () => ({ status: 'waiting' }),
  'POST /posts/:id/reports': () => ({ reason: 'spam' }),
  'POST /staff/news': article,
  'PUT /staff/news/:id': article,
  'POST /staff/portfolios/:id/versions': () => ({ version: 2 }),
  'PUT /staff/funds/:code': () => ({
    status: 'open',
    standardFeeRate: '0.015',
    discountExcluded: false,
    dailyCap: null,
    confirmLag: 1,
    holdingDays: null,
    redemptionLadder: null,
  }),
};

export const isOwned = ({ name, path }) =>
  name === 'DELETE /posts/:id' || Object.keys(ownedIds({})).some((start) => path.startsWith(start));

function paramsOf({ path, params }, things) {
  const ids = { ...ownedIds(things), ...sharedIds(things) };
  const upTo = (name) => `${path.split(`:${name}`)[0]}:${name}`;
  return Object.fromEntries(Object.keys(params).map((name) => [name, ids[upTo(name)]]));
}

/** A valid request about `things` for each form of the route's body. */
export function samplesOf(route, things, caller) {
  const special = SPECIAL[route.name]?.(things);
  const fields = fieldsOf(things, caller);
  function fill({ properties, required = [] }) {
    const names = 'tradePassword' in properties ? [...required, 'tradePassword'] : required;
    return {
      ...Object.fromEntries(names.map((name) => [name, properties[name].const ?? fields[name]])),
      ...special,
    };
  }
  const shared = {
    params: paramsOf(route, things),
    query: route.queryForm && fill(route.queryForm),
  };
  return route.bodyForms?.map((form) => ({ ...shared, body: fill(form) })) ?? [shared];
}

export const sampleOf = (route, things, caller) => samplesOf(route, things, caller)[0];
