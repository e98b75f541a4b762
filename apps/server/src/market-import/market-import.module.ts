import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { MarketModule } from '../market/market.module';
import { AnnounceMarketChangeUseCase } from './announce-market-change.usecase';
import { DistributionsChangedEvent } from './distributions-changed.event';
import { ImportMarketFileUseCase } from './import-market-file.usecase';
import { IncomesChangedEvent } from './incomes-changed.event';
import { NavsChangedEvent } from './navs-changed.event';
import { ChangeFundSettingsUseCase } from './office/change-fund-settings.usecase';
import { ClosureController } from './office/closure.controller';
import { FlaggedNavController } from './office/flagged-nav.controller';
import { ManagedFundController } from './office/managed-fund.controller';
import { MarketFileController } from './office/market-file.controller';
import { ReviewNavUseCase } from './office/review-nav.usecase';

const shared = [
  ImportMarketFileUseCase,
  NavsChangedEvent,
  DistributionsChangedEvent,
  IncomesChangedEvent,
];

@Module({
  imports: [CalendarModule, MarketModule],
  controllers: [
    MarketFileController,
    ManagedFundController,
    FlaggedNavController,
    ClosureController,
  ],
  providers: [...shared, AnnounceMarketChangeUseCase, ChangeFundSettingsUseCase, ReviewNavUseCase],
  exports: shared,
})
export class MarketImportModule {}
