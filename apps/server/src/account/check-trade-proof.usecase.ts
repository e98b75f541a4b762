import { isDeepStrictEqual } from 'node:util';
import type { TradeProof } from '@hecang/domain/account/trade-proof.schema';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { together } from '../platform/together';
import { Turns } from '../platform/turns';
import { Vault } from '../platform/vault';
import { matchDeviceSecrets, type SecretClaim } from './device-secret.queries';
import { SecurityChanges } from './security-changes';
import {
  lockTradePassword,
  readTradePassword,
  saveAttempts,
  type StoredPassword,
} from './trade-password.queries';
import {
  afterFailure,
  lockReason,
  NO_FAILURES,
  requireUnlocked,
  wrongPassword,
} from './trade-password.rules';

/** Checks the trade password or device secret of an investor who has an account. */
@Injectable()
export class CheckTradeProofUseCase {
  private readonly turns = new Turns();
  private readonly matchSecret = together((claims: readonly SecretClaim[]) =>
    matchDeviceSecrets(this.db, claims),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(userId: string, { tradePassword, deviceSecret }: TradeProof): Promise<void> {
    if (tradePassword) {
      return this.turns.take(userId, () => this.checkPassword(userId, tradePassword));
    }
    if (deviceSecret) return this.checkDeviceSecret(userId, deviceSecret);
    throw new Refusal('TRADE_PASSWORD_REQUIRED', '请输入交易密码', 400);
  }

  private async checkPassword(userId: string, password: string): Promise<void> {
    const now = this.clock.now();
    const before = await readTradePassword(this.db, userId);
    requireUnlocked(before, now);
    // Hashing is slow, so it holds no connection.
    const matches = await this.vault.verifyPassword(before.hash, password);
    if (matches && (await this.hasCleanRecord(userId, before))) return;
    // A transaction of its own: all servers count in turn, and a refused try still counts.
    const failure = await this.db.transaction(async (tx) => {
      const stored = await lockTradePassword(tx, userId);
      requireUnlocked(stored, now);
      if (matches && stored.hash === before.hash) {
        if (stored.failures > 0) await saveAttempts(tx, userId, NO_FAILURES);
        return undefined;
      }
      const attempts = afterFailure(stored, now);
      await saveAttempts(tx, userId, attempts);
      if (attempts.lockedUntil) {
        const what = lockReason(attempts.lockedUntil);
        await this.changes.tell(tx, userId, { title: '交易已锁定', what });
      }
      return attempts;
    });
    if (!failure) return;
    requireUnlocked(failure, now);
    throw wrongPassword(failure);
  }

  /** Asked after hashing, since wrong guesses on other servers may have locked it meanwhile. */
  private async hasCleanRecord(userId: string, before: StoredPassword): Promise<boolean> {
    return (
      before.failures === 0 && isDeepStrictEqual(before, await readTradePassword(this.db, userId))
    );
  }

  private async checkDeviceSecret(userId: string, secret: string): Promise<void> {
    const attempts = await this.matchSecret({ userId, secretHash: this.vault.keyedHash(secret) });
    if (!attempts) throw new Refusal('DEVICE_SECRET_REVOKED', '生物识别已失效，请使用交易密码');
    requireUnlocked(attempts, this.clock.now());
  }
}
