import { Module } from '@nestjs/common';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { ListNewsUseCase } from './list-news.usecase';
import { NewsController } from './news.controller';
import { SaveNewsUseCase } from './save-news.usecase';
import { StaffNewsController } from './staff-news.controller';

@Module({
  imports: [CatalogueModule],
  controllers: [NewsController, StaffNewsController],
  providers: [ListNewsUseCase, SaveNewsUseCase],
  exports: [SaveNewsUseCase],
})
export class NewsModule {}
