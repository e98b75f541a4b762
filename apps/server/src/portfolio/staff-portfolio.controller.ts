import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  managedPortfolioSchema,
  newPortfolioSchema,
  newVersionSchema,
  portfolioSettingsSchema,
  type ManagedPortfolio,
  type NewPortfolio,
  type NewVersion,
  type PortfolioSettings,
} from '@hecang/domain/portfolio/publishing.schema';
import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { IdParam, Replies } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { PortfolioEditor } from './portfolio-editor';
import { listManagedPortfolios } from './portfolio.queries';

@Controller('staff/portfolios')
@Staff('operations')
export class StaffPortfolioController {
  constructor(
    private readonly db: Database,
    private readonly editor: PortfolioEditor,
  ) {}

  @Get()
  @Replies(pageSchema(managedPortfolioSchema))
  async listManagedPortfolios(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<ManagedPortfolio>> {
    return pageById(await listManagedPortfolios(this.db, cursor));
  }

  @Post()
  @Replies(managedPortfolioSchema)
  addPortfolio(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: newPortfolioSchema }) body: NewPortfolio,
  ): Promise<ManagedPortfolio> {
    return this.editor.add(staff, body);
  }

  @Put(':id')
  @Replies(managedPortfolioSchema)
  changePortfolio(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: portfolioSettingsSchema }) body: PortfolioSettings,
  ): Promise<ManagedPortfolio> {
    return this.editor.change(staff, id, body);
  }

  @Post(':id/versions')
  @Replies(managedPortfolioSchema)
  publishPortfolioVersion(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: newVersionSchema }) body: NewVersion,
  ): Promise<ManagedPortfolio> {
    return this.editor.publish(staff, id, body);
  }
}
