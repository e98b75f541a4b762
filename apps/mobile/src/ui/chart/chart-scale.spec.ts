import { expect, it } from 'vitest';
import { gridValues } from './chart-scale';

it('covers the data with round values', () => {
  expect(gridValues([-0.05, 0.3842])).toEqual([-0.2, 0, 0.2, 0.4]);
});

it('gives a flat line a height', () => {
  expect(gridValues([1, 1])).toEqual([1, 1.025]);
});
