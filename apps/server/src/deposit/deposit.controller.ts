import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  buyTermSchema,
  depositQuerySchema,
  depositSchema,
  depositTotalsSchema,
  type BuyTermRequest,
  type Deposit,
  type DepositQuery,
  type DepositTotals,
} from '@hecang/domain/deposit/deposit.schema';
import { termRateSchema, type TermRate } from '@hecang/domain/deposit/term-rate.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById, wholePage } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { orNotFound } from '../platform/http/refusal';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { BuyTermUseCase } from './buy-term.usecase';
import { findDeposit, findDepositTotals, listDeposits } from './deposit.queries';
import { listTermRates } from './term-rate.queries';

@Controller('terms')
export class DepositController {
  constructor(
    private readonly db: Database,
    private readonly buy: BuyTermUseCase,
  ) {}

  @Get('rates')
  @Public()
  @Replies(pageSchema(termRateSchema))
  async listTermRates(): Promise<Page<TermRate>> {
    return wholePage(await listTermRates(this.db));
  }

  @Post()
  @ActiveInvestor()
  @Replies(depositSchema)
  async buyTerm(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: buyTermSchema }) body: BuyTermRequest,
  ): Promise<Deposit> {
    return this.getDeposit(userId, await this.buy.execute({ userId, key, body }));
  }

  @Get()
  @SignedIn()
  @Replies(pageSchema(depositSchema))
  async listDeposits(
    @UserId() userId: string,
    @Query({ schema: depositQuerySchema }) query: DepositQuery,
  ): Promise<Page<Deposit>> {
    return pageById(await listDeposits(this.db, userId, query));
  }

  @Get('totals')
  @SignedIn()
  @Replies(depositTotalsSchema)
  getDepositTotals(@UserId() userId: string): Promise<DepositTotals> {
    return findDepositTotals(this.db, userId);
  }

  @Get(':id')
  @SignedIn()
  @Replies(depositSchema)
  async getDeposit(@UserId() userId: string, @IdParam() id: string): Promise<Deposit> {
    return orNotFound(await findDeposit(this.db, userId, id), '理财');
  }
}
