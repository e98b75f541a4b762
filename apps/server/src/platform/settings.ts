import { userInfo } from 'node:os';
import { z } from 'zod';

const required = z.string('is not set');
const secret = required.min(32, 'needs at least 32 characters');
const port = z.coerce.number().int().min(0).max(65_535);
const list = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

/** An address that names no user means the OS user, as it does to psql. */
function asOsUser(address: string): string {
  const url = new URL(address);
  if (url.username || url.searchParams.has('user')) return address;
  url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  return url.href;
}

const databaseSchema = z.object({
  DATABASE_URL: required.refine(URL.canParse, 'must be a postgres:// URL').transform(asOsUser),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(6).default(12),
});

const settingsSchema = databaseSchema.extend({
  DATA_KEY: secret,
  PASSWORD_PEPPER: secret,
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: list,
  CORS_ORIGINS: list,
  CODES_PER_ADDRESS_PER_DAY: z.coerce.number().int().positive().default(200),
  CASH_FUND_CODE: z
    .string()
    .regex(/^\d{6}$/, 'must be a six-digit fund code')
    .default('000198'),
  FEED_TOKEN: secret.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  HOTLINE: required.regex(/^\+?[\d-]{5,20}$/, 'must be a phone number'),
});

const productionSchema = settingsSchema.extend({
  GATEWAYS_MODULE: required,
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DatabaseSettings = z.infer<typeof databaseSchema>;
type Environment = Record<string, string | undefined>;

/** Injection token for {@link Settings}. */
export const SETTINGS = Symbol('Settings');

/** Names every variable that is missing or wrong. An empty one counts as missing. */
export function parseEnvironment<Values>(schema: z.ZodType<Values>, env: Environment): Values {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(faults.join('; '));
}

export const readSettings = (env: Environment): Settings => parseEnvironment(settingsSchema, env);

export const readProductionSettings = (env: Environment): z.infer<typeof productionSchema> =>
  parseEnvironment(productionSchema, env);

export const readDatabaseSettings = (env: Environment): DatabaseSettings =>
  parseEnvironment(databaseSchema, env);
