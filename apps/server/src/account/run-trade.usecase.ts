import type { TradeProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { lockInvestors } from '../ledger/ledger.queries';
import type { Balances } from '../ledger/ledger.rules';
import { SendTransfersUseCase } from '../payment/send-transfers.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { createOnce } from '../platform/idempotency';
import { findIdempotencyKeys } from '../platform/idempotency.queries';
import { together } from '../platform/together';
import { Turns } from '../platform/turns';
import { findAccounts, type Account } from './account.queries';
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

/** Locked investors, by id. */
export interface Investors {
  accounts: Map<string, Account>;
  balances: Map<string, Balances>;
}

/** Answers each call in order. It checks their accounts, and writes nothing for one it refuses. */
export type BulkTrade<Body extends TradeProof> = (
  tx: Transaction,
  calls: readonly TradeCall<Body>[],
  investors: Investors,
) => Promise<(TradeResult | Refusal)[]>;

/** What every trade shares: the proof, the investor's lock, the idempotency key, the bank call. */
@Injectable()
export class RunTradeUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly checkTradeProof: CheckTradeProofUseCase,
    private readonly sendTransfers: SendTransfersUseCase,
  ) {}

  execute(
    operation: string,
    call: TradeCall<TradeProof>,
    trade: (trader: Trader) => Promise<TradeResult>,
  ): Promise<string> {
    return this.run(call, async () => {
      const [result] = await this.commit(operation, [call], async (tx, _calls, investors) => {
        const account = requireOpen(investors.accounts.get(call.userId));
        const balances = orNotFound(investors.balances.get(call.userId), '账户');
        const now = this.clock.now();
        return [await trade({ tx, account, balances, now, today: dateOf(now) })];
      });
      if (result instanceof Refusal) throw result;
      return result as TradeResult;
    });
  }

  /** An `execute` under which different investors' calls share a transaction when they coincide. */
  inBulk<Body extends TradeProof>(
    operation: string,
    trade: BulkTrade<Body>,
  ): (call: TradeCall<Body>) => Promise<string> {
    const turns = new Turns();
    const commit = together<TradeCall<Body>, TradeResult>((calls) =>
      this.commit(operation, calls, trade),
    );
    return (call) => this.run(call, () => turns.take(call.userId, () => commit(call)));
  }

  private async run(
    { userId, body }: TradeCall<TradeProof>,
    commit: () => Promise<TradeResult>,
  ): Promise<string> {
    await this.checkTradeProof.execute(userId, body);
    const { id, transferIds = [] } = await commit();
    await this.sendTransfers.execute(transferIds);
    return id;
  }

  private commit<Body extends TradeProof>(
    operation: string,
    calls: readonly TradeCall<Body>[],
    trade: BulkTrade<Body>,
  ): Promise<(TradeResult | Refusal)[]> {
    const userIds = calls.map((call) => call.userId);
    const requests = calls.map((call) => {
      const { tradePassword, deviceSecret, ...terms } = call.body;
      return { content: [operation, terms], ...call };
    });
    return this.db.transaction(async (tx) => {
      const [balances, accounts, used] = await Promise.all([
        lockInvestors(tx, userIds),
        findAccounts(tx, userIds),
        findIdempotencyKeys(tx, requests),
      ]);
      return createOnce(tx, requests, used, (fresh) => trade(tx, fresh, { balances, accounts }));
    });
  }
}
