import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { depositSchema, type Deposit } from '@hecang/domain/deposit/deposit.schema';
import {
  buyFixedIncomeSchema,
  fixedIncomeProductSchema,
  type BuyFixedIncomeRequest,
  type FixedIncomeProduct,
} from '@hecang/domain/deposit/fixed-income.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { orNotFound } from '../platform/http/refusal';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { BuyFixedIncomeUseCase } from './buy-fixed-income.usecase';
import { findDeposit } from './deposit.queries';
import { findProduct, listProducts } from './fixed-income.queries';

@Controller('fixed-income')
export class FixedIncomeController {
  constructor(
    private readonly db: Database,
    private readonly buy: BuyFixedIncomeUseCase,
  ) {}

  @Get()
  @Public()
  @Replies(pageSchema(fixedIncomeProductSchema))
  async listFixedIncome(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<FixedIncomeProduct>> {
    return pageById(await listProducts(this.db, 'onSale', cursor));
  }

  @Get(':id')
  @Public()
  @Replies(fixedIncomeProductSchema)
  async getFixedIncome(@IdParam() id: string): Promise<FixedIncomeProduct> {
    const product = await findProduct(this.db, id);
    // One that is off sale and has never sold is still a draft.
    const isPublic = product && (product.onSale || product.remaining !== product.quota);
    return orNotFound(isPublic ? product : undefined, '产品');
  }

  @Post(':id/buy')
  @ActiveInvestor()
  @Replies(depositSchema)
  async buyFixedIncome(
    @UserId() userId: string,
    @IdParam() id: string,
    @IdempotencyKey() key: string,
    @Body({ schema: buyFixedIncomeSchema }) body: BuyFixedIncomeRequest,
  ): Promise<Deposit> {
    const depositId = await this.buy.execute(id, { userId, key, body });
    return orNotFound(await findDeposit(this.db, userId, depositId), '理财');
  }
}
