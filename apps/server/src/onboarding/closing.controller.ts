import { closingCheckSchema, type ClosingCheck } from '@hecang/domain/account/profile.schema';
import { passwordProofSchema, type PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { CloseAccountUseCase } from './close-account.usecase';
import { listClosingObstacles } from './open-business.queries';

@SignedIn()
@Controller('accounts')
export class ClosingController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly closing: CloseAccountUseCase,
  ) {}

  @Get('closing-check')
  @Replies(closingCheckSchema)
  async checkClosing(@UserId() userId: string): Promise<ClosingCheck> {
    return { obstacles: await listClosingObstacles(this.db, userId, dateOf(this.clock.now())) };
  }

  @Post('close')
  @RepliesNothing()
  closeAccount(
    @UserId() userId: string,
    @Body({ schema: passwordProofSchema }) proof: PasswordProof,
  ): Promise<void> {
    return this.closing.execute(userId, proof);
  }
}
