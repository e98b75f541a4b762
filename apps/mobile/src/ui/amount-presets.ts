import { withThousands, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';

/** A chip that fills an amount field in. */
export interface Preset {
  label: string;
  value: string;
}

export const presetsOf = (amounts: readonly Decimal[]): Preset[] =>
  amounts.map((amount) => withThousands(amount, 0)).map((value) => ({ label: value, value }));

/** Round amounts and all of the balance, leaving out those under the minimum. */
export function amountPresets(balance: Decimal = '0', minimum: Decimal = '0.01'): Preset[] {
  const suffices = (amount: Decimal): boolean => Big(amount).gte(minimum);
  const round = presetsOf(['1000', '5000', '10000'].filter(suffices));
  return suffices(balance) ? [...round, { label: t('all'), value: withThousands(balance) }] : round;
}
