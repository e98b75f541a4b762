import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { NotificationModule } from '../notification/notification.module';
import { PaymentModule } from '../payment/payment.module';
import { FreezeAccountUseCase } from './freeze-account.usecase';
import { InvestorCareController } from './investor-care.controller';
import { InvestorRecordController } from './investor-record.controller';
import { OnboardingModule } from './onboarding.module';
import { RebindMobileUseCase } from './rebind-mobile.usecase';
import { SearchInvestorsUseCase } from './search-investors.usecase';

/** What staff can see of an investor's account, and do to it. */
@Module({
  imports: [NotificationModule, PaymentModule, AccountModule, OnboardingModule],
  controllers: [InvestorRecordController, InvestorCareController],
  providers: [SearchInvestorsUseCase, FreezeAccountUseCase, RebindMobileUseCase],
})
export class InvestorCareModule {}
