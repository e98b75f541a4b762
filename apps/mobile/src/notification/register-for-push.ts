import { registerPushToken } from '@hecang/api-client/notice-settings';
import { randomUUID } from 'expo-crypto';
import type { PushGateway } from '../core/push-gateway.port';
import { secretStorage } from '../core/session/secret-storage';

const STORAGE_KEY = 'hecang.push-token';

async function tokenFor(owner: string): Promise<string> {
  const [storedOwner, stored] = (await secretStorage.getItem(STORAGE_KEY))?.split(':') ?? [];
  if (stored && storedOwner === owner) return stored;
  const token = randomUUID();
  await secretStorage.setItem(STORAGE_KEY, `${owner}:${token}`);
  return token;
}

/**
 * The device takes a new token for each person, and for a guest. So pushes stop at sign-out, even
 * when the server could not be told of it.
 */
export async function registerForPush(gateway: PushGateway, userId?: string): Promise<void> {
  const token = await tokenFor(userId ?? 'guest');
  await gateway.register(token);
  if (userId) await registerPushToken({ token });
}
