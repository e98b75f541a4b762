import { randomInt } from 'node:crypto';
import type { SignInRequest, Tokens } from '@hecang/domain/auth/auth.schema';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { insertDevice } from './device.queries';
import { OneTimeCodes } from './one-time-codes';
import { issueTokens } from './token.queries';
import { findOrCreateUser } from './user.queries';

/** The first sign-in with a number registers it. */
@Injectable()
export class SignInUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: OneTimeCodes,
  ) {}

  async execute({ mobile, code, deviceName }: SignInRequest): Promise<Tokens & { userId: string }> {
    await this.codes.spend({ address: mobile, purpose: 'signIn' }, code);
    return this.db.transaction(async (tx) => {
      const nickname = `禾友${randomInt(10_000, 100_000)}`;
      const now = this.clock.now();
      const userId = await findOrCreateUser(tx, { mobile, nickname, createdAt: now });
      const deviceId = await insertDevice(tx, userId, now, deviceName);
      return { userId, ...(await issueTokens(tx, deviceId)) };
    });
  }
}
