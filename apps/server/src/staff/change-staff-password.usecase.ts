import type { PasswordChange } from '@hecang/domain/staff/staff.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';
import { FAILURES_PER_MEMBER } from './sign-in-limits';
import type { StaffActor } from './staff-actor';
import { closeStaffSessions } from './staff-session.queries';
import { findByUsername, setPassword } from './staff.queries';

/** Also ends the member's other sessions. */
@Injectable()
export class ChangeStaffPasswordUseCase {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
  ) {}

  async execute(staff: StaffActor, change: PasswordChange, keptToken: string): Promise<void> {
    const { username } = staff.session;
    await this.limiter.limitFailures(FAILURES_PER_MEMBER, username, async () => {
      const hash = (await findByUsername(this.db, username))?.passwordHash;
      if (hash && (await this.vault.verifyPassword(hash, change.currentPassword))) return;
      throw new Refusal('PASSWORD_WRONG', '当前密码不正确');
    });
    const passwordHash = await this.vault.hashPassword(change.newPassword);
    await staff.audited({ action: '修改密码' }, async (tx) => {
      await setPassword(tx, staff.id, passwordHash);
      await closeStaffSessions(tx, staff.id, keptToken);
    });
  }
}
