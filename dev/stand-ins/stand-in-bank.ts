import type { Identity } from '@hecang/domain/account/identity.schema';
import type {
  BankGateway,
  BankInstruction,
  BankOutcome,
  Verification,
} from '@hecang/server/payment/bank-gateway.port';
import { Database } from '@hecang/server/platform/database/database';
import { FAILING_CARDS } from './identities';

export const BANK_MODES = ['ok', 'decline', 'timeout'] as const;
type Direction = 'debit' | 'credit';

const DAILY_LIMIT = '2000000.00';
const BANKS_BY_PREFIX: Record<string, string> = {
  '6222': '工商银行',
  '6217': '建设银行',
  '6228': '农业银行',
  '6216': '中国银行',
};
const DECLINES = {
  debit: { card: FAILING_CARDS.declinesDebits, reason: '银行卡余额不足' },
  credit: { card: FAILING_CARDS.returnsPayouts, reason: '收款银行卡状态异常' },
};

interface Recorded {
  direction: Direction;
  reason: string | null;
}

const outcomeOf = ({ direction, reason }: Recorded): BankOutcome =>
  reason
    ? { status: 'declined', reason, insufficientFunds: direction === 'debit' }
    : { status: 'succeeded' };

/** A bank with a record of its own, which outlives restarts and shares no transaction with ours. */
export class StandInBank implements BankGateway {
  /** Under `timeout` a transfer goes through and its reply is lost. */
  mode: (typeof BANK_MODES)[number] = 'ok';
  private readonly db: Database;

  constructor(databaseUrl: string) {
    this.db = new Database({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: 2 });
  }

  async open(): Promise<void> {
    await this.db.connection.query(`
      CREATE SCHEMA IF NOT EXISTS dev;
      CREATE TABLE IF NOT EXISTS dev.bank_transfers (
        reference uuid PRIMARY KEY, direction text, amount numeric, decline_reason text
      )`);
  }

  close(): Promise<void> {
    return this.db.onApplicationShutdown();
  }

  verifyIdentity({ cardNumber }: Identity): Promise<Verification> {
    const bankName = BANKS_BY_PREFIX[cardNumber.slice(0, 4)] ?? '招商银行';
    return Promise.resolve(
      cardNumber === FAILING_CARDS.failsVerification
        ? { verified: false, reason: '姓名、身份证号或预留手机号与银行记录不符' }
        : { verified: true, bankName, dailyLimit: DAILY_LIMIT },
    );
  }

  debit(instruction: BankInstruction): Promise<BankOutcome> {
    return this.transfer('debit', instruction);
  }

  credit(instruction: BankInstruction): Promise<BankOutcome> {
    return this.transfer('credit', instruction);
  }

  async lookUp(reference: string): Promise<BankOutcome | null> {
    const row = await this.db.first<Recorded>(
      'SELECT decline_reason AS reason, direction FROM dev.bank_transfers WHERE reference = $1',
      [reference],
    );
    return row ? outcomeOf(row) : null;
  }

  /** The references on which this record and the server's resolved transfers differ. */
  async disagreements(): Promise<string[]> {
    const rows = await this.db.rows<{ reference: string }>(
      `SELECT reference FROM dev.bank_transfers AS theirs FULL JOIN transfers AS ours USING (reference)
       WHERE ours.status IS DISTINCT FROM 'pending'
         AND (ours.direction, ours.amount, ours.status = 'succeeded')
           IS DISTINCT FROM (theirs.direction, theirs.amount, theirs.decline_reason IS NULL)`,
    );
    return rows.map((row) => row.reference);
  }

  private async transfer(direction: Direction, instruction: BankInstruction): Promise<BankOutcome> {
    const { mode } = this;
    const { card, reason } = DECLINES[direction];
    const declined = mode === 'decline' || instruction.cardNumber === card;
    // The update changes nothing, and answers a repeat with what was recorded first.
    const recorded = await this.db.one<Recorded>(
      `INSERT INTO dev.bank_transfers VALUES ($1, $2, $3, $4)
       ON CONFLICT (reference) DO UPDATE SET reference = excluded.reference
       RETURNING decline_reason AS reason, direction`,
      [instruction.reference, direction, instruction.amount, declined ? reason : null],
    );
    if (mode === 'timeout') throw new Error('The reply was lost');
    return outcomeOf(recorded);
  }
}
