import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { SendTransfersUseCase } from './send-transfers.usecase';
import { listPendingTransferIds } from './transfer.queries';

const CALLS_AT_ONCE = 100;

/** Sends the transfers that nobody has sent, and asks again about those with no answer. */
@Injectable()
export class ChaseTransfersUseCase {
  constructor(
    private readonly db: Database,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  async execute(which: 'due' | 'all'): Promise<void> {
    const filter = { limit: CALLS_AT_ONCE, dueOnly: which === 'due' };
    for (let afterId: string | undefined = '0'; afterId !== undefined;) {
      const ids = await listPendingTransferIds(this.db, { ...filter, afterId });
      await this.sendTransfers.execute(ids);
      afterId = ids.at(-1);
    }
  }
}
