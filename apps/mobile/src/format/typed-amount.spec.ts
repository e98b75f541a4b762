import { expect, it } from 'vitest';
import { edited, grouped } from './typed-amount';

it.each([
  ['10000', '10,000'],
  ['1234567.50', '1,234,567.50'],
  ['1000.005', '1,000.005'],
  ['1e5', '1e5'],
  ['', ''],
])('groups "%s" as "%s"', (typed, shown) => expect(grouped(typed)).toBe(shown));

it.each([
  ['10,000', '10,00', '1000'],
  ['10,000', '10,0005', '100005'],
  ['1,000', '1,000,', '1,000,'],
  ['1,', '1,5', '1,5'],
  ['1,000', '1,50', '1,50'],
])('reads "%s" changed to "%s" as "%s"', (before, after, read) =>
  expect(edited(before, after)).toBe(read),
);
