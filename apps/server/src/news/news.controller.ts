import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  articleSchema,
  newItemsQuerySchema,
  newItemsSchema,
  newsItemSchema,
  newsQuerySchema,
  type Article,
  type NewItems,
  type NewItemsQuery,
  type NewsItem,
  type NewsQuery,
} from '@hecang/domain/news/news.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { GuestOrSignedIn, UserId } from '../auth/session.decorators';
import { ListFundsUseCase } from '../catalogue/list-funds.usecase';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import { ListNewsUseCase } from './list-news.usecase';
import { countNewItems, findNews } from './news-page.queries';
import { readerOf } from './news-reader';

@GuestOrSignedIn()
@Controller('news')
export class NewsController {
  constructor(
    private readonly db: Database,
    private readonly list: ListNewsUseCase,
    private readonly listFunds: ListFundsUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(newsItemSchema))
  async listNews(
    @UserId() userId: string | undefined,
    @Query({ schema: newsQuerySchema }) query: NewsQuery,
  ): Promise<Page<NewsItem>> {
    return this.list.execute(await readerOf(this.db, userId), query);
  }

  @Get('new-items')
  @Replies(newItemsSchema)
  async countNewNews(
    @UserId() userId: string | undefined,
    @Query({ schema: newItemsQuerySchema }) query: NewItemsQuery,
  ): Promise<NewItems> {
    return countNewItems(this.db, await readerOf(this.db, userId), query);
  }

  @Get(':id')
  @Replies(articleSchema)
  async getArticle(@UserId() userId: string | undefined, @IdParam() id: string): Promise<Article> {
    const item = orNotFound(await findNews(this.db, await readerOf(this.db, userId), id), '资讯');
    const { items, quoteOf } = await this.listFunds.execute(userId, { codes: item.fundCodes });
    return { ...item, funds: items.map((fund) => ({ ...fund, ...quoteOf(fund) })) };
  }
}
