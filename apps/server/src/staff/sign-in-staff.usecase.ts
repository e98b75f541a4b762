import type { StaffSignIn } from '@hecang/domain/staff/staff.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';
import { insertAuditEntry } from './audit.queries';
import { Authenticator } from './authenticator';
import { FAILURES_PER_ADDRESS, FAILURES_PER_MEMBER } from './sign-in-limits';
import { openStaffSession } from './staff-session.queries';
import { findByUsername } from './staff.queries';

@Injectable()
export class SignInStaffUseCase {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly authenticator: Authenticator,
  ) {}

  /** Answers with the session's token. */
  execute(request: StaffSignIn, address: string): Promise<string> {
    return this.limiter.limitFailures(FAILURES_PER_ADDRESS, address, () =>
      this.limiter.limitFailures(FAILURES_PER_MEMBER, request.username, () =>
        this.attempt(request, address),
      ),
    );
  }

  private async attempt({ username, password, totp }: StaffSignIn, address: string) {
    const member = await findByUsername(this.db, username);
    const accepted =
      (await this.matches(password, member?.passwordHash)) &&
      member?.enabled &&
      (await this.authenticator.spend(this.db, member, totp));
    if (member) {
      const action = accepted ? '登录' : '登录失败';
      await insertAuditEntry(this.db, { id: member.id, address }, { action });
    }
    if (!accepted) throw new Refusal('STAFF_SIGN_IN_FAILED', '账号、密码或动态码不正确');
    return openStaffSession(this.db, member.id);
  }

  /** An unknown account costs a hash too, so that timing does not tell which accounts exist. */
  private matches(password: string, hash?: string | null): Promise<boolean> {
    if (hash) return this.vault.verifyPassword(hash, password);
    return this.vault.hashPassword(password).then(() => false);
  }
}
