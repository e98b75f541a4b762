import { Logger } from '@nestjs/common';
import pg from 'pg';
import type { DatabaseSettings } from '../settings';
import { columnTypes } from './column-types';

const CONNECT_TIMEOUT_MS = 8_000;

const warn = (error: Error): void => Logger.warn(error.message, 'Database');

export function openPool(settings: DatabaseSettings, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: columnTypes,
    // Compiling a plan costs more than any of our statements takes to run.
    options: '-c jit=off',
    ...config,
  });
  // Without these listeners a dropped connection would end the process.
  return pool.on('error', warn).on('connect', (client) => client.on('error', warn));
}

export async function withClient<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}
