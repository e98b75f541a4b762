import { Readable } from 'node:stream';
import {
  FILE_KIND_NAMES,
  importReportSchema,
  MAX_UPLOAD_MB,
  uploadQuerySchema,
  type ImportReport,
  type UploadQuery,
} from '@hecang/domain/market-import/import-report.schema';
import { Controller, Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Calendar } from '../../calendar/calendar';
import { RefreshFiguresUseCase } from '../../market/refresh-figures.usecase';
import { Database } from '../../platform/database/database';
import { Replies } from '../../platform/http/route.decorators';
import { receiveUpload, TakesFile } from '../../platform/http/upload';
import type { AuditNote } from '../../staff/audit.queries';
import type { StaffActor } from '../../staff/staff-actor';
import { CurrentStaff, Staff } from '../../staff/staff.decorators';
import { ImportMarketFileUseCase } from '../import-market-file.usecase';
import type { MarketFile } from '../market-file';

async function receive(request: FastifyRequest): Promise<MarketFile> {
  const { name, bytes } = await receiveUpload(request, MAX_UPLOAD_MB);
  return { name: name.slice(-200), open: () => Readable.from([bytes]) };
}

function noteOn(action: string, report: ImportReport): AuditNote {
  const { name, kind, added, changed, skipped, flagged } = report;
  const detail = `${FILE_KIND_NAMES[kind]}：新增 ${added}，更新 ${changed}，跳过 ${skipped}，待复核 ${flagged}`;
  return { action, subject: name, detail };
}

@Controller('staff/market-files')
@Staff('operations')
export class MarketFileController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly importFile: ImportMarketFileUseCase,
    private readonly refreshFigures: RefreshFiguresUseCase,
  ) {}

  @Post('preview')
  @TakesFile()
  @Replies(importReportSchema)
  async previewMarketFile(
    @CurrentStaff() staff: StaffActor,
    @Req() request: FastifyRequest,
    @Query({ schema: uploadQuerySchema }) { fundCode }: UploadQuery,
  ): Promise<ImportReport> {
    const file = await receive(request);
    const report = await this.importFile.execute(file, { fundCode, preview: true });
    await staff.record(this.db, noteOn('预览行情文件', report));
    return report;
  }

  @Post()
  @TakesFile()
  @Replies(importReportSchema)
  async importMarketFile(
    @CurrentStaff() staff: StaffActor,
    @Req() request: FastifyRequest,
    @Query({ schema: uploadQuerySchema }) { fundCode }: UploadQuery,
  ): Promise<ImportReport> {
    const report = await this.importFile.execute(await receive(request), {
      fundCode,
      onImported: (tx, imported) => staff.record(tx, noteOn('导入行情文件', imported)),
    });
    await this.refreshFigures.execute(this.calendar.today());
    return report;
  }
}
