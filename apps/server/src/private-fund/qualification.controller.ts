import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  applicationFieldsSchema,
  applicationSchema,
  BASES,
  MAX_PROOF_MB,
  type Application,
} from '@hecang/domain/private-fund/application.schema';
import { Controller, Get, Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import { receiveUpload, TakesFile } from '../platform/http/upload';
import { invalidInput } from '../platform/http/validation.pipe';
import { RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { listOwnApplications } from './application.queries';
import { ApplyForQualificationUseCase } from './apply-for-qualification.usecase';

const UPLOADS: RateLimit = {
  name: 'proof-uploads',
  times: 20,
  seconds: 3_600,
  reason: '上传过于频繁，请一小时后再试',
};

@Controller('hnw/applications')
export class QualificationController {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
    private readonly apply: ApplyForQualificationUseCase,
  ) {}

  @Post()
  @ActiveInvestor()
  @TakesFile({ basis: BASES })
  @Replies(applicationSchema)
  async applyForQualification(
    @UserId() userId: string,
    @Req() request: FastifyRequest,
  ): Promise<Application> {
    await this.limiter.consume(UPLOADS, userId);
    const { bytes, fields } = await receiveUpload(request, MAX_PROOF_MB);
    const { data, error } = applicationFieldsSchema.safeParse(fields);
    if (error) throw invalidInput(error.issues);
    return this.apply.execute(userId, data.basis, bytes);
  }

  @Get()
  @SignedIn()
  @Replies(pageSchema(applicationSchema))
  async listQualifications(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Application>> {
    return pageById(await listOwnApplications(this.db, userId, cursor));
  }
}
