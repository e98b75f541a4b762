import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CalendarModule } from '../calendar/calendar.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { NotificationModule } from '../notification/notification.module';
import { OrderModule } from '../order/order.module';
import { AutoFollowUseCase } from './auto-follow.usecase';
import { BuyPortfolioUseCase } from './buy-portfolio.usecase';
import { CancelTradeUseCase } from './cancel-trade.usecase';
import { ChartPortfolioUseCase } from './chart-portfolio.usecase';
import { FinishTradesUseCase } from './finish-trades.usecase';
import { FollowRebalanceUseCase } from './follow-rebalance.usecase';
import { Follows } from './follows';
import { ListVersionsUseCase } from './list-versions.usecase';
import { OwnPortfolioController } from './own-portfolio.controller';
import { PlaceTradesUseCase } from './place-trades.usecase';
import { PortfolioEditor } from './portfolio-editor';
import { PortfolioTradeController } from './portfolio-trade.controller';
import { PortfolioController } from './portfolio.controller';
import { PreviewRebalanceUseCase } from './preview-rebalance.usecase';
import { PublishVersionUseCase } from './publish-version.usecase';
import { ReadPortfolioUseCase } from './read-portfolio.usecase';
import { RebalanceReminders } from './rebalance-reminders';
import { Rebalances } from './rebalances';
import { SellPortfolioUseCase } from './sell-portfolio.usecase';
import { StaffInstitutionController } from './staff-institution.controller';
import { StaffPortfolioController } from './staff-portfolio.controller';
import { Stakes } from './stakes';
import { TrackRecords } from './track-records';

@Module({
  imports: [CalendarModule, NotificationModule, AccountModule, CatalogueModule, OrderModule],
  controllers: [
    PortfolioController,
    OwnPortfolioController,
    PortfolioTradeController,
    StaffInstitutionController,
    StaffPortfolioController,
  ],
  providers: [
    TrackRecords,
    ReadPortfolioUseCase,
    ChartPortfolioUseCase,
    ListVersionsUseCase,
    Follows,
    Stakes,
    PlaceTradesUseCase,
    BuyPortfolioUseCase,
    SellPortfolioUseCase,
    CancelTradeUseCase,
    FinishTradesUseCase,
    Rebalances,
    PreviewRebalanceUseCase,
    FollowRebalanceUseCase,
    AutoFollowUseCase,
    RebalanceReminders,
    PublishVersionUseCase,
    PortfolioEditor,
  ],
  exports: [AutoFollowUseCase, RebalanceReminders],
})
export class PortfolioModule {}
