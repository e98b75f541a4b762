import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  managerProfileSchema,
  privateManagerSchema,
  type ManagerProfile,
  type PrivateManager,
} from '@hecang/domain/private-fund/manager.schema';
import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { audienceOf } from '../market/fund-visibility';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { findManager, listManagers, saveProfile } from './manager.queries';

@Controller()
export class PrivateManagerController {
  constructor(private readonly db: Database) {}

  @Get('hnw/managers')
  @SignedIn()
  @Replies(pageSchema(privateManagerSchema))
  async listPrivateManagers(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PrivateManager>> {
    await this.requireQualified(userId);
    return this.listAllPrivateManagers(query);
  }

  @Get('hnw/managers/:id')
  @SignedIn()
  @Replies(privateManagerSchema)
  async getPrivateManager(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PrivateManager> {
    await this.requireQualified(userId);
    return orNotFound(await findManager(this.db, id), '管理人');
  }

  @Get('staff/hnw/managers')
  @Staff('operations')
  @Replies(pageSchema(privateManagerSchema))
  async listAllPrivateManagers(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<PrivateManager>> {
    return pageById(await listManagers(this.db, cursor));
  }

  @Put('staff/hnw/managers/:id')
  @Staff('operations')
  @RepliesNothing()
  async describePrivateManager(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: managerProfileSchema }) profile: ManagerProfile,
  ): Promise<void> {
    const { name } = orNotFound(await findManager(this.db, id), '管理人');
    const note = { action: '修改私募管理人简介', subject: name };
    await staff.audited(note, (tx) => saveProfile(tx, id, profile));
  }

  private async requireQualified(userId: string): Promise<void> {
    if ((await audienceOf(this.db, userId)) !== 'qualified') {
      throw new Refusal('QUALIFICATION_REQUIRED', '请先完成合格投资者认证', 403);
    }
  }
}
