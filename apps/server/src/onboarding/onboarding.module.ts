import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { AuthModule } from '../auth/auth.module';
import { PaymentModule } from '../payment/payment.module';
import { CardInUseListener } from './card-in-use.listener';
import { ChangeMobileUseCase } from './change-mobile.usecase';
import { CloseAccountUseCase } from './close-account.usecase';
import { ClosingController } from './closing.controller';
import { OnboardingController } from './onboarding.controller';
import { OpenAccountUseCase } from './open-account.usecase';
import { ProfileController } from './profile.controller';
import { Registrations } from './registrations';
import { SignInController } from './sign-in.controller';

@Module({
  imports: [AuthModule, PaymentModule, AccountModule],
  controllers: [SignInController, OnboardingController, ProfileController, ClosingController],
  providers: [
    OpenAccountUseCase,
    ChangeMobileUseCase,
    CloseAccountUseCase,
    CardInUseListener,
    Registrations,
  ],
  exports: [Registrations],
})
export class OnboardingModule {}
