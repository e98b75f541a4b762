import {
  assessmentRequestSchema,
  userSchema,
  type AssessmentRequest,
  type User,
} from '@hecang/domain/account/account.schema';
import {
  mobileChangeSchema,
  nicknameRequestSchema,
  type MobileChange,
  type NicknameRequest,
} from '@hecang/domain/account/profile.schema';
import {
  codeRequestSchema,
  codeSentSchema,
  type CodeRequest,
  type CodeSent,
} from '@hecang/domain/auth/auth.schema';
import { Body, Controller, Ip, Post, Put } from '@nestjs/common';
import { findAccount } from '../account/account.queries';
import { refuseFrozen } from '../account/account.rules';
import { ActiveInvestor } from '../account/active-investor.guard';
import { RetakeAssessmentUseCase } from '../account/retake-assessment.usecase';
import { SendSmsCodeUseCase } from '../auth/send-sms-code.usecase';
import { CurrentSession, SignedIn, UserId } from '../auth/session.decorators';
import type { Session } from '../auth/token.queries';
import { setNickname } from '../auth/user.queries';
import { Database } from '../platform/database/database';
import { Replies } from '../platform/http/route.decorators';
import { ChangeMobileUseCase } from './change-mobile.usecase';
import { readUser } from './user.queries';

@Controller('me')
export class ProfileController {
  constructor(
    private readonly db: Database,
    private readonly sendSmsCode: SendSmsCodeUseCase,
    private readonly retake: RetakeAssessmentUseCase,
    private readonly mobileChange: ChangeMobileUseCase,
  ) {}

  @Put('nickname')
  @SignedIn()
  @Replies(userSchema)
  async changeNickname(
    @UserId() userId: string,
    @Body({ schema: nicknameRequestSchema }) { nickname }: NicknameRequest,
  ): Promise<User> {
    refuseFrozen(await findAccount(this.db, userId));
    await setNickname(this.db, userId, nickname);
    return readUser(this.db, userId);
  }

  @Post('assessment')
  @ActiveInvestor()
  @Replies(userSchema)
  async retakeAssessment(
    @UserId() userId: string,
    @Body({ schema: assessmentRequestSchema }) { answers }: AssessmentRequest,
  ): Promise<User> {
    await this.retake.execute(userId, answers);
    return readUser(this.db, userId);
  }

  @Post('mobile/code')
  @ActiveInvestor()
  @Replies(codeSentSchema)
  sendNewMobileCode(
    @Body({ schema: codeRequestSchema }) { mobile }: CodeRequest,
    @Ip() ip: string,
  ): Promise<CodeSent> {
    return this.sendSmsCode.execute(mobile, 'changeMobile', ip);
  }

  @Post('mobile')
  @ActiveInvestor()
  @Replies(userSchema)
  async changeMobile(
    @CurrentSession() session: Session,
    @Body({ schema: mobileChangeSchema }) request: MobileChange,
  ): Promise<User> {
    await this.mobileChange.execute(session, request);
    return readUser(this.db, session.userId);
  }
}
