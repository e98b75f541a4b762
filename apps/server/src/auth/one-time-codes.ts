import { randomInt } from 'node:crypto';
import { SMS_CODE_LENGTH } from '@hecang/domain/auth/auth.schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { Vault } from '../platform/vault';
import { replaceCode, tryCode, type CodeKey } from './one-time-code.queries';

@Injectable()
export class OneTimeCodes {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
  ) {}

  async issue(key: CodeKey): Promise<string> {
    const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
    await replaceCode(this.db, key, this.hash(key, code));
    return code;
  }

  /** Call it outside any transaction: a wrong try must count although the request is refused. */
  async spend(key: CodeKey, code: string): Promise<void> {
    const attempt = await tryCode(this.db, key, this.hash(key, code));
    if (!attempt) throw new Refusal('CODE_EXPIRED', '验证码已失效，请重新获取');
    if (!attempt.matched) throw new Refusal('CODE_WRONG', '验证码不正确，请核对后重试');
  }

  private hash({ address, purpose }: CodeKey, code: string): Buffer {
    return this.vault.keyedHash(`${purpose}:${address}:${code}`);
  }
}
