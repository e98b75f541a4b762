import { RateLimiter } from '@hecang/server/platform/rate-limiter';
import { Vault } from '@hecang/server/platform/vault';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { ask, inSafeOrder, sweep } from '../access/ask';
import { formsOf } from '../access/route-table';
import { samplesOf } from '../access/samples';
import { startWorld } from '../access/world';
import { outcomeOf } from '../harness/test-server';
import { anyValue, valueFor } from './arbitrary-values';
import { damagedFiles } from './damaged-files';

const SEED = Number(process.env.SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.RUNS ?? 2);

const world = await startWorld();
// A rate limit or a locked password would turn requests away before the code under test.
vi.spyOn(world.app.get(RateLimiter), 'consume').mockResolvedValue();
vi.spyOn(world.app.get(Vault), 'verifyPassword').mockResolvedValue(true);

const CALLER_FOR = { staff: 'administrator', feed: 'feed' };
/** A URL carries only well-formed text. */
const inUrl = (value) =>
  (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();

/** For each field of a route, requests that are valid but for that field. */
function variationsOf(route, sample, bodyForm) {
  const params = Object.entries(route.params).map(([name, schema]) => [name, formsOf(schema)[0]]);
  const parts = {
    params: Object.fromEntries(params),
    query: route.queryForm?.properties,
    body: bodyForm?.properties,
  };
  const variations = Object.entries(parts).flatMap(([part, fields = {}]) =>
    Object.entries(fields).map(([name, schema]) =>
      fc
        .oneof({ arbitrary: valueFor(schema, sample[part][name]), weight: 2 }, anyValue)
        .map((value) => ({
          ...sample,
          [part]: { ...sample[part], [name]: part === 'body' ? value : inUrl(value) },
        })),
    ),
  );
  return bodyForm ? [...variations, anyValue.map((body) => ({ ...sample, body }))] : variations;
}

it(
  'answers no request with a 500, and gives each refusal a reason in Chinese',
  { timeout: 0 },
  async ({ annotate }) => {
    const faults = new Map();
    let [seed, sent] = [SEED * 10_000, 0];
    for (const route of inSafeOrder(world.routes)) {
      const caller = await world.signIn[CALLER_FOR[route.rule] ?? 'owner']();
      const requests = samplesOf(route, world.things, caller)
        .flatMap((sample, form) => variationsOf(route, sample, route.bodyForms?.[form]))
        .flatMap((variation) =>
          fc.sample(fc.noBias(variation), { seed: seed++, numRuns: RUNS_PER_FIELD }),
        );
      for (const [shown, request] of new Map(
        requests.map((each) => [JSON.stringify(each), each]),
      )) {
        const { status, text } = await ask(world, caller, route, request);
        const isClear =
          status < 400 || (status < 500 && /\p{sc=Han}/u.test(JSON.parse(text).detail));
        if (!isClear)
          faults.set(`${route.name} ${status}`, `${shown.slice(0, 400)} → ${text.slice(0, 200)}`);
        sent++;
      }
    }
    await annotate(`${sent} requests`);
    expect(Object.fromEntries(faults)).toEqual({});
  },
);

it('previews or refuses any damaged market file', { timeout: 0 }, async () => {
  const operator = await world.signIn.operations();
  const files = fc.noBias(damagedFiles(world.things.fund));
  for await (const { form, shown } of fc.sample(files, {
    seed: SEED,
    numRuns: 15 * RUNS_PER_FIELD,
  })) {
    const outcome = await outcomeOf(operator.post('/staff/market-files/preview', form));
    expect
      .soft(['accepted', 'INVALID_MARKET_FILE', 'FUND_CODE_NEEDED', 'NAV_HAS_PRICED_ORDERS'], shown)
      .toContain(outcome);
  }
});

it('makes its day runs, and answers every read, on whatever those requests stored', async () => {
  await world.travelTo('2026-03-10 10:00');
  const reads = world.routes.filter(({ method }) => method === 'GET');
  for (const who of ['owner', 'administrator']) {
    const replies = Object.entries(await sweep(world, who, reads));
    expect(replies.filter(([, { status }]) => status >= 500)).toEqual([]);
  }
});

it('bounds every string and list that a request can hold', () => {
  function unbounded(schema, where) {
    const isBounded = ['maxLength', 'maxItems', 'pattern', 'allOf', 'enum', 'const'].some(
      (key) => key in schema,
    );
    const parts = [schema.items ?? [], schema.oneOf ?? [], schema.anyOf ?? []].flat();
    return [
      ...(['string', 'array'].includes(schema.type) && !isBounded ? [where] : []),
      ...parts.flatMap((part) => unbounded(part, where)),
      ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
        unbounded(field, `${where} ${name}`),
      ),
    ];
  }
  const found = world.routes.flatMap(({ name, queryForm = {}, bodyForms = [] }) =>
    [queryForm, ...bodyForms].flatMap((form) => unbounded(form, name)),
  );
  expect(found).toEqual([]);
});

const listOf = (length, item) => `[${Array(length).fill(item)}]`;
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

it.each([
  ['16 levels', nested(15), 200],
  ['17 levels', nested(16), 413],
  ['400,000 levels', nested(400_000), 413],
  ['a list of 10,000', listOf(10_000, '{}'), 200],
  ['a list of 10,001', listOf(10_001, '{}'), 413],
  ['over 100,000 values', listOf(10, listOf(10_000, '0')), 413],
])('holds the limits on a body with %s', async (_name, extra, status) => {
  const { headers } = await world.signIn.other();
  const reply = await world.app.inject({
    method: 'PUT',
    url: '/watchlist',
    headers: { ...headers, 'content-type': 'application/json' },
    payload: `{"items":[],"extra":${extra}}`,
  });
  expect(reply.statusCode).toBe(status);
});
