import { testMarket } from './test-market';
import { daily } from './trading';

const componentsOf = (weights) =>
  Object.entries(weights).map(([fundCode, weight]) => ({ fundCode, weight }));

function portfolioAt(path, operator) {
  return {
    path,
    publish: (version, weights) =>
      operator.post(`/staff${path}/versions`, {
        version,
        reason: '再平衡',
        components: componentsOf(weights),
      }),
    buy: (investor, amount, more = {}) =>
      investor.trade(`${path}/buy`, { amount, source: 'cash', ...more }),
    sell: (investor, ratio, destination = 'cash') =>
      investor.trade(`${path}/sell`, { ratio, destination }),
    preview: (investor) => investor.get(`${path}/rebalance`),
    rebalance: (investor) => investor.trade(`${path}/rebalance`),
    cancel: (investor, { id }) => investor.post(`/portfolio-trades/${id}/cancel`),
    tradesOf: async (investor) => (await investor.get(`${path}/trades`)).items,
    async unitsOf(investor) {
      const { legs } = await investor.get(`${path}/stake`);
      return Object.fromEntries(legs.map((leg) => [leg.fundName, leg.units]));
    },
  };
}

/** An institution, and portfolios of funds whose NAVs stand still in early March 2026. */
export async function testPortfolios(server) {
  const { db } = server;
  const market = testMarket(server);
  const operator = await server.staff('operations');
  const adviser = { name: '青岚投顾', introduction: '持牌基金投顾机构' };
  const institution = await operator.post('/staff/institutions', adviser);
  let portfolios = 0;
  return {
    operator,
    addFund: (name, nav = '1', terms = {}) =>
      market.addFund({ name, navs: daily('2026-03-01', '2026-03-13', nav), ...terms }),
    setStatus: (code, status) =>
      db.run('UPDATE funds SET status = $2 WHERE code = $1', [code, status]),
    async addPortfolio(weights) {
      const { id } = await operator.post('/staff/portfolios', {
        institutionId: institution.id,
        name: `稳健 ${++portfolios} 号`,
        description: '股债搭配',
        minAmount: '100',
        onSale: true,
        components: componentsOf(weights),
      });
      return portfolioAt(`/portfolios/${id}`, operator);
    },
    noticesOf: (investor) =>
      db.rows(
        "SELECT title, body, link FROM notices WHERE user_id = $1 AND link ~ '^/portfolio' ORDER BY id",
        [investor.id],
      ),
  };
}
