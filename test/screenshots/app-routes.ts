import { createRequire } from 'node:module';

// The app is a CommonJS package.
const require = createRequire(import.meta.url);
const { stackRoutes, tabRoutes } = require('../../apps/mobile/src/core/navigation/routes');

export const ROUTES = { ...tabRoutes, ...stackRoutes };

/** A route's address, with its parameters filled from a sample. */
export async function addressOf(route, { firstOf, managerOf, query, ...params }, read) {
  const { path } = ROUTES[route];
  if (firstOf) params.id = (await read(firstOf)).items[0].id;
  if (managerOf) [params.name] = (await read(`/funds/${managerOf}`)).managers;
  const filled = path.replace(/:(\w+)/g, (_match, parameter) => {
    if (!params[parameter]) throw new Error(`app-samples.ts gives no ${parameter} for ${path}`);
    return params[parameter];
  });
  return `/${filled}${query ? `?${query}` : ''}`;
}
