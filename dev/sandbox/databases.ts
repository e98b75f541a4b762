import { readDatabaseSettings } from '@hecang/server/platform/settings';
import pg from 'pg';

const DEFAULT_URL = 'postgres://localhost:5432/hecang_dev';

export const configuredDatabaseUrl = (): string =>
  readDatabaseSettings({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_URL }).DATABASE_URL;

export const databaseNameOf = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the configured server. */
export function databaseUrlFor(name: string): string {
  const url = new URL(configuredDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrlFor('postgres'),
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}). Set DATABASE_URL=postgres://user:password@host:5432/hecang_dev, with a role that may create databases.`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await administer('SELECT FROM pg_database WHERE datname = $1', [name])).rowCount === 1;
}

/** Answers with the new database's address. `FILE_COPY` is the quicker for a large template. */
export async function createDatabase(
  name: string,
  template = 'template0',
  strategy: 'WAL_LOG' | 'FILE_COPY' = 'WAL_LOG',
): Promise<string> {
  const [target, source] = [name, template].map(pg.escapeIdentifier);
  await administer(
    `CREATE DATABASE ${target} TEMPLATE ${source} ENCODING 'UTF8' STRATEGY ${strategy}`,
  );
  return databaseUrlFor(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
