import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { MarketImportModule } from '../market-import/market-import.module';
import { NotificationModule } from '../notification/notification.module';
import { PaymentModule } from '../payment/payment.module';
import { ApplyBankAnswersUseCase } from './apply-bank-answers.usecase';
import { CancelOrderUseCase } from './cancel-order.usecase';
import { ChangeOrdersUseCase } from './change-orders.usecase';
import { OrderController } from './order.controller';
import { OrdersFinishedEvent } from './orders-finished.event';
import { PlaceOrdersUseCase } from './place-orders.usecase';
import { PricedNavListener } from './priced-nav.listener';
import { SubmitOrderUseCase } from './submit-order.usecase';
import { TradingScreens } from './trading-screens';

const shared = [
  CancelOrderUseCase,
  PlaceOrdersUseCase,
  ChangeOrdersUseCase,
  OrdersFinishedEvent,
  TradingScreens,
];

@Module({
  imports: [MarketImportModule, CalendarModule, NotificationModule, PaymentModule, AccountModule],
  controllers: [OrderController],
  providers: [...shared, PricedNavListener, SubmitOrderUseCase, ApplyBankAnswersUseCase],
  exports: shared,
})
export class OrderModule {}
