import { Outbox } from '@hecang/server/platform/outbox';
import { SETTINGS, type Settings } from '@hecang/server/platform/settings';
import type { Sandbox, SandboxOptions } from '../sandbox/sandbox';
import { startMailCatcher } from '../stand-ins/mail-catcher';
import { addDevRoutes } from './dev-routes';
import { readDevState, withDatabase } from './dev-state.queries';
import { addMailRoutes } from './mail-routes';
import { openMarket } from './open-market';
import { Timekeeper } from './timekeeper';

export interface DevServerOptions {
  /** A seeded database. */
  databaseUrl: string;
  /** 0 takes a free one. */
  port: number;
  /** The server's settings, such as `CORS_ORIGINS`, and `OFFICE_URL` for the app's dev panel. */
  env?: SandboxOptions['env'];
  /** When false the clock stands still between jumps, and so do estimates and news. */
  live?: boolean;
  addRoutes?: (app: Sandbox['app']) => void;
}

export interface DevServer {
  url: string;
  sandbox: Sandbox;
  close: () => Promise<void>;
}

/** Carries on from the clock and the market that the database remembers. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, live = true } = options;
  const { now, market } = await withDatabase(databaseUrl, readDevState);
  const mail = await startMailCatcher();
  const env = { ...options.env, ...mail.env };
  const { sandbox, feed } = await openMarket(market, { databaseUrl, now: new Date(now), env });
  const { app } = sandbox;
  const timekeeper = new Timekeeper(sandbox, feed, live);
  const close = async (): Promise<void> => {
    await timekeeper.stop();
    await sandbox.close();
    await mail.close();
  };

  try {
    addDevRoutes(sandbox, timekeeper, options.env?.OFFICE_URL);
    addMailRoutes(sandbox, mail);
    options.addRoutes?.(app);
    app.get(Outbox).start();
    timekeeper.start();
    await app.listen(port, app.get<Settings>(SETTINGS).HOST);
  } catch (error) {
    await close();
    throw error;
  }
  return { url: await app.getUrl(), sandbox, close };
}
