import { expect, it } from 'vitest';
import { mobileSchema } from '../auth/auth.schema';
import { isAdult } from './identity.rules';
import { cardNumberSchema, idNumberSchema, realNameSchema } from './identity.schema';

it('accepts a mobile number with its country code and spaces', () => {
  expect(mobileSchema.parse('+86 138 0013 8000')).toBe('13800138000');
});

it('accepts a card number with spaces, and catches a mistyped digit', () => {
  expect(cardNumberSchema.parse('4111 1111 1111 1111')).toBe('4111111111111111');
  expect(cardNumberSchema.safeParse('4111 1111 1111 1112').success).toBe(false);
});

it('reads an ID ending in x as the one ending in X, and catches a wrong checksum', () => {
  expect(idNumberSchema.parse('11010519491231002x')).toBe('11010519491231002X');
  expect(idNumberSchema.safeParse('110105194912310021').success).toBe(false);
});

it.each(['阿依古丽·买买提', '刘䶮', '王𠮷'])('accepts the name %s', (name) => {
  expect(realNameSchema.parse(name)).toBe(name);
});

it('counts a person as adult from their eighteenth birthday', () => {
  expect(isAdult('110105200803090010', '2026-03-08')).toBe(false);
  expect(isAdult('110105200803090010', '2026-03-09')).toBe(true);
});
