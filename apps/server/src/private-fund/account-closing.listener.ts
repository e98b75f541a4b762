import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { Clock } from '../platform/clock.port';
import { listOwnApplications, recordVerdict } from './application.queries';
import { QualificationStatus } from './qualification-status';

const CLOSED = { status: 'rejected', reason: '账户已注销', staffId: null } as const;

/** Takes a leaver's application out of the review queue. */
@Injectable()
export class AccountClosingListener {
  constructor(accountClosing: AccountClosingEvent, clock: Clock, status: QualificationStatus) {
    accountClosing.listen(async (tx, { userId }) => {
      const [latest] = await listOwnApplications(tx, userId);
      if (latest && (await recordVerdict(tx, latest.id, { ...CLOSED, at: clock.now() }))) {
        await status.set(tx, userId, CLOSED.status);
      }
    });
  }
}
