import { Readable } from 'node:stream';
import {
  FILE_KIND_NAMES,
  importReportSchema,
  MAX_UPLOAD_MB,
  uploadQuerySchema,
  type ImportReport,
  type UploadQuery,
} from '@hecang/domain/market-import/import-report.schema';
import { applyDecorators, Controller, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyError, FastifyRequest } from 'fastify';
import { Calendar } from '../../calendar/calendar';
import { RefreshFiguresUseCase } from '../../market/refresh-figures.usecase';
import { Database } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import { Replies } from '../../platform/http/route.decorators';
import type { AuditNote } from '../../staff/audit.queries';
import type { StaffActor } from '../../staff/staff-actor';
import { CurrentStaff, Staff } from '../../staff/staff.decorators';
import { ImportMarketFileUseCase } from '../import-market-file.usecase';
import type { MarketFile } from '../market-file';

const TakesFile = (): MethodDecorator =>
  applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );

/** Takes in the whole file first, so that a slow upload holds no lock. */
async function receive(request: FastifyRequest): Promise<MarketFile> {
  const unreadable = new Refusal('FILE_REQUIRED', '请选择要导入的文件', 400);
  try {
    const part = await request.file({ limits: { parts: 1, fileSize: MAX_UPLOAD_MB * 2 ** 20 } });
    if (!part?.filename) throw unreadable;
    const bytes = await part.toBuffer();
    return { name: part.filename.slice(-200), open: () => Readable.from([bytes]) };
  } catch (error) {
    if ((error as FastifyError).statusCode !== 413) throw unreadable;
    throw new Refusal('TOO_LARGE', `一次上传一个文件，不超过 ${MAX_UPLOAD_MB} MB`, 413);
  }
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
