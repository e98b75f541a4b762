import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  distributionsQuerySchema,
  dividendChoiceSchema,
  holdingDetailSchema,
  holdingQuerySchema,
  holdingSchema,
  holdingsQuerySchema,
  receivedDistributionSchema,
  type DistributionsQuery,
  type DividendChoice,
  type Holding,
  type HoldingDetail,
  type HoldingQuery,
  type HoldingsQuery,
  type ReceivedDistribution,
} from '@hecang/domain/holding/holding.schema';
import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import Big from 'big.js';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { pageById, wholePage } from '../platform/database/page';
import { FundCode, Replies } from '../platform/http/route.decorators';
import { listHoldings, updateDividendMode } from './holding.queries';
import { ReadHoldingUseCase } from './read-holding.usecase';
import { listReceivedDistributions } from './unit-entry.queries';
import { valueHoldings } from './value-holdings';

@Controller('holdings')
export class HoldingController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly readHolding: ReadHoldingUseCase,
  ) {}

  @Get()
  @SignedIn()
  @Replies(pageSchema(holdingSchema))
  async listHoldings(
    @UserId() userId: string,
    @Query({ schema: holdingsQuerySchema }) { status }: HoldingsQuery,
  ): Promise<Page<Holding>> {
    const all = await listHoldings(this.db, userId);
    const wanted = all.filter(({ units }) => Big(units).eq(0) === (status === 'sold'));
    return wholePage(await valueHoldings(this.db, wanted, this.calendar.today()));
  }

  @Get(':code')
  @SignedIn()
  @Replies(holdingDetailSchema)
  getHolding(
    @UserId() userId: string,
    @FundCode() fundCode: string,
    @Query({ schema: holdingQuerySchema }) { portfolioId }: HoldingQuery,
  ): Promise<HoldingDetail> {
    return this.readHolding.execute({ userId, fundCode, portfolioId: portfolioId ?? null });
  }

  @Get(':code/distributions')
  @SignedIn()
  @Replies(pageSchema(receivedDistributionSchema))
  async listReceivedDistributions(
    @UserId() userId: string,
    @FundCode() fundCode: string,
    @Query({ schema: distributionsQuerySchema }) { portfolioId, cursor }: DistributionsQuery,
  ): Promise<Page<ReceivedDistribution>> {
    const key = { userId, fundCode, portfolioId: portfolioId ?? null };
    return pageById(await listReceivedDistributions(this.db, key, cursor));
  }

  @Put(':code/dividend-mode')
  @ActiveInvestor()
  @Replies(holdingDetailSchema)
  async chooseDividendMode(
    @UserId() userId: string,
    @FundCode() fundCode: string,
    @Query({ schema: holdingQuerySchema }) { portfolioId }: HoldingQuery,
    @Body({ schema: dividendChoiceSchema }) { dividendMode }: DividendChoice,
  ): Promise<HoldingDetail> {
    const key = { userId, fundCode, portfolioId: portfolioId ?? null };
    await updateDividendMode(this.db, key, dividendMode);
    return this.readHolding.execute(key);
  }
}
