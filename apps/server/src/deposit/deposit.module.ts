import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { NotificationModule } from '../notification/notification.module';
import { BuyFixedIncomeUseCase } from './buy-fixed-income.usecase';
import { BuyTermUseCase } from './buy-term.usecase';
import { DepositController } from './deposit.controller';
import { FixedIncomeController } from './fixed-income.controller';
import { MatureDepositsUseCase } from './mature-deposits.usecase';
import { OpenDepositUseCase } from './open-deposit.usecase';
import { SaveFixedIncomeUseCase } from './save-fixed-income.usecase';
import { StaffDepositController } from './staff-deposit.controller';

@Module({
  imports: [NotificationModule, AccountModule],
  controllers: [DepositController, FixedIncomeController, StaffDepositController],
  providers: [
    OpenDepositUseCase,
    BuyTermUseCase,
    BuyFixedIncomeUseCase,
    MatureDepositsUseCase,
    SaveFixedIncomeUseCase,
  ],
  exports: [MatureDepositsUseCase],
})
export class DepositModule {}
