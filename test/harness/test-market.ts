import { raiseMarketVersion } from '@hecang/server/market/market-version.queries';
import { Broadcast } from '@hecang/server/platform/database/broadcast';

const snakeCase = (key) => key.replace(/[A-Z]|\d+/g, (part) => `_${part.toLowerCase()}`);

/** Puts exactly the market data that a test needs straight into the tables. */
export function testMarket({ app, db }) {
  async function insert(table, rows) {
    await db.transaction(async (tx) => {
      for (const row of rows) {
        const columns = Object.keys(row).map(snakeCase);
        const places = columns.map((_column, index) => `$${index + 1}`);
        await tx.run(`INSERT INTO ${table} (${columns}) VALUES (${places})`, Object.values(row));
      }
      await raiseMarketVersion(tx);
      await app.get(Broadcast).send(tx, 'market');
    });
    await app.get(Broadcast).caughtUp();
  }
  const publish = (table, column) => (fundCode, byDate) =>
    insert(
      table,
      Object.entries(byDate).map(([date, value]) => ({ fundCode, date, [column]: value })),
    );

  let funds = 0;
  const market = {
    publishNavs: publish('navs', 'nav'),
    publishIncomes: publish('money_yields', 'incomePer10k'),
    distribute: (fundCode, date, event) => insert('distributions', [{ fundCode, date, ...event }]),
    /** Answers with the fund's code. */
    async addFund({ navs = {}, ...terms } = {}) {
      const fund = {
        code: String(800_000 + ++funds),
        name: '青岚成长混合A',
        type: 'hybrid',
        riskLevel: 'R4',
        standardFeeRate: '0.015',
        ...terms,
      };
      await insert('funds', [fund]);
      await market.publishNavs(fund.code, navs);
      return fund.code;
    },
  };
  return market;
}
