import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { rateText, TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import {
  fixedIncomeProductSchema,
  saveFixedIncomeSchema,
  type FixedIncomeProduct,
  type SaveFixedIncomeRequest,
} from '@hecang/domain/deposit/fixed-income.schema';
import {
  saveTermRatesSchema,
  type SaveTermRatesRequest,
} from '@hecang/domain/deposit/term-rate.schema';
import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { LiveEvents } from '../platform/live-events';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { listProducts } from './fixed-income.queries';
import { SaveFixedIncomeUseCase } from './save-fixed-income.usecase';
import { replaceTermRates } from './term-rate.queries';

@Controller('staff')
@Staff('operations')
export class StaffDepositController {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
    private readonly saveFixedIncome: SaveFixedIncomeUseCase,
  ) {}

  @Put('term-rates')
  @RepliesNothing()
  saveTermRates(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: saveTermRatesSchema }) { bands }: SaveTermRatesRequest,
  ): Promise<void> {
    const detail = bands.map((band) => `${band.fromDays} 天起 ${rateText(band.rate)}`).join('，');
    return staff.audited({ action: '调整利率', subject: TERM_PRODUCT.name, detail }, async (tx) => {
      await replaceTermRates(tx, bands);
      await this.live.toEveryone(tx, '/terms/rates');
    });
  }

  @Get('fixed-income')
  @Replies(pageSchema(fixedIncomeProductSchema))
  async listAllFixedIncome(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<FixedIncomeProduct>> {
    return pageById(await listProducts(this.db, 'all', cursor));
  }

  @Post('fixed-income')
  @Replies(fixedIncomeProductSchema)
  addFixedIncome(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: saveFixedIncomeSchema }) body: SaveFixedIncomeRequest,
  ): Promise<FixedIncomeProduct> {
    return this.saveFixedIncome.execute(staff, body);
  }

  @Put('fixed-income/:id')
  @Replies(fixedIncomeProductSchema)
  changeFixedIncome(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: saveFixedIncomeSchema }) body: SaveFixedIncomeRequest,
  ): Promise<FixedIncomeProduct> {
    return this.saveFixedIncome.execute(staff, body, id);
  }
}
