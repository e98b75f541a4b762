import { STAFF_ROLES } from '@hecang/domain/staff/role.rules';
import { expect, it } from 'vitest';
import { ask, sweep } from './ask';
import { matrixPage } from './matrix-page';
import { isOwned, sampleOf, samplesOf } from './samples';
import { startWorld } from './world';

const world = await startWorld();
const { routes, things, owner } = world;
const CALLERS = Object.keys(world.signIn);
const SHUT_OUT = ['UNAUTHENTICATED', 'ROLE_REQUIRED', 'ACCOUNT_REQUIRED', 'ACCOUNT_FROZEN'];

/** All that may change something without a sign-in, or with a frozen account. */
const GUESTS_MAY = /^POST \/(auth\/(code|verify|refresh)|staff\/(session|enrolment|activation))$/;
const FROZEN_MAY =
  /^\w+ \/(auth|accounts\/open|support|notifications|notice-settings|me\/devices|watchlist|alerts)|^DELETE \/(security\/device-secret|sale-reminders|cash\/need)/;

function statedCallers({ name, method, rule, roles }) {
  const frozen = method === 'GET' || FROZEN_MAY.test(name) ? ['frozen'] : [];
  return {
    public: CALLERS,
    'guest-or-signed-in': CALLERS.filter((who) => who !== 'feed'),
    'signed-in': ['newcomer', 'other', ...frozen, 'owner'],
    'active-investor': ['other', 'owner'],
    staff: STAFF_ROLES.filter(
      (role) => !roles?.length || [...roles, 'administrator'].includes(role),
    ),
    feed: ['feed'],
  }[rule];
}

const namesOf = (some) => some.map(({ name }) => name);
const ownReads = routes.filter(({ method, rule }) => method === 'GET' && rule === 'signed-in');
/** Others may like the owner's post, and each sweep signs one more device in. */
const privateReads = ownReads.filter(({ path }) => !['/posts/mine', '/me/devices'].includes(path));
const changesAccount = ({ path }) => /^\/accounts\/(open|close)$/.test(path);

const replies = {};
const ownersViewBefore = await sweep(world, 'owner', privateReads);
for (const who of ['guest', 'feed', 'frozen', 'other']) replies[who] = await sweep(world, who);
replies.newcomer = await sweep(
  world,
  'newcomer',
  routes.filter((route) => !changesAccount(route)),
);
for (const route of routes.filter(changesAccount)) {
  Object.assign(replies.newcomer, await sweep(world, 'newcomer', [route]));
}
const ownersViewAfter = await sweep(world, 'owner', privateReads);
for (const who of ['owner', ...STAFF_ROLES]) replies[who] = await sweep(world, who);

/** A refresh is refused for the token in its body, whoever sends it. */
const admittedTo = ({ name }) =>
  CALLERS.filter(
    (who) => name === 'POST /auth/refresh' || !SHUT_OUT.includes(replies[who][name].code),
  );

it('has a stated rule for every route, and no open one that changes something', () => {
  expect(namesOf(routes.filter((route) => !statedCallers(route)))).toEqual([]);
  const guarded = routes.filter(({ name }) => !GUESTS_MAY.test(name));
  expect(
    namesOf(guarded.filter(({ path, rule }) => path.startsWith('/staff') !== (rule === 'staff'))),
  ).toEqual([]);
  expect(
    namesOf(
      guarded.filter((route) => route.method !== 'GET' && admittedTo(route).includes('guest')),
    ),
  ).toEqual([]);
});

it('has a valid sample in samples.ts, and a schema for each input, for every route', () => {
  const isValid = (route, { params, query, body }) =>
    [
      ...(route.path.match(/(?<=:)\w+/g) ?? []).map((name) =>
        route.params[name]?.safeParse(params[name]),
      ),
      ...(route.query ? [route.query.safeParse(query)] : []),
      ...(route.body ? [route.body.safeParse(body)] : []),
    ].every((result) => result?.success);
  const lacking = routes.filter(
    (route) => !samplesOf(route, things, owner).every((sample) => isValid(route, sample)),
  );
  expect(namesOf(lacking)).toEqual([]);
});

it.each(CALLERS)('lets %s in exactly where the rules say, and never fails', (who) => {
  const wrong = routes.filter(
    (route) =>
      admittedTo(route).includes(who) !== statedCallers(route).includes(who) ||
      replies[who][route.name].status >= 500,
  );
  expect(wrong.map(({ name }) => `${name}: ${replies[who][name].code ?? 'accepted'}`)).toEqual([]);
});

it('answers another investor about the owner’s things as if they did not exist', async () => {
  const other = await world.signIn.other();
  const nothing = Object.fromEntries(Object.keys(things).map((name) => [name, '999999']));
  const gist = ({ status, code, text }) => `${status} ${code ?? text}`;
  for (const route of routes.filter(isOwned)) {
    const aboutNothing = await ask(world, other, route, sampleOf(route, nothing, other));
    expect.soft(gist(replies.other[route.name]), route.name).toBe(gist(aboutNothing));
    expect
      .soft(replies.owner[route.name].status, `${route.name} as its owner`)
      .toBeOneOf([200, 204, 409, 422]);
  }
});

it('lets no stranger change what the owner sees, or learn who the owner is', () => {
  expect(ownersViewAfter).toEqual(ownersViewBefore);
  const heard = JSON.stringify(
    ['guest', 'feed', 'frozen', 'other', 'newcomer'].map((who) => replies[who]),
  );
  expect(Object.values(owner.identity).filter((detail) => heard.includes(detail))).toEqual([]);
  expect(replies.owner['GET /statements/file'].text).toContain(owner.identity.realName);
});

it('lists nothing of the owner’s for somebody who has nothing', () => {
  const byDay = ['GET /assets/chart', 'GET /profits/:unit'];
  const listed = ownReads.filter(
    ({ name }) => !byDay.includes(name) && replies.newcomer[name].text.includes('"items":[{'),
  );
  for (const name of byDay) expect(replies.newcomer[name].text).not.toMatch(/[1-9]\d*\.\d\d/);
  expect(namesOf(listed)).toEqual(['GET /me/devices', 'GET /notice-settings']);
});

it('is published in docs/access.md', async () => {
  const shownFor = (route) =>
    admittedTo(route).filter((who) => route.rule === 'staff' || !STAFF_ROLES.includes(who));
  await expect(await matrixPage(routes, shownFor, isOwned)).toMatchFileSnapshot(
    '../../docs/access.md',
  );
});
