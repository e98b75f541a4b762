import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatAmount, formatYuan, type Figure } from './figures';

/** `4,992.50 份` */
export const formatUnits = (units: Figure): string =>
  t('unitCount', { units: formatAmount(units) });

/** `约 ¥15.00`, for what a NAV still to come decides. Nothing at all needs no estimate. */
export const formatEstimate = (amount: Figure): string =>
  amount && Big(amount).gt(0) ? t('about', { amount: formatYuan(amount) }) : formatYuan(amount);

/** `确认充值 ¥100.00`, once there is an amount. */
export const withAmount = (label: string, amount?: Decimal): string =>
  amount ? `${label} ${formatYuan(amount)}` : label;
