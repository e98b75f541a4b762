import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { mergeMap, type Observable } from 'rxjs';
import { Database } from '../platform/database/database';
import { staffRequestOf } from './staff.guard';

const READS = ['GET', 'HEAD'];

/** A write that describes itself to nobody is logged by its address, so none goes unrecorded. */
@Injectable()
export class AuditNetInterceptor implements NestInterceptor {
  constructor(private readonly db: Database) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { method, url, staff } = staffRequestOf(context);
    if (READS.includes(method)) return next.handle();
    return next.handle().pipe(
      mergeMap(async (reply: unknown) => {
        const subject = `${method} ${url.split('?')[0]}`;
        if (!staff.hasRecorded) await staff.record(this.db, { action: '其他操作', subject });
        return reply;
      }),
    );
  }
}
