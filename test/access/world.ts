import { STAFF_ROLES } from '@hecang/domain/staff/role.rules';
import { afterAll } from 'vitest';
import { feedCaller } from '../../dev/sandbox/feed-caller';
import { Investor } from '../../dev/sandbox/investor';
import { applyWithProof, qualify, subscribe } from '../../dev/sandbox/private-fund';
import { inventIdentity } from '../../dev/stand-ins/identities';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { startPlan } from '../harness/plans';
import { testPortfolios } from '../harness/portfolios';
import { startTestServer } from '../harness/test-server';
import { buy } from '../harness/trading';
import { routesOf } from './route-table';
import { sampleOf } from './samples';

export const PRIVATE_NAME = '沉璧';

async function openMarket(server) {
  const { addFund, addPortfolio } = await testPortfolios(server);
  const insertCompany = 'INSERT INTO companies (name) VALUES ($1) RETURNING id';
  const { id: manager } = await server.db.one(insertCompany, [`${PRIVATE_NAME}资产`]);
  await server.db.run(`INSERT INTO indices (code, name) VALUES ('000300', '沪深300')`);
  const [fund, secondFund] = [await addFund('青岚成长'), await addFund('松泉债券')];
  const privateFund = await addFund(`${PRIVATE_NAME}价值1号`, '1', {
    type: 'private',
    companyId: manager,
  });
  const { path } = await addPortfolio({ [fund]: '0.5', [secondFund]: '0.5' });
  const { id: portfolio, institutionId: institution } = await server.guest.get(path);
  return { fund, secondFund, privateFund, manager, portfolio, institution };
}

const idOf = async (reply) => (await reply).id;
const firstIdAt = async (caller, url) => (await caller.get(url)).items[0].id;

/** One of everything that an investor can own. */
async function acquire(server, owner, { fund, privateFund, portfolio }) {
  const buyPortfolio = () =>
    owner.trade(`/portfolios/${portfolio}/buy`, { amount: '1000', source: 'cash' });
  await buy(owner, fund, '50000');
  await buyPortfolio();
  await server.travelTo('2026-03-04 10:00');
  await Investor.signIn(server, owner.identity.bankMobile);
  await owner.trade('/cards', inventIdentity(900));
  return {
    order: await idOf(buy(owner, fund, '100')),
    portfolioTrade: await idOf(buyPortfolio()),
    plan: await idOf(startPlan(owner, fund)),
    deposit: await idOf(owner.trade('/terms', { amount: '1000', termDays: 30 })),
    subscription: await idOf(subscribe(owner, privateFund, '1010000')),
    post: await idOf(owner.post(`/boards/fund-${fund}/posts`, { text: '长期持有' })),
    card: (await owner.get('/cards')).items.at(-1).id,
    cashMove: await firstIdAt(owner, '/cash/moves'),
    device: await firstIdAt(owner, '/me/devices'),
    notice: await firstIdAt(owner, '/notifications'),
  };
}

/** What staff work on. Their client is an investor of their own, whom they may freeze and rebind. */
async function fillOffice(server, admin, create) {
  const client = await server.newInvestor({ cash: '1000' });
  await client.post('/support/agent');
  await create('POST /staff/listed-companies');
  await create('POST /staff/news');
  return {
    client: client.id,
    application: await idOf(applyWithProof(client)),
    colleague: await idOf(server.staff('agent', { username: 'colleague', name: '李四' })),
    product: await idOf(create('POST /staff/fixed-income')),
    article: await firstIdAt(admin, '/staff/news'),
  };
}

/** A server on which every route has something to answer with, and everybody who might ask. */
export async function startWorld(env = {}) {
  const mail = await startMailCatcher();
  afterAll(mail.close);
  const server = await startTestServer({ env: { ...mail.env, ...env } });
  const routes = routesOf(server.app);
  const admin = await server.staff('administrator');
  const owner = await server.newInvestor({ cash: '1500000' });
  const other = await server.newInvestor({ cash: '50000' });
  const [frozen, newcomer] = [await server.newInvestor(), await server.newUser()];
  await qualify(owner, admin);
  await admin.post(`/staff/investors/${frozen.id}/freeze`, { reason: '本人来电挂失' });

  const things = await openMarket(server);
  function create(name, caller = admin, about = {}) {
    const route = routes.find((each) => each.name === name);
    return caller.post(route.path, sampleOf(route, { ...things, ...about }, caller).body);
  }
  Object.assign(
    things,
    await acquire(server, owner, things),
    await fillOffice(server, admin, create),
  );

  // Each signs in afresh, since a route may sign its caller out.
  const investors = Object.entries({ newcomer, other, frozen, owner }).map(
    ([name, { identity }]) => [name, () => Investor.signIn(server, identity.bankMobile)],
  );
  const signIn = {
    guest: () => server.guest,
    ...Object.fromEntries(investors),
    ...Object.fromEntries(STAFF_ROLES.map((role) => [role, () => server.staff(role)])),
    feed: () => feedCaller(server),
  };
  return { ...server, mail, routes, things, create, owner, admin, signIn };
}
