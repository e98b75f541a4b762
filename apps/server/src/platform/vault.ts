import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Inject, Injectable } from '@nestjs/common';
import * as argon2 from '@node-rs/argon2';
import { SETTINGS, type Settings } from './settings';
import { Turns } from './turns';

const IV_BYTES = 12;
const HEADER_BYTES = IV_BYTES + 16;
/** Any more would only queue in libuv's pool, ahead of files and name lookups. */
const HASHING_LANES = availableParallelism();

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Everything that needs the operator's secrets. */
@Injectable()
export class Vault {
  private readonly sealKey: Buffer;
  private readonly hashKey: Buffer;
  private readonly pepper: Buffer;
  private readonly lanes = new Turns();
  private verified = 0;

  constructor(@Inject(SETTINGS) settings: Settings) {
    const derive = (use: string): Buffer =>
      Buffer.from(hkdfSync('sha256', settings.DATA_KEY, '', use, 32));
    this.sealKey = derive('seal');
    this.hashKey = derive('hash');
    this.pepper = Buffer.from(settings.PASSWORD_PEPPER);
  }

  /** AES-256-GCM, stored as IV, tag and ciphertext. */
  seal(plain: string | Buffer): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealKey, iv);
    const body = Buffer.concat([cipher.update(plain), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), body]);
  }

  unseal(sealed: Buffer): Buffer {
    const decipher = createDecipheriv('aes-256-gcm', this.sealKey, sealed.subarray(0, IV_BYTES));
    decipher.setAuthTag(sealed.subarray(IV_BYTES, HEADER_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(HEADER_BYTES)), decipher.final()]);
  }

  /** Keyed, so that a copy of the database is no help in guessing short values. */
  keyedHash(value: string): Buffer {
    return createHmac('sha256', this.hashKey).update(value).digest();
  }

  /** argon2id, which is the library's default. */
  hashPassword(password: string): Promise<string> {
    return argon2.hash(password, { secret: this.pepper });
  }

  verifyPassword(hash: string, password: string): Promise<boolean> {
    const lane = String(this.verified++ % HASHING_LANES);
    return this.lanes.take(lane, () => argon2.verify(hash, password, { secret: this.pepper }));
  }
}
