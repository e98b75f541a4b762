import {
  openAccountSchema,
  userSchema,
  type OpenAccountRequest,
  type User,
} from '@hecang/domain/account/account.schema';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { Replies } from '../platform/http/route.decorators';
import { OpenAccountUseCase } from './open-account.usecase';
import { readUser } from './user.queries';

@Controller()
export class OnboardingController {
  constructor(
    private readonly db: Database,
    private readonly opening: OpenAccountUseCase,
  ) {}

  @Get('me')
  @SignedIn()
  @Replies(userSchema)
  getMe(@UserId() userId: string): Promise<User> {
    return readUser(this.db, userId);
  }

  @Post('accounts/open')
  @SignedIn()
  @Replies(userSchema)
  async openAccount(
    @UserId() userId: string,
    @Body({ schema: openAccountSchema }) body: OpenAccountRequest,
  ): Promise<User> {
    await this.opening.execute(userId, body);
    return readUser(this.db, userId);
  }
}
