import { Injectable, Logger } from '@nestjs/common';
import { lockInvestors, postEntries } from '../ledger/ledger.queries';
import type { Entry } from '../ledger/ledger.rules';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { withDeadline } from '../platform/deadline';
import { InvestorBatches } from '../platform/investor-batches';
import { Vault } from '../platform/vault';
import { BankGateway, type BankOutcome } from './bank-gateway.port';
import {
  beginAttempts,
  resolveTransfers,
  type Resolution,
  type Transfer,
  type TransferAttempt,
} from './transfer.queries';
import { TransfersResolvedEvent } from './transfers-resolved.event';

/** Leaves a request that waits on the bank time to answer within five seconds. */
const BANK_DEADLINE_MS = 3_500;

function bankEntry({ id, userId, direction, amount }: Transfer): Entry {
  return {
    userId,
    kind: direction === 'debit' ? 'cardDebit' : 'cardCredit',
    reference: id,
    amount,
  };
}

/** Takes stored transfers to the bank. One that gets no final answer stays pending. */
@Injectable()
export class SendTransfersUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly bank: BankGateway,
    private readonly transfersResolved: TransfersResolvedEvent,
  ) {}

  async execute(transferIds: readonly string[]): Promise<void> {
    if (transferIds.length === 0) return;
    const attempts = await beginAttempts(this.db, transferIds);
    const answers = await Promise.all(attempts.map((attempt) => this.tryBank(attempt)));
    const final = answers.filter((answer) => answer.status !== 'pending');
    await this.batches.runChunk([...new Set(final.map((answer) => answer.userId))], {
      name: 'transfers',
      apply: (tx, userIds) => this.record(tx, userIds, final),
    });
  }

  private async tryBank(attempt: TransferAttempt): Promise<Resolution> {
    const { id, userId } = attempt;
    try {
      const outcome = await withDeadline(BANK_DEADLINE_MS, this.callBank(attempt));
      // Our ids come last, since a gateway may pass on the bank's own.
      return { reason: null, ...outcome, id, userId };
    } catch (error) {
      Logger.warn(`Transfer ${id} has an unknown outcome: ${String(error)}`, 'Bank');
      return { id, userId, status: 'pending', reason: null };
    }
  }

  private async callBank(attempt: TransferAttempt): Promise<BankOutcome> {
    const { reference, direction, amount } = attempt;
    const known = attempt.attempts > 1 ? await this.bank.lookUp(reference) : null;
    const cardNumber = this.vault.unseal(attempt.numberSealed).toString();
    return known ?? this.bank[direction]({ reference, cardNumber, amount });
  }

  private async record(tx: Transaction, userIds: string[], answers: Resolution[]): Promise<void> {
    await lockInvestors(tx, userIds);
    const now = this.clock.now();
    const theirs = answers.filter((answer) => userIds.includes(answer.userId));
    const resolved = await resolveTransfers(tx, now, theirs);
    const paid = resolved.filter((transfer) => transfer.status === 'succeeded');
    await postEntries(tx, now, paid.map(bankEntry));
    await this.transfersResolved.emit(tx, resolved);
  }
}
