import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { AnnounceMarketChangeUseCase } from './announce-market-change.usecase';
import { ImportMarketFileUseCase } from './import-market-file.usecase';
import { NavsChangedEvent } from './navs-changed.event';

@Module({
  imports: [CalendarModule],
  providers: [AnnounceMarketChangeUseCase, ImportMarketFileUseCase, NavsChangedEvent],
  exports: [ImportMarketFileUseCase, NavsChangedEvent],
})
export class MarketImportModule {}
