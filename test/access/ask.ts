import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import { sampleOf } from './samples';

/** Makes one call, and answers with its status, its text less the trace id, and the code of a refusal. */
export async function ask({ app }, caller, { method, path }, { params, query, body }) {
  const isStream = path.endsWith('/events');
  const reply = await app.inject({
    method,
    url: path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name])),
    query,
    payload: JSON.stringify(body),
    headers: {
      ...caller.headers,
      ...(body !== undefined && { 'content-type': 'application/json' }),
      [IDEMPOTENCY_HEADER]: randomUUID(),
    },
    payloadAsStream: isStream,
  });
  const text = isStream
    ? String(await reply.stream().take(1).toArray())
    : reply.body.replace(/"traceId":".*?"/, '"traceId":""');
  const status = reply.statusCode;
  return { status, text, code: status >= 400 ? JSON.parse(text).code : undefined };
}

/** Reads come first, and what ends a thing or a sign-in comes last. */
function turnOf({ name, method }) {
  if (/sign-out|DELETE \/staff\/session/.test(name)) return 3;
  if (/^DELETE|\/(end|remove)$/.test(name)) return 2;
  return method === 'GET' ? 0 : 1;
}

export const inSafeOrder = (routes) => routes.toSorted((one, other) => turnOf(one) - turnOf(other));

/** Calls each route with its sample. Answers with the replies by the routes' names. */
export async function sweep(world, who, routes = world.routes) {
  const caller = await world.signIn[who]();
  const replies = {};
  for (const route of inSafeOrder(routes)) {
    replies[route.name] = await ask(world, caller, route, sampleOf(route, world.things, caller));
  }
  return replies;
}
