import { describe, expect, it } from 'vitest';
import { toMoney, withThousands } from './decimal';
import { amountSchema } from './decimal.schema';

describe('a typed amount', () => {
  it.each([
    ['１００。５', '100.50'],
    ['12,345.67', '12345.67'],
    [' ¥100 ', '100.00'],
    ['￥1，000', '1000.00'],
    ['100.', '100.00'],
    ['.5', '0.50'],
  ])('reads %s as %s', (typed, amount) => {
    expect(amountSchema.parse(typed)).toBe(amount);
  });

  it.each([
    ['1e3', '金额只能包含数字和一个小数点'],
    ['1,23', '金额只能包含数字和一个小数点'],
    ['.', '金额只能包含数字和一个小数点'],
    ['-5', '金额不能为负数'],
    ['0', '金额须大于 0'],
    ['1.234', '金额最多保留 2 位小数'],
    ['1000000000', '金额须小于 10 亿'],
    ['', '请输入金额'],
  ])('refuses %s with the cause', (typed, cause) => {
    expect(amountSchema.safeParse(typed).error?.issues[0]?.message).toBe(cause);
  });
});

describe('rounding', () => {
  it('goes half up', () => expect(toMoney('1.515')).toBe('1.52'));
  it('shows a loss of ¥0.004 as 0.00', () => expect(toMoney('-0.004')).toBe('0.00'));
  it('groups only the whole part', () =>
    expect(withThousands('-1234.5678', 4)).toBe('-1,234.5678'));
});
