import {
  reminderRequestSchema,
  saleReminderSchema,
  type ReminderRequest,
  type SaleReminder,
} from '@hecang/domain/alert/alert.schema';
import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { FundCode, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { deleteSaleReminder, listSaleReminders } from './sale-reminder.queries';
import { SetSaleReminderUseCase } from './set-sale-reminder.usecase';

@Controller('sale-reminders')
export class SaleReminderController {
  constructor(
    private readonly db: Database,
    private readonly set: SetSaleReminderUseCase,
  ) {}

  @Get()
  @SignedIn()
  @Replies(pageSchema(saleReminderSchema))
  async listSaleReminders(@UserId() userId: string): Promise<Page<SaleReminder>> {
    return wholePage(await listSaleReminders(this.db, userId));
  }

  @Put(':code')
  @ActiveInvestor()
  @RepliesNothing()
  setSaleReminder(
    @UserId() userId: string,
    @FundCode() fundCode: string,
    @Body({ schema: reminderRequestSchema }) request: ReminderRequest,
  ): Promise<void> {
    return this.set.execute({ userId, fundCode }, request);
  }

  @Delete(':code')
  @SignedIn()
  @RepliesNothing()
  cancelSaleReminder(@UserId() userId: string, @FundCode() fundCode: string): Promise<void> {
    return deleteSaleReminder(this.db, { userId, fundCode });
  }
}
