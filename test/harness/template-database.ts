import { randomUUID } from 'node:crypto';
import { migrate } from '@hecang/server/platform/database/migrate';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';

export const throwawayName = () => `hecang_test_${randomUUID().slice(0, 8)}`;

/** Vitest's global set-up: one migrated database, which every test file clones. */
export default async function setup() {
  const name = throwawayName();
  await migrate(await createDatabase(name));
  process.env.TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
