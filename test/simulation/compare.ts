import { groupBy } from '../../apps/server/src/platform/group-by';
import { ReconcileUseCase } from '../../apps/server/src/reconciliation/reconcile.usecase';
import { Difference } from './difference';
import { text, total } from './model/numbers';
import { dateText } from './model/time';

const bankLine = ({ debit, credit }, unanswered) =>
  `debited ${text(debit)} credited ${text(credit)} unanswered ${unanswered}`;

/** Each check has the database, and one or more witnesses, describe every investor in lines. */
const CHECKS = {
  balances: {
    sql: `SELECT user_id, format('cash %s frozen %s transit %s deposit %s',
            cash, frozen, transit, deposit) AS line
          FROM balances`,
    model: ({ cash, inTransit, deposits }) => [
      `cash ${text(cash.balance)} frozen ${text(cash.frozen)} transit ${text(inTransit)} ` +
        `deposit ${text(total(deposits, 'amount'))}`,
    ],
  },
  holdings: {
    sql: `SELECT user_id, format('%s/%s units %s frozen %s cost %s cash flow %s',
            fund_code, portfolio_id, units, frozen_units, cost, cash_flow) AS line
          FROM holdings`,
    model: ({ holdings }) =>
      [...holdings].map(
        ([key, { units, frozen, lots, cashFlow }]) =>
          `${key} units ${text(units)} frozen ${text(frozen)} ` +
          `cost ${text(total(lots, 'cost'))} cash flow ${text(cashFlow)}`,
      ),
  },
  plans: {
    sql: `SELECT user_id, format('%s %s due %s failures %s', id, status, due_on, failures) AS line
          FROM plans WHERE status <> 'ended'`,
    model: ({ plans }) =>
      plans.map(
        ({ id, status, dueOn, failures }) =>
          `${id} ${status} due ${dateText(dueOn)} failures ${failures}`,
      ),
  },
  overpayments: {
    sql: `SELECT user_id, format('%s/%s oversold %s',
            fund_code, portfolio_id, sum(overpayments.units)) AS line
          FROM overpayments JOIN orders USING (user_id, fund_code) WHERE orders.id = order_id
          GROUP BY user_id, fund_code, portfolio_id`,
    model: ({ holdings }) =>
      [...holdings]
        .filter(([, { oversold }]) => oversold > 0n)
        .map(([key, { oversold }]) => `${key} oversold ${text(oversold)}`),
  },
  'portfolio trades': {
    sql: `SELECT user_id, format('#%s legs %s open %s cancelled %s',
            row_number() OVER (PARTITION BY user_id ORDER BY parent_id), count(*),
            count(*) FILTER (WHERE status = 'submitted'),
            count(*) FILTER (WHERE status = 'cancelled')) AS line
          FROM orders WHERE kind = 'portfolio' AND funded_by IS NULL GROUP BY user_id, parent_id`,
    model: ({ follower }) =>
      (follower?.trades ?? [])
        .filter(({ legs }) => legs.length > 0)
        .map(({ legs }, index) => {
          const ended = (how) => legs.filter(({ ending }) => ending === how).length;
          return `#${index + 1} legs ${legs.length} open ${ended(undefined)} cancelled ${ended('cancelled')}`;
        }),
  },
  follows: {
    sql: `SELECT user_id, format('behind %s automatic %s',
            (followed_version < version)::text, auto_follow::text) AS line
          FROM portfolio_follows JOIN portfolios ON id = portfolio_id
          WHERE (user_id, id) IN (SELECT user_id, portfolio_id FROM holdings WHERE units > 0)`,
    model: ({ follower }) =>
      follower && total(follower.holdings, 'units') > 0n
        ? [`behind ${follower.isBehind} automatic ${follower.followsAutomatically}`]
        : [],
  },
  subscriptions: {
    sql: `SELECT user_id, format('%s %s %s', id, amount, status) AS line FROM private_subscriptions`,
    model: ({ subscriptions, endedSubscriptions }) =>
      [...subscriptions, ...endedSubscriptions].map(
        ({ id, request, status }) => `${id} ${text(request.amount)} ${status}`,
      ),
  },
  "the bank's record": {
    sql: `SELECT user_id, format('debited %s credited %s unanswered %s', coalesce(debited, 0.00),
            coalesce(credited, 0.00), coalesce(unanswered, 0)) AS line
          FROM balances
          LEFT JOIN (
            SELECT user_id, sum(amount) FILTER (WHERE from_account = 'bank') AS debited,
              sum(amount) FILTER (WHERE to_account = 'bank') AS credited
            FROM ledger_entries WHERE 'bank' IN (from_account, to_account) GROUP BY user_id
          ) AS ledger USING (user_id)
          LEFT JOIN (
            SELECT user_id, count(*) AS unanswered FROM transfers
            WHERE status = 'pending' GROUP BY user_id
          ) AS pending USING (user_id)`,
    bank({ card }, { bank }) {
      const record = bank.cards.get(card.number);
      return [bankLine(record, record.unanswered)];
    },
    model: ({ moved, transfers }) => [bankLine(moved, transfers.length)],
  },
};

const missingFrom = (lines, others) => others.filter((line) => !lines.includes(line));

async function runCheck(stage, check, { sql, ...witnesses }) {
  const rows = groupBy(await stage.server.db.rows(sql), (row) => row.userId);
  for (const person of stage.people) {
    const stored = rows.get(person.id)?.map((row) => row.line) ?? [];
    for (const [witness, describe] of Object.entries(witnesses)) {
      const expected = describe(person.account, stage);
      const [server, theirs] = [missingFrom(expected, stored), missingFrom(stored, expected)];
      if (server.length + theirs.length === 0) continue;
      throw new Difference(check, { server, [witness]: theirs }, person);
    }
  }
}

/** Throws the first `Difference`. */
export async function compare(stage) {
  const { server, people } = stage;
  const requireNone = (check, [first]) => {
    if (!first) return;
    const person = people.find(({ id }) => id === first.userId);
    throw new Difference(check, first, person);
  };
  requireNone('investors set aside', await server.db.rows('SELECT * FROM investors_set_aside'));
  for (const [check, parts] of Object.entries(CHECKS)) await runCheck(stage, check, parts);
  requireNone('reconciliation', await server.use(ReconcileUseCase).execute());
}
