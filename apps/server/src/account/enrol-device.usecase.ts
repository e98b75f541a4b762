import type { Enrolment } from '@hecang/domain/account/security.schema';
import type { PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { Injectable } from '@nestjs/common';
import type { Session } from '../auth/token.queries';
import { randomToken, Vault } from '../platform/vault';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { saveDeviceSecret } from './device-secret.queries';
import { SecurityChanges } from './security-changes';

/** Gives a device the secret that its biometrics will unlock. Only a keyed hash stays here. */
@Injectable()
export class EnrolDeviceUseCase {
  constructor(
    private readonly vault: Vault,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(session: Session, proof: PasswordProof): Promise<Enrolment> {
    await this.checkProof.execute(session.userId, proof);
    const deviceSecret = randomToken();
    await this.changes.apply(session.userId, async (tx) => {
      await saveDeviceSecret(tx, session, this.vault.keyedHash(deviceSecret));
      return { title: '已开启指纹或面容验证', what: '您的一台设备现在可以用指纹或面容确认交易' };
    });
    return { deviceSecret };
  }
}
