import { SMS_RESEND_SECONDS, type CodeSent } from '@hecang/domain/auth/auth.schema';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { withDeadline } from '../platform/deadline';
import { Refusal } from '../platform/http/refusal';
import { DAY_SECONDS, RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { SETTINGS, type Settings } from '../platform/settings';
import { CODE_MINUTES } from './one-time-code.queries';
import { OneTimeCodes } from './one-time-codes';
import { SmsGateway } from './sms-gateway.port';

const PURPOSE_NAMES = {
  signIn: '登录',
  resetTradePassword: '重置交易密码',
  changeMobile: '更换手机号',
};
export type SmsCodePurpose = keyof typeof PURPOSE_NAMES;

const SEND_DEADLINE_MS = 8_000;
const RESEND: RateLimit = {
  name: 'code-resend',
  times: 1,
  seconds: SMS_RESEND_SECONDS,
  reason: `验证码已发送，每 ${SMS_RESEND_SECONDS} 秒可获取一次`,
};
const PER_NUMBER: RateLimit = {
  name: 'codes-per-number',
  times: 10,
  seconds: DAY_SECONDS,
  reason: '获取验证码的次数已达今日上限，请明天再试',
};

@Injectable()
export class SendSmsCodeUseCase {
  private readonly perAddress: RateLimit;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly limiter: RateLimiter,
    private readonly codes: OneTimeCodes,
    private readonly sms: SmsGateway,
  ) {
    const times = settings.CODES_PER_ADDRESS_PER_DAY;
    this.perAddress = { ...PER_NUMBER, name: 'codes-per-address', times };
  }

  async execute(mobile: string, purpose: SmsCodePurpose, ip: string): Promise<CodeSent> {
    await this.limiter.consume(this.perAddress, ip);
    await this.limiter.consume(RESEND, purpose + mobile);
    await this.limiter.consume(PER_NUMBER, mobile);
    const code = await this.codes.issue({ address: mobile, purpose });
    const text = `【禾仓基金】验证码 ${code}，用于${PURPOSE_NAMES[purpose]}，${CODE_MINUTES} 分钟内有效，请勿告诉他人。`;
    try {
      await withDeadline(SEND_DEADLINE_MS, this.sms.send(mobile, text));
    } catch {
      // The gateway's own error may quote the message, and with it the code.
      Logger.error('The SMS gateway did not take a code', SendSmsCodeUseCase.name);
      await this.limiter.refund(RESEND, purpose + mobile);
      await this.limiter.refund(PER_NUMBER, mobile);
      throw new Refusal('SMS_UNAVAILABLE', '短信发送失败，请稍后重试', 503);
    }
    return { resendAfterSeconds: SMS_RESEND_SECONDS };
  }
}
