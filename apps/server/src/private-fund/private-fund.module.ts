import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { NotificationModule } from '../notification/notification.module';
import { OrderModule } from '../order/order.module';
import { AccountClosingListener } from './account-closing.listener';
import { AdvanceSubscriptionsUseCase } from './advance-subscriptions.usecase';
import { ApplyForQualificationUseCase } from './apply-for-qualification.usecase';
import { CallBackController } from './call-back.controller';
import { PrivateManagerController } from './private-manager.controller';
import { QualificationReviewController } from './qualification-review.controller';
import { QualificationStatus } from './qualification-status';
import { QualificationController } from './qualification.controller';
import { RecordCallUseCase } from './record-call.usecase';
import { RequestSubscriptionUseCase } from './request-subscription.usecase';
import { ReviewApplicationUseCase } from './review-application.usecase';
import { SubscriptionProgress } from './subscription-progress';
import { SubscriptionController } from './subscription.controller';
import { WithdrawSubscriptionUseCase } from './withdraw-subscription.usecase';

@Module({
  imports: [CalendarModule, NotificationModule, AccountModule, OrderModule],
  controllers: [
    QualificationController,
    QualificationReviewController,
    PrivateManagerController,
    SubscriptionController,
    CallBackController,
  ],
  providers: [
    QualificationStatus,
    ApplyForQualificationUseCase,
    ReviewApplicationUseCase,
    AccountClosingListener,
    SubscriptionProgress,
    RequestSubscriptionUseCase,
    WithdrawSubscriptionUseCase,
    RecordCallUseCase,
    AdvanceSubscriptionsUseCase,
  ],
  exports: [AdvanceSubscriptionsUseCase],
})
export class PrivateFundModule {}
