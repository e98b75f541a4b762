import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { assetsSchema, type Assets } from '@hecang/domain/insight/assets.schema';
import {
  assetPointSchema,
  periodQuerySchema,
  type AssetPoint,
  type PeriodQuery,
} from '@hecang/domain/insight/profit.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { wholePage } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import { ChartAssetsUseCase } from './chart-assets.usecase';
import { ReadAssetsUseCase } from './read-assets.usecase';

@Controller('assets')
export class AssetsController {
  constructor(
    private readonly readAssets: ReadAssetsUseCase,
    private readonly chartAssets: ChartAssetsUseCase,
  ) {}

  @Get()
  @SignedIn()
  @Replies(assetsSchema)
  getAssets(@UserId() userId: string): Promise<Assets> {
    return this.readAssets.execute(userId);
  }

  @Get('chart')
  @SignedIn()
  @Replies(pageSchema(assetPointSchema))
  async getAssetsChart(
    @UserId() userId: string,
    @Query({ schema: periodQuerySchema }) { period = 'year' }: PeriodQuery,
  ): Promise<Page<AssetPoint>> {
    return wholePage(await this.chartAssets.execute(userId, period));
  }
}
