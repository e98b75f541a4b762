import type { TradeProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestor } from '../ledger/ledger.queries';
import type { Balances } from '../ledger/ledger.rules';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { createOnce } from '../platform/idempotency';
import { findAccount, type Account } from './account.queries';
import { requireOpen } from './account.rules';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';

/** A request that moves money, as its controller received it. */
export interface TradeCall<Body extends TradeProof> {
  userId: string;
  key: string;
  body: Body;
}

/** The investor as they stand under their lock. */
export interface Trader {
  tx: Transaction;
  account: Account;
  balances: Balances;
  now: Date;
  today: BusinessDate;
}

export interface TradeResult {
  /** The id of the order, deposit or the like, which a repeat of the call is answered with. */
  id: string;
  /** Transfers to take to the bank once the trade has committed. */
  transferIds?: readonly string[];
}

/** What every trade shares: the proof, the investor's lock, the idempotency key, the bank call. */
@Injectable()
export class RunTradeUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly checkTradeProof: CheckTradeProofUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  async execute(
    operation: string,
    { userId, key, body }: TradeCall<TradeProof>,
    trade: (trader: Trader) => Promise<TradeResult>,
  ): Promise<string> {
    const { tradePassword, deviceSecret, ...terms } = body;
    await this.checkTradeProof.execute(userId, { tradePassword, deviceSecret });

    let result: TradeResult | undefined;
    const id = await this.db.transaction(async (tx) => {
      const balances = await lockInvestor(tx, userId);
      return createOnce(tx, { userId, key, content: [operation, terms] }, async () => {
        const account = requireOpen(await findAccount(tx, userId));
        const now = this.clock.now();
        result = await trade({ tx, account, balances, now, today: dateOf(now) });
        return result.id;
      });
    });
    await this.sendTransfers.execute(result?.transferIds ?? []);
    return id;
  }
}
