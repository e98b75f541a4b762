import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { NotificationModule } from '../notification/notification.module';
import { PaymentModule } from '../payment/payment.module';
import { AccountClosingEvent } from './account-closing.event';
import { AddCardUseCase } from './add-card.usecase';
import { AgreementController } from './agreement.controller';
import { CardChangeController } from './card-change.controller';
import { ChangeTradePasswordUseCase } from './change-trade-password.usecase';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { ChooseMainCardUseCase } from './choose-main-card.usecase';
import { EnrolDeviceUseCase } from './enrol-device.usecase';
import { RemindOfAssessmentsUseCase } from './remind-of-assessments.usecase';
import { RemoveCardUseCase } from './remove-card.usecase';
import { ResetTradePasswordUseCase } from './reset-trade-password.usecase';
import { RetakeAssessmentUseCase } from './retake-assessment.usecase';
import { RunTradeUseCase } from './run-trade.usecase';
import { SecurityChanges } from './security-changes';
import { SecurityController } from './security.controller';

const shared = [
  CheckTradeProofUseCase,
  RunTradeUseCase,
  SecurityChanges,
  RetakeAssessmentUseCase,
  RemindOfAssessmentsUseCase,
  AccountClosingEvent,
];

@Module({
  imports: [AuthModule, NotificationModule, PaymentModule],
  controllers: [AgreementController, CardChangeController, SecurityController],
  providers: [
    ...shared,
    AddCardUseCase,
    RemoveCardUseCase,
    ChooseMainCardUseCase,
    ChangeTradePasswordUseCase,
    ResetTradePasswordUseCase,
    EnrolDeviceUseCase,
  ],
  exports: shared,
})
export class AccountModule {}
