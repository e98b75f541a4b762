import type { Activation } from '@hecang/domain/staff/staff.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { Vault } from '../platform/vault';
import { insertAuditEntry } from './audit.queries';
import { Authenticator } from './authenticator';
import { Invitations } from './invitations';
import { openStaffSession } from './staff-session.queries';
import { setPassword } from './staff.queries';

@Injectable()
export class ActivateStaffUseCase {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly invitations: Invitations,
    private readonly authenticator: Authenticator,
  ) {}

  /** Signs the member in, and answers with the session's token. */
  async execute({ activationCode, password, totp }: Activation, address?: string): Promise<string> {
    const member = await this.invitations.holderOf(this.db, activationCode);
    const passwordHash = await this.vault.hashPassword(password);
    return this.db.transaction(async (tx) => {
      if (!(await this.authenticator.spend(tx, member, totp))) {
        throw new Refusal('TOTP_WRONG', '动态码不正确，请核对验证器和手机时间');
      }
      await setPassword(tx, member.id, passwordHash);
      await insertAuditEntry(tx, { id: member.id, address }, { action: '激活账号' });
      return openStaffSession(tx, member.id);
    });
  }
}
