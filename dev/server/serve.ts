import { seedDemo } from '../demo/seed';
import { seedReplay } from '../replay/seed-replay';
import { databaseNameOf } from '../sandbox/databases';
import { ensureDatabaseFor } from './dev-databases';
import { addressesOf, type DevSettings } from './dev-settings';
import type { OnProgress } from './market-feed';
import { startDevServer, type DevServer } from './start-dev-server';

/** Creates, migrates and seeds the database as far as it needs, then starts the server on it. */
export async function serve(settings: DevSettings, onProgress: OnProgress): Promise<DevServer> {
  const { DEV_MARKET: folder, DEV_NOW: now, DEV_SIZE: size } = settings;
  const databaseUrl = await ensureDatabaseFor(folder ? 'replay' : 'demo');
  onProgress(`Using the database ${databaseNameOf(databaseUrl)}`);
  if (folder) await seedReplay({ databaseUrl, folder, now: now ?? new Date(), onProgress });
  else await seedDemo({ databaseUrl, now, size, onProgress });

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
