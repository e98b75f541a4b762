import type { PasswordChange } from '@hecang/domain/account/security.schema';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../platform/http/refusal';
import { Vault } from '../platform/vault';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { SecurityChanges } from './security-changes';
import { saveTradePassword } from './trade-password.queries';

@Injectable()
export class ChangeTradePasswordUseCase {
  constructor(
    private readonly vault: Vault,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(
    userId: string,
    { tradePassword, newTradePassword }: PasswordChange,
  ): Promise<void> {
    await this.checkProof.execute(userId, { tradePassword });
    if (newTradePassword === tradePassword) {
      throw new Refusal('PASSWORD_UNCHANGED', '新密码不能与当前密码相同');
    }
    const hash = await this.vault.hashPassword(newTradePassword);
    await this.changes.apply(userId, async (tx) => {
      await saveTradePassword(tx, userId, hash);
      return { title: '交易密码已修改', what: '新密码已生效，指纹或面容验证需重新开启' };
    });
  }
}
