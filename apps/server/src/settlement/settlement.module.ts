import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { MarketImportModule } from '../market-import/market-import.module';
import { NotificationModule } from '../notification/notification.module';
import { OrderModule } from '../order/order.module';
import { PaymentModule } from '../payment/payment.module';
import { PayRedemptionsUseCase } from './pay-redemptions.usecase';
import { SettleDayUseCase } from './settle-day.usecase';
import { SettleInvestorsUseCase } from './settle-investors.usecase';
import { SettledDayListener } from './settled-day.listener';

@Module({
  imports: [MarketImportModule, CalendarModule, NotificationModule, PaymentModule, OrderModule],
  providers: [SettledDayListener, SettleInvestorsUseCase, SettleDayUseCase, PayRedemptionsUseCase],
  exports: [SettleDayUseCase, PayRedemptionsUseCase],
})
export class SettlementModule {}
