import { hash } from 'node:crypto';
import type { Tokens } from '@hecang/domain/auth/auth.schema';
import { inPlaces, type Placed, type Sql, type Transaction } from '../platform/database/sql';
import { randomToken } from '../platform/vault';

const ACCESS_LIFE = '2 hours';
const REFRESH_LIFE = '30 days';
/** Long enough for a second tab, or for the retry of a refresh whose reply was lost. */
const REUSE_GRACE = '12 seconds';

export interface Session {
  userId: string;
  deviceId: string;
  /** When the access token ends, in real time. */
  expiresAt: string;
}

const digest = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function issueTokens(sql: Sql, deviceId: string): Promise<Tokens> {
  const tokens = { token: randomToken(), refreshToken: randomToken() };
  await sql.run(
    'INSERT INTO device_tokens (device_id, access_hash, refresh_hash) VALUES ($1, $2, $3)',
    [deviceId, digest(tokens.token), digest(tokens.refreshToken)],
  );
  return tokens;
}

/** One answer for each token, in order. */
export async function findSessions(
  sql: Sql,
  tokens: readonly string[],
): Promise<(Session | undefined)[]> {
  const rows = await sql.rows<Session & Placed>(
    `SELECT place, user_id, device_id, issued_at + $2::interval AS expires_at
     FROM unnest($1::bytea[]) WITH ORDINALITY AS given (access_hash, place)
     JOIN device_tokens USING (access_hash) JOIN devices ON devices.id = device_id
     WHERE issued_at > now() - $2::interval`,
    [tokens.map(digest), ACCESS_LIFE],
  );
  return inPlaces(tokens, rows);
}

export function lockRefreshToken(
  tx: Transaction,
  refreshToken: string,
): Promise<{ userId: string; deviceId: string; replayed: boolean } | undefined> {
  return tx.first(
    `SELECT user_id, device_id, (replaced_at < now() - $3::interval) IS TRUE AS replayed
     FROM device_tokens JOIN devices ON devices.id = device_id
     WHERE refresh_hash = $1 AND issued_at > now() - $2::interval
     FOR UPDATE OF devices`,
    [digest(refreshToken), REFRESH_LIFE, REUSE_GRACE],
  );
}

/** A second use within the grace retires nothing, since the app may keep either reply. */
export async function retireTokens(sql: Sql, deviceId: string, usedToken: string): Promise<void> {
  await sql.run(
    'DELETE FROM device_tokens WHERE device_id = $1 AND issued_at < now() - $2::interval',
    [deviceId, REFRESH_LIFE],
  );
  await sql.run(
    `UPDATE device_tokens SET replaced_at = now()
     WHERE device_id = $1 AND replaced_at IS NULL
       AND EXISTS (SELECT FROM device_tokens WHERE refresh_hash = $2 AND replaced_at IS NULL)`,
    [deviceId, digest(usedToken)],
  );
}

export async function deleteLapsedDevices(sql: Sql): Promise<void> {
  await sql.run(
    `DELETE FROM devices WHERE NOT EXISTS (
       SELECT FROM device_tokens WHERE device_id = devices.id AND issued_at > now() - $1::interval
     )`,
    [REFRESH_LIFE],
  );
}
