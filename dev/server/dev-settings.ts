import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseEnvironment } from '@hecang/server/platform/settings';
import { z } from 'zod';
import { DEMO_SIZES } from './dev-state.queries';

const port = z.coerce.number('must be a port number').int().min(1).max(65_535);

const devSettingsSchema = z.object({
  PORT: port.default(3000),
  APP_PORT: port.default(8081),
  OFFICE_PORT: port.default(5173),
  /** This computer's address on the network. It opens the server and the app to a phone. */
  DEV_HOST: z.ipv4('must be an address such as 192.168.1.20').optional(),
  DEV_SIZE: z.enum(DEMO_SIZES, 'must be full or small').default('full'),
  DEV_MARKET: z
    .string()
    .transform((folder) => path.resolve(folder))
    .refine(
      (folder) => existsSync(path.join(folder, 'funds.csv')),
      'must be a folder with funds.csv',
    )
    .optional(),
  DEV_NOW: z.iso
    .datetime({ offset: true, error: 'must be a time such as 2025-07-21T10:00:00+08:00' })
    .transform((text) => new Date(text))
    .optional(),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export const readDevSettings = (): DevSettings => parseEnvironment(devSettingsSchema, process.env);

export function addressesOf(settings: DevSettings): Record<'api' | 'app' | 'office', string> {
  const host = settings.DEV_HOST ?? 'localhost';
  return {
    api: `http://${host}:${settings.PORT}`,
    app: `http://${host}:${settings.APP_PORT}`,
    office: `http://localhost:${settings.OFFICE_PORT}/office/`,
  };
}
