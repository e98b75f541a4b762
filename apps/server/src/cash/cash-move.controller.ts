import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  cashMoveSchema,
  topUpSchema,
  withdrawSchema,
  type CashMove,
  type TopUpRequest,
  type WithdrawRequest,
} from '@hecang/domain/cash/cash.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { findMove, listMoves } from './cash-move.queries';
import { explainOutcome } from './cash-move.rules';
import { TopUpUseCase } from './top-up.usecase';
import { WithdrawUseCase } from './withdraw.usecase';

@Controller('cash')
export class CashMoveController {
  constructor(
    private readonly db: Database,
    private readonly topUp: TopUpUseCase,
    private readonly withdraw: WithdrawUseCase,
  ) {}

  @Post('top-up')
  @ActiveInvestor()
  @Replies(cashMoveSchema)
  async topUpCash(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: topUpSchema }) body: TopUpRequest,
  ): Promise<CashMove> {
    return this.unlessDeclined(userId, await this.topUp.execute({ userId, key, body }));
  }

  @Post('withdraw')
  @ActiveInvestor()
  @Replies(cashMoveSchema)
  async withdrawCash(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: withdrawSchema }) body: WithdrawRequest,
  ): Promise<CashMove> {
    return this.unlessDeclined(userId, await this.withdraw.execute({ userId, key, body }));
  }

  @Get('moves')
  @SignedIn()
  @Replies(pageSchema(cashMoveSchema))
  async listCashMoves(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<CashMove>> {
    return pageById(await listMoves(this.db, userId, cursor));
  }

  @Get('moves/:id')
  @SignedIn()
  @Replies(cashMoveSchema)
  async getCashMove(@UserId() userId: string, @IdParam() id: string): Promise<CashMove> {
    return orNotFound(await findMove(this.db, userId, id), '记录');
  }

  /** A decline is a refusal, so that the form shows its reason and keeps what was typed. */
  private async unlessDeclined(userId: string, id: string): Promise<CashMove> {
    const move = await this.getCashMove(userId, id);
    if (move.status === 'failed') throw new Refusal('BANK_DECLINED', explainOutcome(move).body);
    return move;
  }
}
