import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { NotificationModule } from '../notification/notification.module';
import { OrderModule } from '../order/order.module';
import { PaymentModule } from '../payment/payment.module';
import { CheckResumeRulesUseCase } from './check-resume-rules.usecase';
import { CreatePlanUseCase } from './create-plan.usecase';
import { EditPlanUseCase } from './edit-plan.usecase';
import { PlanAccountListener } from './plan-account.listener';
import { PlanChangeController } from './plan-change.controller';
import { PlanChanges } from './plan-changes';
import { PlanControls } from './plan-controls';
import { PlanOrderListener } from './plan-order.listener';
import { PlanController } from './plan.controller';
import { ReadPlanUseCase } from './read-plan.usecase';
import { RunPlansUseCase } from './run-plans.usecase';
import { WarnOfShortfallsUseCase } from './warn-of-shortfalls.usecase';

const shared = [RunPlansUseCase, CheckResumeRulesUseCase, WarnOfShortfallsUseCase];

@Module({
  imports: [CalendarModule, NotificationModule, PaymentModule, AccountModule, OrderModule],
  controllers: [PlanController, PlanChangeController],
  providers: [
    ...shared,
    PlanChanges,
    PlanControls,
    CreatePlanUseCase,
    EditPlanUseCase,
    ReadPlanUseCase,
    PlanOrderListener,
    PlanAccountListener,
  ],
  exports: shared,
})
export class PlanModule {}
