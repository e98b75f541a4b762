import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { NotificationModule } from '../notification/notification.module';
import { BoardController } from './board.controller';
import { CompanyAccounts } from './company-accounts';
import { DeletePostUseCase } from './delete-post.usecase';
import { LikePostUseCase } from './like-post.usecase';
import { ListedCompanyController } from './listed-company.controller';
import { Moderation } from './moderation';
import { ModerationController } from './moderation.controller';
import { PostController } from './post.controller';
import { PublishPostUseCase } from './publish-post.usecase';
import { ReadBoardUseCase } from './read-board.usecase';
import { ReportPostUseCase } from './report-post.usecase';
import { SearchBoardsUseCase } from './search-boards.usecase';

@Module({
  imports: [AccountModule, CatalogueModule, NotificationModule],
  controllers: [BoardController, PostController, ModerationController, ListedCompanyController],
  providers: [
    SearchBoardsUseCase,
    ReadBoardUseCase,
    PublishPostUseCase,
    LikePostUseCase,
    ReportPostUseCase,
    DeletePostUseCase,
    Moderation,
    CompanyAccounts,
  ],
})
export class CommunityModule {}
