import {
  alertedFundSchema,
  alertSettingsSchema,
  type AlertedFund,
  type AlertSettings,
} from '@hecang/domain/alert/alert.schema';
import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { wholePage } from '../platform/database/page';
import { FundCode, Replies } from '../platform/http/route.decorators';
import { ListAlertsUseCase } from './list-alerts.usecase';
import { SetAlertsUseCase } from './set-alerts.usecase';

@SignedIn()
@Controller('alerts')
export class AlertController {
  constructor(
    private readonly list: ListAlertsUseCase,
    private readonly set: SetAlertsUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(alertedFundSchema))
  async listAlerts(@UserId() userId: string): Promise<Page<AlertedFund>> {
    return wholePage(await this.list.execute(userId));
  }

  @Put(':code')
  @Replies(pageSchema(alertedFundSchema))
  async setAlerts(
    @UserId() userId: string,
    @FundCode() fundCode: string,
    @Body({ schema: alertSettingsSchema }) { alerts }: AlertSettings,
  ): Promise<Page<AlertedFund>> {
    await this.set.execute({ userId, fundCode }, alerts);
    return this.listAlerts(userId);
  }
}
