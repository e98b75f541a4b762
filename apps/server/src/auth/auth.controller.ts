import {
  codeRequestSchema,
  codeSentSchema,
  type CodeRequest,
  type CodeSent,
} from '@hecang/domain/auth/auth.schema';
import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Public } from '../platform/http/access';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { deleteDevice } from './device.queries';
import { SendSmsCodeUseCase } from './send-sms-code.usecase';
import { CurrentSession, SignedIn } from './session.decorators';
import type { Session } from './token.queries';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly db: Database,
    private readonly sendSmsCode: SendSmsCodeUseCase,
  ) {}

  @Post('code')
  @Public()
  @Replies(codeSentSchema)
  sendSignInCode(
    @Body({ schema: codeRequestSchema }) { mobile }: CodeRequest,
    @Ip() ip: string,
  ): Promise<CodeSent> {
    return this.sendSmsCode.execute(mobile, 'signIn', ip);
  }

  @Post('sign-out')
  @SignedIn()
  @RepliesNothing()
  async signOut(@CurrentSession() session: Session): Promise<void> {
    await deleteDevice(this.db, session.userId, session.deviceId);
  }
}
