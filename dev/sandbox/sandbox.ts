import { createServer } from '@hecang/server/create-server';
import { Database } from '@hecang/server/platform/database/database';
import { readSettings } from '@hecang/server/platform/settings';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { MovableClock } from '../stand-ins/movable-clock';
import { RecordingPush, RecordingSms } from '../stand-ins/recording-gateways';
import { StandInBank } from '../stand-ins/stand-in-bank';
import { SANDBOX_ENV } from './sandbox-env';

export interface SandboxOptions {
  databaseUrl: string;
  now: Date;
  env?: Record<string, string | undefined>;
}

/** The real server with stand-ins handed in. Development, tests and benchmarks all run on one. */
export interface Sandbox {
  app: NestFastifyApplication;
  db: Database;
  clock: MovableClock;
  sms: RecordingSms;
  push: RecordingPush;
  bank: StandInBank;
  close: () => Promise<void>;
}

/** Takes a migrated database. Call `app.init()` or `app.listen()` next. */
export async function createSandbox({ databaseUrl, now, env }: SandboxOptions): Promise<Sandbox> {
  const settings = readSettings({ ...SANDBOX_ENV, ...env, DATABASE_URL: databaseUrl });
  const standIns = {
    clock: new MovableClock(now),
    sms: new RecordingSms(),
    push: new RecordingPush(),
    bank: new StandInBank(databaseUrl),
  };
  await standIns.bank.open();
  const app = await createServer({ settings, ...standIns });
  const close = async (): Promise<void> => {
    await app.close();
    await standIns.bank.close();
  };
  return { app, db: app.get(Database), ...standIns, close };
}
