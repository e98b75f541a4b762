import { Injectable } from '@nestjs/common';
import { lockInvestor } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { orNotFound, Refusal } from '../platform/http/refusal';
import type { StaffActor } from '../staff/staff-actor';
import { findApplication, recordVerdict, type Verdict } from './application.queries';
import { verdictNotice } from './notice.rules';
import { QualificationStatus } from './qualification-status';

const ACTIONS = { approved: '通过合格投资者认证', rejected: '驳回合格投资者认证' };

@Injectable()
export class ReviewApplicationUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly status: QualificationStatus,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(staff: StaffActor, id: string, verdict: Verdict): Promise<void> {
    const { userId } = orNotFound(await findApplication(this.db, id), '申请');
    const action = ACTIONS[verdict.status];
    const note = { action, subject: `认证申请 ${id}`, detail: verdict.reason, investorId: userId };
    await staff.audited(note, async (tx) => {
      await lockInvestor(tx, userId);
      if (!(await recordVerdict(tx, id, { ...verdict, staffId: staff.id, at: this.clock.now() }))) {
        throw new Refusal('ALREADY_REVIEWED', '该申请已有审核结果', 409);
      }
      await this.status.set(tx, userId, verdict.status);
      await this.notify.execute(tx, [verdictNotice(userId, verdict)]);
    });
  }
}
