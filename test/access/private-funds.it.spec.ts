import { Broadcast } from '@hecang/server/platform/database/broadcast';
import { expect, it } from 'vitest';
import { ask, inSafeOrder } from './ask';
import { samplesOf } from './samples';
import { PRIVATE_NAME, startWorld } from './world';

const world = await startWorld();
const { things, owner, admin } = world;
const fund = things.privateFund;

const post = await owner.post(`/boards/fund-${fund}/posts`, { text: `${PRIVATE_NAME}很稳` });
await world.create('POST /staff/news', admin, { fund });
const [article] = (await admin.get('/staff/news')).items;
const estimates = [{ fundCode: fund, estimate: '1.01', estimateAt: world.clock.now() }];
await world.signIn.feed().post('/feed', { estimates });
await world.app.get(Broadcast).caughtUp();

const hidden = { ...things, fund, post: post.id, article: article.id };
const absent = { ...things, fund: '999999', post: '999999', article: '999999', manager: '999999' };
const routes = inSafeOrder(
  world.routes.filter(({ path }) => !/sign-out|accounts\/close$/.test(path)),
);

/** Each sample as it is, with the fund as the second one, and with each filter that could find it. */
function requestsOf(route, about, caller) {
  const filters = [
    { q: about.fund },
    { q: PRIVATE_NAME },
    { codes: about.fund },
    { fundCode: about.fund },
    { companyId: about.manager },
    { type: 'private' },
  ].filter((filter) => Object.keys(filter)[0] in (route.queryForm?.properties ?? {}));
  const samples = samplesOf(route, about, caller);
  return [
    ...samples,
    ...samplesOf(route, { ...about, fund: things.fund, secondFund: about.fund }, caller).filter(
      ({ body }) => body?.targetFundCode,
    ),
    ...filters.map((filter) => ({ ...samples[0], query: { ...samples[0].query, ...filter } })),
  ];
}

/** The routes that name the fund unasked, or answer otherwise than for one that does not exist. */
async function tracesFor(who) {
  const caller = await world.signIn[who]();
  const traces = new Set();
  const gist = ({ text }) => text.replaceAll(fund, absent.fund);
  for (const route of routes) {
    const twins = requestsOf(route, absent, caller);
    for (const [index, request] of requestsOf(route, hidden, caller).entries()) {
      const [asked, twin] = [JSON.stringify(request), twins[index]];
      // The twin goes first, or its reply would hold whatever the real request had stored.
      const aboutNone = asked !== JSON.stringify(twin) && (await ask(world, caller, route, twin));
      const reply = await ask(world, caller, route, request);
      const tells = [PRIVATE_NAME, fund].some(
        (word) => reply.text.includes(word) && !asked.includes(word),
      );
      const differs = aboutNone && gist(reply) !== gist(aboutNone);
      if (tells || differs) traces.add(route.name);
    }
  }
  return [...traces];
}

it.each(['guest', 'other'])('shows %s no trace of a private fund on any route', async (who) => {
  expect(await tracesFor(who)).toEqual([]);
});

it('would find one: an approved investor meets it everywhere', async () => {
  expect(await tracesFor('owner')).toEqual(
    expect.arrayContaining([
      'GET /boards/search',
      'GET /estimates',
      'GET /funds',
      'GET /funds/:code/navs',
      'GET /hnw/managers/:id',
      'GET /news/:id',
      'GET /posts',
      'POST /orders',
      'PUT /alerts/:code',
      'PUT /watchlist',
    ]),
  );
});
