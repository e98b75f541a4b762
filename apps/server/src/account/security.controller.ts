import {
  enrolmentSchema,
  passwordChangeSchema,
  passwordResetSchema,
  securityStateSchema,
  type Enrolment,
  type PasswordChange,
  type PasswordReset,
  type SecurityState,
} from '@hecang/domain/account/security.schema';
import { passwordProofSchema, type PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { codeSentSchema, type CodeSent } from '@hecang/domain/auth/auth.schema';
import { Body, Controller, Delete, Get, Ip, Post } from '@nestjs/common';
import { SendSmsCodeUseCase } from '../auth/send-sms-code.usecase';
import { CurrentSession, SignedIn, UserId } from '../auth/session.decorators';
import type { Session } from '../auth/token.queries';
import { readMobile } from '../auth/user.queries';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { ActiveInvestor } from './active-investor.guard';
import { ChangeTradePasswordUseCase } from './change-trade-password.usecase';
import { deleteDeviceSecret } from './device-secret.queries';
import { EnrolDeviceUseCase } from './enrol-device.usecase';
import { ResetTradePasswordUseCase } from './reset-trade-password.usecase';
import { readSecurityState } from './security-state.queries';

@Controller('security')
export class SecurityController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sendSmsCode: SendSmsCodeUseCase,
    private readonly change: ChangeTradePasswordUseCase,
    private readonly reset: ResetTradePasswordUseCase,
    private readonly enrol: EnrolDeviceUseCase,
  ) {}

  @Get()
  @SignedIn()
  @Replies(securityStateSchema)
  getSecurityState(@CurrentSession() session: Session): Promise<SecurityState> {
    return readSecurityState(this.db, session, this.clock.now());
  }

  @Post('password')
  @ActiveInvestor()
  @RepliesNothing()
  changeTradePassword(
    @UserId() userId: string,
    @Body({ schema: passwordChangeSchema }) request: PasswordChange,
  ): Promise<void> {
    return this.change.execute(userId, request);
  }

  @Post('password/code')
  @ActiveInvestor()
  @Replies(codeSentSchema)
  async sendResetCode(@UserId() userId: string, @Ip() ip: string): Promise<CodeSent> {
    return this.sendSmsCode.execute(await readMobile(this.db, userId), 'resetTradePassword', ip);
  }

  @Post('password/reset')
  @ActiveInvestor()
  @RepliesNothing()
  resetTradePassword(
    @CurrentSession() session: Session,
    @Body({ schema: passwordResetSchema }) request: PasswordReset,
  ): Promise<void> {
    return this.reset.execute(session, request);
  }

  @Post('device-secret')
  @ActiveInvestor()
  @Replies(enrolmentSchema)
  enrolDevice(
    @CurrentSession() session: Session,
    @Body({ schema: passwordProofSchema }) proof: PasswordProof,
  ): Promise<Enrolment> {
    return this.enrol.execute(session, proof);
  }

  @Delete('device-secret')
  @SignedIn()
  @RepliesNothing()
  revokeDeviceSecret(@CurrentSession() session: Session): Promise<void> {
    return deleteDeviceSecret(this.db, session);
  }
}
