import type { Enrolment } from '@hecang/domain/staff/staff.schema';
import { Injectable } from '@nestjs/common';
import { Secret, TOTP } from 'otpauth';
import type { Sql } from '../platform/database/sql';
import { Vault } from '../platform/vault';
import { spendTotpStep, type StaffCredentials } from './staff.queries';

/** The second factor: RFC 6238 codes from an authenticator app. */
@Injectable()
export class Authenticator {
  constructor(private readonly vault: Vault) {}

  newSealedSecret(): Buffer {
    return this.vault.seal(new Secret().base32);
  }

  enrolmentOf(member: StaffCredentials): Enrolment {
    const totp = this.totpOf(member);
    return { username: member.username, uri: totp.toString(), secret: totp.secret.base32 };
  }

  /** True once for each right code. A phone's clock may be one step out. */
  async spend(sql: Sql, member: StaffCredentials, token: string): Promise<boolean> {
    const totp = this.totpOf(member);
    const timestamp = Date.now();
    const drift = totp.validate({ token, timestamp, window: 1 });
    return drift !== null && spendTotpStep(sql, member.id, totp.counter({ timestamp }) + drift);
  }

  private totpOf({ username, totpSecretSealed }: StaffCredentials): TOTP {
    const secret = this.vault.unseal(totpSecretSealed).toString();
    return new TOTP({ issuer: '禾仓基金', label: username, secret });
  }
}
