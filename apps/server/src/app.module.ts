import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AlertModule } from './alert/alert.module';
import { AuthModule } from './auth/auth.module';
import { BacktestModule } from './backtest/backtest.module';
import { CalendarModule } from './calendar/calendar.module';
import { CashNeedModule } from './cash-need/cash-need.module';
import { CashModule } from './cash/cash.module';
import { CatalogueModule } from './catalogue/catalogue.module';
import { CommunityModule } from './community/community.module';
import { DayRunModule } from './day-run/day-run.module';
import { FeedModule } from './feed/feed.module';
import { DepositModule } from './deposit/deposit.module';
import { HoldingModule } from './holding/holding.module';
import { InsightModule } from './insight/insight.module';
import { MarketImportModule } from './market-import/market-import.module';
import { MarketModule } from './market/market.module';
import { LiveModule } from './live/live.module';
import { NewsModule } from './news/news.module';
import { NotificationModule } from './notification/notification.module';
import { InvestorCareModule } from './onboarding/investor-care.module';
import { OnboardingModule } from './onboarding/onboarding.module';
import { OrderModule } from './order/order.module';
import { OverviewModule } from './overview/overview.module';
import { PaymentModule } from './payment/payment.module';
import { PlanModule } from './plan/plan.module';
import { PlatformModule } from './platform/platform.module';
import { PrivateFundModule } from './private-fund/private-fund.module';
import { PortfolioModule } from './portfolio/portfolio.module';
import { PostponementModule } from './postponement/postponement.module';
import { ReconciliationModule } from './reconciliation/reconciliation.module';
import { SettlementModule } from './settlement/settlement.module';
import { StaffModule } from './staff/staff.module';
import { StatementModule } from './statement/statement.module';
import { SupportModule } from './support/support.module';
import { WatchlistModule } from './watchlist/watchlist.module';

@Module({
  imports: [
    PlatformModule,
    CalendarModule,
    AuthModule,
    StaffModule,
    LiveModule,
    NotificationModule,
    PaymentModule,
    AccountModule,
    MarketModule,
    MarketImportModule,
    CatalogueModule,
    CashModule,
    HoldingModule,
    OrderModule,
    SettlementModule,
    PostponementModule,
    DepositModule,
    PortfolioModule,
    PrivateFundModule,
    PlanModule,
    BacktestModule,
    AlertModule,
    WatchlistModule,
    SupportModule,
    NewsModule,
    CommunityModule,
    FeedModule,
    OnboardingModule,
    InvestorCareModule,
    CashNeedModule,
    ReconciliationModule,
    DayRunModule,
    InsightModule,
    StatementModule,
    OverviewModule,
  ],
})
export class AppModule {}
