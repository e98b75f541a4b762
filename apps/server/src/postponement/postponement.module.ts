import { Module } from '@nestjs/common';
import { NotificationModule } from '../notification/notification.module';
import { OrderModule } from '../order/order.module';
import { PostponeTradesUseCase } from './postpone-trades.usecase';

@Module({
  imports: [NotificationModule, OrderModule],
  providers: [PostponeTradesUseCase],
  exports: [PostponeTradesUseCase],
})
export class PostponementModule {}
