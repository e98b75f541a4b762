import { expect, it } from 'vitest';
import { subscriptionFee } from './subscription-fee.rules';

it.each([
  ['10000', false, '15.00'],
  ['10000', true, '150.00'],
  ['1010', false, '1.52'],
])('¥%s at 1.5%%, excluded from the discount: %s, costs %s', (amount, discountExcluded, fee) => {
  expect(subscriptionFee(amount, { standardFeeRate: '0.015', discountExcluded }).fee).toBe(fee);
});
