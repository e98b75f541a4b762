import { expect, it } from 'vitest';
import { formatProfit, formatReturn, formatYuan, toneOfChange } from './figures';

it.each([
  [formatProfit('-0.004'), '0.00', 'secondary'],
  [formatProfit('1234.5'), '+1,234.50', 'rise'],
  [formatProfit('-0.01'), '-0.01', 'fall'],
  [formatReturn('1.05'), '+105.00%', 'rise'],
  [formatReturn('0.00001'), '0.00%', 'secondary'],
  [formatReturn(null), '--', 'secondary'],
  [formatYuan(undefined), '--', 'secondary'],
])('shows %s', (shown, text, tone) => {
  expect([shown, toneOfChange(shown)]).toEqual([text, tone]);
});
