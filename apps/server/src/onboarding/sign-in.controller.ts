import { signInReplySchema, type SignInReply } from '@hecang/domain/account/account.schema';
import {
  refreshRequestSchema,
  signInRequestSchema,
  type RefreshRequest,
  type SignInRequest,
} from '@hecang/domain/auth/auth.schema';
import { Body, Controller, Post } from '@nestjs/common';
import { RefreshTokensUseCase } from '../auth/refresh-tokens.usecase';
import { SignInUseCase } from '../auth/sign-in.usecase';
import { Database } from '../platform/database/database';
import { Public } from '../platform/http/access';
import { Replies } from '../platform/http/route.decorators';
import { readUser } from './user.queries';

@Public()
@Controller('auth')
export class SignInController {
  constructor(
    private readonly db: Database,
    private readonly signInWithCode: SignInUseCase,
    private readonly refresh: RefreshTokensUseCase,
  ) {}

  @Post('verify')
  @Replies(signInReplySchema)
  async signIn(@Body({ schema: signInRequestSchema }) body: SignInRequest): Promise<SignInReply> {
    const { userId, ...tokens } = await this.signInWithCode.execute(body);
    return { ...tokens, user: await readUser(this.db, userId) };
  }

  @Post('refresh')
  @Replies(signInReplySchema)
  async refreshTokens(
    @Body({ schema: refreshRequestSchema }) body: RefreshRequest,
  ): Promise<SignInReply> {
    const { userId, ...tokens } = await this.refresh.execute(body.refreshToken);
    return { ...tokens, user: await readUser(this.db, userId) };
  }
}
