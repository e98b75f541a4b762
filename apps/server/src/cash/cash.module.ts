import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { MarketImportModule } from '../market-import/market-import.module';
import { NotificationModule } from '../notification/notification.module';
import { PaymentModule } from '../payment/payment.module';
import { CashMoveController } from './cash-move.controller';
import { CashYields } from './cash-yields';
import { CashController } from './cash.controller';
import { CreditCashIncomeUseCase } from './credit-cash-income.usecase';
import { FinishCashMovesUseCase } from './finish-cash-moves.usecase';
import { PaidIncomeListener } from './paid-income.listener';
import { PayDueWithdrawalsUseCase } from './pay-due-withdrawals.usecase';
import { ReadCashAccountUseCase } from './read-cash-account.usecase';
import { TopUpUseCase } from './top-up.usecase';
import { WithdrawUseCase } from './withdraw.usecase';

@Module({
  imports: [MarketImportModule, CalendarModule, NotificationModule, PaymentModule, AccountModule],
  controllers: [CashController, CashMoveController],
  providers: [
    CashYields,
    PaidIncomeListener,
    ReadCashAccountUseCase,
    TopUpUseCase,
    WithdrawUseCase,
    FinishCashMovesUseCase,
    CreditCashIncomeUseCase,
    PayDueWithdrawalsUseCase,
  ],
  exports: [ReadCashAccountUseCase, CreditCashIncomeUseCase, PayDueWithdrawalsUseCase],
})
export class CashModule {}
