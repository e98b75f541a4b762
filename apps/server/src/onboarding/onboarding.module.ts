import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { PaymentModule } from '../payment/payment.module';
import { OnboardingController } from './onboarding.controller';
import { OpenAccountUseCase } from './open-account.usecase';
import { SignInController } from './sign-in.controller';

@Module({
  imports: [AuthModule, PaymentModule],
  controllers: [SignInController, OnboardingController],
  providers: [OpenAccountUseCase],
})
export class OnboardingModule {}
