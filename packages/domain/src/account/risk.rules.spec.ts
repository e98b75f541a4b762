import { expect, it } from 'vitest';
import { isAssessmentExpired, riskLevelOf } from './risk.rules';

it.each([
  [7, 'R1'],
  [8, 'R2'],
  [15, 'R2'],
  [16, 'R3'],
  [24, 'R4'],
  [31, 'R4'],
  [32, 'R5'],
  [40, 'R5'],
])('gives %i points the level %s', (points, level) => {
  expect(riskLevelOf([points])).toBe(level);
});

it('keeps an assessment for 365 days', () => {
  expect(isAssessmentExpired('2025-03-09', '2026-03-09')).toBe(false);
  expect(isAssessmentExpired('2025-03-09', '2026-03-10')).toBe(true);
});
