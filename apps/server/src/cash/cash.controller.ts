import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  statementLineSchema,
  statementQuerySchema,
  type StatementLine,
  type StatementQuery,
} from '@hecang/domain/cash/cash-statement.schema';
import {
  cashYieldQuerySchema,
  cashYieldSchema,
  type CashYield,
  type CashYieldQuery,
} from '@hecang/domain/cash/cash-yield.schema';
import { cashAccountSchema, type CashAccount } from '@hecang/domain/cash/cash.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { pageById, wholePage } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { Replies } from '../platform/http/route.decorators';
import { listStatementLines } from './cash-statement.queries';
import { CashYields } from './cash-yields';
import { ReadCashAccountUseCase } from './read-cash-account.usecase';

const DAYS = { month: 31, year: 365 };

@Controller('cash')
export class CashController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly readCashAccount: ReadCashAccountUseCase,
    private readonly yields: CashYields,
  ) {}

  @Get()
  @SignedIn()
  @Replies(cashAccountSchema)
  getCash(@UserId() userId: string): Promise<CashAccount> {
    return this.readCashAccount.execute(userId);
  }

  @Get('statement')
  @SignedIn()
  @Replies(pageSchema(statementLineSchema))
  async listCashStatement(
    @UserId() userId: string,
    @Query({ schema: statementQuerySchema }) query: StatementQuery,
  ): Promise<Page<StatementLine>> {
    return pageById(await listStatementLines(this.db, userId, query));
  }

  @Get('yields')
  @Public()
  @Replies(pageSchema(cashYieldSchema))
  async listCashYields(
    @Query({ schema: cashYieldQuerySchema }) { period }: CashYieldQuery,
  ): Promise<Page<CashYield>> {
    return wholePage(await this.yields.latest(DAYS[period], this.calendar.today()));
  }
}
