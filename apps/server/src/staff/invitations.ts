import type { Invitation, NewStaff, StaffMember } from '@hecang/domain/staff/staff.schema';
import { Injectable } from '@nestjs/common';
import type { Sql, Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { randomToken, Vault } from '../platform/vault';
import { Authenticator } from './authenticator';
import { closeStaffSessions } from './staff-session.queries';
import {
  findInvited,
  insertStaff,
  replaceCredentials,
  type InvitationSecrets,
  type StaffCredentials,
} from './staff.queries';

export type InvitedMember = StaffMember & Invitation;

/** With a one-time code a member sets their own password and authenticator. Nobody else sees them. */
@Injectable()
export class Invitations {
  constructor(
    private readonly vault: Vault,
    private readonly authenticator: Authenticator,
  ) {}

  async invite(tx: Transaction, newcomer: NewStaff): Promise<InvitedMember> {
    const activationCode = randomToken();
    const member = await insertStaff(tx, newcomer, this.secretsFor(activationCode));
    if (!member) throw new Refusal('USERNAME_TAKEN', '该账号已被使用', 409);
    return { ...member, activationCode };
  }

  /** For a lost password or phone. The old ones stop working at once. */
  async inviteAgain(tx: Transaction, staffId: string): Promise<InvitedMember> {
    const activationCode = randomToken();
    const member = await replaceCredentials(tx, staffId, this.secretsFor(activationCode));
    await closeStaffSessions(tx, staffId);
    return { ...orNotFound(member, '员工'), activationCode };
  }

  async holderOf(sql: Sql, activationCode: string): Promise<StaffCredentials> {
    const member = await findInvited(sql, this.vault.keyedHash(activationCode));
    if (!member) throw new Refusal('ACTIVATION_INVALID', '激活码不正确或已失效，请联系管理员');
    return member;
  }

  private secretsFor(activationCode: string): InvitationSecrets {
    return {
      activationHash: this.vault.keyedHash(activationCode),
      totpSecretSealed: this.authenticator.newSealedSecret(),
    };
  }
}
