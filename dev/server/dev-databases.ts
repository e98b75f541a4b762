import {
  configuredDatabaseUrl,
  createDatabase,
  databaseExists,
  databaseNameOf,
  databaseUrlFor,
  dropDatabase,
} from '../sandbox/databases';
import {
  readDevState,
  readSeedStatus,
  withDatabase,
  type MarketDescription,
} from './dev-state.queries';
import { refuseForeignDatabase } from './prepare-database';

type MarketKind = MarketDescription['kind'];

const DEMO_DATABASE = 'hecang_dev';

async function marketHeldIn(name: string): Promise<MarketKind | undefined> {
  if (name === DEMO_DATABASE) return 'demo';
  if (!(await databaseExists(name))) return undefined;
  return withDatabase(databaseUrlFor(name), async (sql) =>
    (await readSeedStatus(sql)) === 'seeded' ? (await readDevState(sql)).market.kind : undefined,
  );
}

/** The configured database, or `<name>_<kind>` when that one is the other kind of market's. */
export async function ensureDatabaseFor(kind: MarketKind): Promise<string> {
  const configured = databaseNameOf(configuredDatabaseUrl());
  const held = (await marketHeldIn(configured)) ?? kind;
  const name = held === kind ? configured : `${configured}_${kind}`;
  return (await databaseExists(name)) ? databaseUrlFor(name) : createDatabase(name);
}

/** Answers with the names of those that existed. */
export async function dropDevDatabases(): Promise<string[]> {
  const configured = databaseNameOf(configuredDatabaseUrl());
  const dropped: string[] = [];
  for (const name of [configured, `${configured}_demo`, `${configured}_replay`]) {
    if (!(await databaseExists(name))) continue;
    await refuseForeignDatabase(databaseUrlFor(name));
    await dropDatabase(name);
    dropped.push(name);
  }
  return dropped;
}
