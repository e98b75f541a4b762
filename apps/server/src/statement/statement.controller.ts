import type { Span } from '@hecang/domain/insight/span.rules';
import {
  MEDIA_TYPES,
  statementRequestSchema,
  statementSpanSchema,
  statementSummarySchema,
  type StatementRequest,
  type StatementSummary,
} from '@hecang/domain/statement/statement.schema';
import { Body, Controller, Get, Header, Post, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { MailStatementUseCase } from './mail-statement.usecase';
import { Statements } from './statements';

const DOWNLOADS: RateLimit = {
  name: 'statement-downloads',
  times: 20,
  seconds: 60,
  reason: '导出对账单过于频繁，请稍后再试',
};

@Controller('statements')
export class StatementController {
  constructor(
    private readonly limiter: RateLimiter,
    private readonly statements: Statements,
    private readonly mail: MailStatementUseCase,
  ) {}

  @Get('summary')
  @SignedIn()
  @Replies(statementSummarySchema)
  getStatementSummary(
    @UserId() userId: string,
    @Query({ schema: statementSpanSchema }) span: Span,
  ): Promise<StatementSummary> {
    return this.statements.summary(userId, span);
  }

  @Get('file')
  @SignedIn()
  @Header('x-content-type-options', 'nosniff')
  @ApiProduces(...Object.values(MEDIA_TYPES))
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async downloadStatement(
    @UserId() userId: string,
    @Query({ schema: statementRequestSchema }) request: StatementRequest,
  ): Promise<StreamableFile> {
    await this.limiter.consume(DOWNLOADS, userId);
    const { filename, contentType, content } = await this.statements.file(userId, request);
    const disposition = `attachment; filename*=UTF-8''${encodeURIComponent(filename)}`;
    return new StreamableFile(content, { type: contentType, disposition });
  }

  @Post('mail')
  @ActiveInvestor()
  @RepliesNothing()
  mailStatement(
    @UserId() userId: string,
    @Body({ schema: statementRequestSchema }) request: StatementRequest,
  ): Promise<void> {
    return this.mail.execute(userId, request);
  }
}
