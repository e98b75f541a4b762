import { seedDemo } from '../demo/seed';
import {
  configuredDatabaseUrl,
  createDatabase,
  databaseExists,
  databaseNameOf,
} from '../sandbox/databases';
import { addressesOf, type DevSettings } from './dev-settings';
import type { OnProgress } from './market-feed';
import { startDevServer, type DevServer } from './start-dev-server';

/** Creates, migrates and seeds the database as far as it needs, then starts the server on it. */
export async function serve(settings: DevSettings, onProgress: OnProgress): Promise<DevServer> {
  const databaseUrl = configuredDatabaseUrl();
  const name = databaseNameOf(databaseUrl);
  if (!(await databaseExists(name))) await createDatabase(name);
  await seedDemo({ databaseUrl, now: settings.DEV_NOW, size: settings.DEV_SIZE, onProgress });
  const { app, office } = addressesOf(settings);
  const local = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${settings.APP_PORT}`);
  const env = {
    ...process.env,
    HOST: settings.DEV_HOST ? '0.0.0.0' : '127.0.0.1',
    CORS_ORIGINS: [app, ...local].join(),
    OFFICE_URL: office,
  };
  return startDevServer({ databaseUrl, port: settings.PORT, env });
}
