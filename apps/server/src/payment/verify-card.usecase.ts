import type { Identity } from '@hecang/domain/account/identity.schema';
import { Injectable, Logger } from '@nestjs/common';
import { withDeadline } from '../platform/deadline';
import { Refusal } from '../platform/http/refusal';
import { Vault } from '../platform/vault';
import type { VerifiedCard } from './bank-card.queries';
import { BankGateway, type Verification } from './bank-gateway.port';

const VERIFY_DEADLINE_MS = 8_000;

/** Asks the bank whether the card is this person's own. */
@Injectable()
export class VerifyCardUseCase {
  constructor(
    private readonly bank: BankGateway,
    private readonly vault: Vault,
  ) {}

  async execute(identity: Identity): Promise<VerifiedCard> {
    const answer = await this.askBank(identity);
    if (!answer.verified) throw new Refusal('IDENTITY_MISMATCH', answer.reason);
    return {
      bankName: answer.bankName,
      dailyLimit: answer.dailyLimit,
      last4: identity.cardNumber.slice(-4),
      numberSealed: this.vault.seal(identity.cardNumber),
      numberHash: this.vault.keyedHash(identity.cardNumber),
    };
  }

  private async askBank(identity: Identity): Promise<Verification> {
    try {
      return await withDeadline(VERIFY_DEADLINE_MS, this.bank.verifyIdentity(identity));
    } catch (error) {
      Logger.error(error, VerifyCardUseCase.name);
      throw new Refusal('BANK_UNAVAILABLE', '银行暂时没有响应，请稍后重试', 503);
    }
  }
}
