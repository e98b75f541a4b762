import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { AlertModule } from '../alert/alert.module';
import { AuthModule } from '../auth/auth.module';
import { CalendarModule } from '../calendar/calendar.module';
import { CashNeedModule } from '../cash-need/cash-need.module';
import { CashModule } from '../cash/cash.module';
import { DepositModule } from '../deposit/deposit.module';
import { MarketModule } from '../market/market.module';
import { PaymentModule } from '../payment/payment.module';
import { PlanModule } from '../plan/plan.module';
import { PrivateFundModule } from '../private-fund/private-fund.module';
import { PortfolioModule } from '../portfolio/portfolio.module';
import { PostponementModule } from '../postponement/postponement.module';
import { ReconciliationModule } from '../reconciliation/reconciliation.module';
import { SettlementModule } from '../settlement/settlement.module';
import { SupportModule } from '../support/support.module';
import { DaySteps } from './day-steps';
import { DayTicker } from './day-ticker';
import { NoteAwaitedIncomesUseCase } from './note-awaited-incomes.usecase';
import { RunDueUseCase } from './run-due.usecase';

@Module({
  imports: [
    CalendarModule,
    AuthModule,
    PaymentModule,
    AccountModule,
    MarketModule,
    CashModule,
    SettlementModule,
    PostponementModule,
    DepositModule,
    PortfolioModule,
    PrivateFundModule,
    PlanModule,
    AlertModule,
    SupportModule,
    CashNeedModule,
    ReconciliationModule,
  ],
  providers: [NoteAwaitedIncomesUseCase, DaySteps, RunDueUseCase, DayTicker],
  exports: [RunDueUseCase],
})
export class DayRunModule {}
