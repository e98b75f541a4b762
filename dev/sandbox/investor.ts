import { hash, randomUUID } from 'node:crypto';
import type { SignInReply } from '@hecang/domain/account/account.schema';
import type { Identity } from '@hecang/domain/account/identity.schema';
import { QUESTION_COUNT, RISK_LEVELS, type RiskLevel } from '@hecang/domain/account/risk.rules';
import { tradePasswordText } from '@hecang/domain/account/trade-proof.schema';
import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import { OneTimeCodes } from '@hecang/server/auth/one-time-codes';
import { TEST_TRADE_PASSWORD } from '../test-logins';
import { Caller } from './caller';
import type { Sandbox } from './sandbox';

/** A signed-in person, who acts through the same calls as the app. */
export class Investor extends Caller {
  readonly id: string;
  readonly tradePassword: string;

  constructor(
    app: Sandbox['app'],
    readonly session: SignInReply,
  ) {
    super(app, { authorization: `Bearer ${session.token}` });
    this.id = session.user.id;
    this.tradePassword = this.hashed(TEST_TRADE_PASSWORD);
  }

  /** The code is issued without an SMS, which leaves the number's resend limits untouched. */
  static async signIn({ app }: Pick<Sandbox, 'app'>, mobile: string): Promise<Investor> {
    const code = await app.get(OneTimeCodes).issue({ address: mobile, purpose: 'signIn' });
    const body = { mobile, code, deviceName: '测试登录' };
    return new Investor(app, await new Caller(app).post('/auth/verify', body));
  }

  hashed(digits: string): string {
    return hash('sha256', tradePasswordText(this.id, digits));
  }

  async openAccount(identity: Identity, riskLevel: RiskLevel): Promise<void> {
    const answers = Array<number>(QUESTION_COUNT).fill(RISK_LEVELS.indexOf(riskLevel));
    const { tradePassword } = this;
    this.session.user = await this.post('/accounts/open', { ...identity, answers, tradePassword });
  }

  /** A call that takes the trade password and an idempotency key. */
  trade<Reply>(url: string, body: object = {}, key: string = randomUUID()): Promise<Reply> {
    const { tradePassword } = this;
    return this.send('POST', url, { tradePassword, ...body }, { [IDEMPOTENCY_HEADER]: key });
  }
}
