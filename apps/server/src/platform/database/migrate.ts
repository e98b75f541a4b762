import { createRequire } from 'node:module';
import path from 'node:path';
import { runner } from 'node-pg-migrate';

const serverPackage = createRequire(import.meta.url).resolve('@hecang/server/package.json');

/** Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: path.join(path.dirname(serverPackage), 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  });
}
