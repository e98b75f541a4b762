import { randomUUID } from 'node:crypto';
import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  newsDraftSchema,
  newsQuerySchema,
  staffNewsItemSchema,
  type NewsDraft,
  type NewsQuery,
  type StaffNewsItem,
} from '@hecang/domain/news/news.schema';
import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { ListNewsUseCase } from './list-news.usecase';
import { STAFF_READER } from './news-page.queries';
import { findOrigin, setWithdrawn } from './news.queries';
import { SaveNewsUseCase } from './save-news.usecase';

@Staff('operations')
@Controller('staff/news')
export class StaffNewsController {
  constructor(
    private readonly clock: Clock,
    private readonly list: ListNewsUseCase,
    private readonly save: SaveNewsUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(staffNewsItemSchema))
  listNewsForStaff(
    @Query({ schema: newsQuerySchema }) query: NewsQuery,
  ): Promise<Page<StaffNewsItem>> {
    return this.list.execute(STAFF_READER, query);
  }

  @Post()
  @RepliesNothing()
  async publishNews(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: newsDraftSchema }) draft: NewsDraft,
  ): Promise<void> {
    const origin = { externalId: randomUUID(), publishedAt: this.clock.now().toISOString() };
    await staff.audited<string[]>(
      ([id]) => ({ action: '发布资讯', subject: `资讯 ${id}`, detail: draft.title }),
      (tx) => this.save.execute(tx, [{ ...draft, ...origin }]),
    );
  }

  @Put(':id')
  @RepliesNothing()
  async correctNews(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: newsDraftSchema }) draft: NewsDraft,
  ): Promise<void> {
    const note = { action: '修改资讯', subject: `资讯 ${id}`, detail: draft.title };
    await staff.audited(note, async (tx) =>
      this.save.execute(tx, [{ ...draft, ...orNotFound(await findOrigin(tx, id), '资讯') }]),
    );
  }

  @Post(':id/withdraw')
  @RepliesNothing()
  async withdrawNews(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    const note = { action: '下架资讯', subject: `资讯 ${id}`, detail: reason };
    await staff.audited(note, async (tx) => orNotFound(await setWithdrawn(tx, id, true), '资讯'));
  }

  @Post(':id/restore')
  @RepliesNothing()
  async restoreNews(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<void> {
    const note = { action: '恢复资讯', subject: `资讯 ${id}` };
    await staff.audited(note, async (tx) => orNotFound(await setWithdrawn(tx, id, false), '资讯'));
  }
}
