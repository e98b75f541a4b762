import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  auditEntrySchema,
  auditQuerySchema,
  type AuditEntry,
  type AuditQuery,
} from '@hecang/domain/staff/audit.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Replies } from '../platform/http/route.decorators';
import { listAuditEntries } from './audit.queries';
import { Staff } from './staff.decorators';

@Controller('staff/audit')
export class AuditController {
  constructor(private readonly db: Database) {}

  @Get()
  @Staff('compliance')
  @Replies(pageSchema(auditEntrySchema))
  listAuditEntries(
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    return listAuditEntries(this.db, query);
  }
}
