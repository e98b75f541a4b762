import type { Application, Basis } from '@hecang/domain/private-fund/application.schema';
import { Injectable } from '@nestjs/common';
import { findAccount } from '../account/account.queries';
import { requireOpen } from '../account/account.rules';
import { lockInvestor } from '../ledger/ledger.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { Vault } from '../platform/vault';
import { insertApplication } from './application.queries';
import { requireProofType } from './proof.rules';
import { QualificationStatus } from './qualification-status';

@Injectable()
export class ApplyForQualificationUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly status: QualificationStatus,
  ) {}

  async execute(userId: string, basis: Basis, file: Buffer): Promise<Application> {
    const proof = { proofType: requireProofType(file), sealed: this.vault.seal(file) };
    return this.db.transaction(async (tx) => {
      await lockInvestor(tx, userId);
      const { hnwStatus } = requireOpen(await findAccount(tx, userId));
      if (hnwStatus === 'pending') throw new Refusal('ALREADY_APPLIED', '您的认证正在审核中', 409);
      if (hnwStatus === 'approved') throw new Refusal('ALREADY_QUALIFIED', '您已通过认证', 409);
      await this.status.set(tx, userId, 'pending');
      return insertApplication(tx, this.clock.now(), { userId, basis, ...proof });
    });
  }
}
