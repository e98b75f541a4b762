import { yuan, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { Refusal } from '../platform/http/refusal';
import type { Balances } from './ledger.rules';

export function requireCash(balances: Balances, amount: Decimal): void {
  if (Big(balances.cash).lt(amount)) {
    throw new Refusal('INSUFFICIENT_BALANCE', `活钱仓余额不足，当前可用 ${yuan(balances.cash)}`);
  }
}
