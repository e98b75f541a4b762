import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { oldestFreshNavDate, reasonNotBuyable } from '@hecang/domain/fund/fund-terms.rules';
import {
  fundSettingsSchema,
  managedFundQuerySchema,
  managedFundSchema,
  type FundSettings,
  type ManagedFund,
  type ManagedFundQuery,
} from '@hecang/domain/market-import/fund-settings.schema';
import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { Calendar } from '../../calendar/calendar';
import { findFundTerms } from '../../market/fund-terms.queries';
import { Database } from '../../platform/database/database';
import { Replies, RepliesNothing, FundCode } from '../../platform/http/route.decorators';
import type { StaffActor } from '../../staff/staff-actor';
import { CurrentStaff, Staff } from '../../staff/staff.decorators';
import { ChangeFundSettingsUseCase } from './change-fund-settings.usecase';
import { searchFunds } from './managed-fund.queries';

@Controller('staff/funds')
@Staff('operations')
export class ManagedFundController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly changeSettings: ChangeFundSettingsUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(managedFundSchema))
  async listManagedFunds(
    @Query({ schema: managedFundQuerySchema }) query: ManagedFundQuery,
  ): Promise<Page<ManagedFund>> {
    const today = this.calendar.today();
    const freshSince = oldestFreshNavDate(this.calendar.trading, today);
    const page = await searchFunds(this.db, query);
    const codes = page.items.map(({ code }) => code);
    const terms = await findFundTerms(this.db, codes, today);
    const items = page.items.flatMap((match) => {
      const fund = terms.get(match.code);
      return fund
        ? { ...fund, ...match, reasonNotBuyable: reasonNotBuyable(fund, freshSince) }
        : [];
    });
    return { ...page, items };
  }

  @Put(':code')
  @RepliesNothing()
  async changeFundSettings(
    @CurrentStaff() staff: StaffActor,
    @FundCode() code: string,
    @Body({ schema: fundSettingsSchema }) settings: FundSettings,
  ): Promise<void> {
    await staff.audited(
      (detail: string) => ({ action: '修改基金', subject: `基金 ${code}`, detail }),
      (tx) => this.changeSettings.execute(tx, code, settings),
    );
  }
}
