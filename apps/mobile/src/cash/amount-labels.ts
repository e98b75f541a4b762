import { withThousands, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatYuan } from '../format/figures';

const ROUND_AMOUNTS = ['1000', '5000', '10000'];

/** Round amounts and all of the balance, leaving out those under the minimum. */
export function amountPresets(
  balance: Decimal = '0',
  minimum: Decimal = '0.01',
): { label: string; value: string }[] {
  const round = ROUND_AMOUNTS.map((value) => ({ value, label: withThousands(value, 0) }));
  return [...round, { value: balance, label: t('cash:all') }].filter(({ value }) =>
    Big(value).gte(minimum),
  );
}

/** `确认充值 ¥100.00`, once there is an amount. */
export const withAmount = (label: string, amount?: Decimal): string =>
  amount ? `${label} ${formatYuan(amount)}` : label;
