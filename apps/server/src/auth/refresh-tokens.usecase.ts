import type { Tokens } from '@hecang/domain/auth/auth.schema';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { deleteDevice, touchDevice } from './device.queries';
import { signInAgain } from './session.guard';
import { issueTokens, lockRefreshToken, retireTokens } from './token.queries';

@Injectable()
export class RefreshTokensUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async execute(refreshToken: string): Promise<Tokens & { userId: string }> {
    const renewed = await this.db.transaction(async (tx) => {
      const found = await lockRefreshToken(tx, refreshToken);
      if (!found) return undefined;
      // An old token that comes back has been copied, and either holder could be the thief.
      if (found.replayed) {
        await deleteDevice(tx, found.userId, found.deviceId);
        return undefined;
      }
      await retireTokens(tx, found.deviceId, refreshToken);
      await touchDevice(tx, found.deviceId, this.clock.now());
      return { userId: found.userId, ...(await issueTokens(tx, found.deviceId)) };
    });
    if (!renewed) throw signInAgain();
    return renewed;
  }
}
