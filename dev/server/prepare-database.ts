import { migrate } from '@hecang/server/platform/database/migrate';
import { databaseNameOf } from '../sandbox/databases';
import { beginSeed, readSeedStatus, withDatabase } from './dev-state.queries';

/** Development empties and drops only what it filled itself. */
export async function refuseForeignDatabase(databaseUrl: string): Promise<void> {
  if ((await withDatabase(databaseUrl, readSeedStatus)) !== 'foreign') return;
  throw new Error(
    `The database ${databaseNameOf(databaseUrl)} has tables that development did not create. Set DATABASE_URL to a new or empty one.`,
  );
}

/** Migrates, after clearing away an interrupted seed. Answers whether a seed is needed. */
export async function prepareDatabase(databaseUrl: string): Promise<boolean> {
  await refuseForeignDatabase(databaseUrl);
  const needsSeed = (await withDatabase(databaseUrl, readSeedStatus)) !== 'seeded';
  if (needsSeed) await withDatabase(databaseUrl, beginSeed);
  await migrate(databaseUrl);
  return needsSeed;
}
