import type { Identity } from '@hecang/domain/account/identity.schema';
import type { Decimal } from '@hecang/domain/number/decimal';

export type Verification =
  { verified: true; bankName: string; dailyLimit: Decimal } | { verified: false; reason: string };

export interface BankInstruction {
  /** Ours. The bank acts on a reference once, however often it is sent. */
  reference: string;
  cardNumber: string;
  amount: Decimal;
}

/** `succeeded` and `declined` are final. A payout that may yet come back is `pending`. */
export type BankOutcome =
  | { status: 'succeeded' }
  | {
      status: 'declined';
      reason: string;
      /** The card held too little. Only this counts toward pausing a recurring plan. */
      insufficientFunds?: boolean;
    }
  | { status: 'pending' };

/** Reasons are in Chinese, for the investor. A call that throws or hangs has an unknown outcome. */
export abstract class BankGateway {
  abstract verifyIdentity(identity: Identity): Promise<Verification>;
  abstract debit(instruction: BankInstruction): Promise<BankOutcome>;
  abstract credit(instruction: BankInstruction): Promise<BankOutcome>;
  /** `null` when the bank has never seen the reference. */
  abstract lookUp(reference: string): Promise<BankOutcome | null>;
}
