import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import {
  overpaymentSchema,
  overviewSchema,
  unknownTransferSchema,
  type Overpayment,
  type Overview,
  type UnknownTransfer,
} from '@hecang/domain/staff/overview.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { RunDueUseCase } from '../day-run/run-due.usecase';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { RecordReconciliationUseCase } from '../reconciliation/record-reconciliation.usecase';
import { closeOverpayment, listOpenOverpayments } from '../settlement/overpayment.queries';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { listUnknownTransfers } from './overview.queries';
import { ReadOverviewUseCase } from './read-overview.usecase';

/** An action that takes many transactions is audited before it begins. */
@Controller('staff/overview')
@Staff('operations')
export class OverviewController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly readOverview: ReadOverviewUseCase,
    private readonly runDue: RunDueUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
    private readonly recordReconciliation: RecordReconciliationUseCase,
  ) {}

  @Get()
  @Replies(overviewSchema)
  getOperationsOverview(): Promise<Overview> {
    return this.readOverview.execute();
  }

  @Get('transfers')
  @Replies(pageSchema(unknownTransferSchema))
  listUnknownTransfers(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<UnknownTransfer>> {
    return listUnknownTransfers(this.db, cursor);
  }

  @Post('transfers/:id/chase')
  @RepliesNothing()
  async chaseTransfer(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<void> {
    await staff.record(this.db, { action: '向银行查询转账', subject: `转账 ${id}` });
    await this.sendTransfers.execute([id]);
  }

  @Get('overpayments')
  @Replies(pageSchema(overpaymentSchema))
  listOverpayments(
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Overpayment>> {
    return listOpenOverpayments(this.db, cursor);
  }

  @Post('overpayments/:id/close')
  @RepliesNothing()
  async closeOverpayment(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    await staff.audited<Pick<Overpayment, 'userId' | 'orderId'>>(
      ({ userId, orderId }) => ({
        action: '了结多付款',
        subject: `订单 ${orderId}`,
        detail: reason,
        investorId: userId,
      }),
      async (tx) => orNotFound(await closeOverpayment(tx, id), '多付款'),
    );
  }

  @Post('day-runs')
  @RepliesNothing()
  async runDueNow(@CurrentStaff() staff: StaffActor): Promise<void> {
    await staff.record(this.db, { action: '执行批处理' });
    await this.runDue.execute(this.clock.now());
  }

  @Post('reconciliation')
  @RepliesNothing()
  async reconcileNow(@CurrentStaff() staff: StaffActor): Promise<void> {
    await staff.record(this.db, { action: '执行对账' });
    await this.recordReconciliation.execute();
  }
}
