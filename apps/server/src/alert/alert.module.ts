import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { NotificationModule } from '../notification/notification.module';
import { AccountClosingListener } from './account-closing.listener';
import { AlertController } from './alert.controller';
import { FireAlertsUseCase } from './fire-alerts.usecase';
import { ListAlertsUseCase } from './list-alerts.usecase';
import { SaleReminderController } from './sale-reminder.controller';
import { SendSaleRemindersUseCase } from './send-sale-reminders.usecase';
import { SetAlertsUseCase } from './set-alerts.usecase';
import { SetSaleReminderUseCase } from './set-sale-reminder.usecase';

@Module({
  imports: [CalendarModule, NotificationModule, AccountModule, CatalogueModule],
  controllers: [AlertController, SaleReminderController],
  providers: [
    ListAlertsUseCase,
    SetAlertsUseCase,
    FireAlertsUseCase,
    SetSaleReminderUseCase,
    SendSaleRemindersUseCase,
    AccountClosingListener,
  ],
  exports: [FireAlertsUseCase, SendSaleRemindersUseCase],
})
export class AlertModule {}
