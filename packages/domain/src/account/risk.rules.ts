import { addDays, type BusinessDate } from '../calendar/business-date';

export const RISK_LEVELS = ['R1', 'R2', 'R3', 'R4', 'R5'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const QUESTION_COUNT = 10;
const ASSESSMENT_VALID_DAYS = 365;
const REMINDER_DAYS = 30;
const POINTS_PER_LEVEL = 8;

export function riskLevelOf(answers: readonly number[]): RiskLevel {
  const points = answers.reduce((total, answer) => total + answer, 0);
  return RISK_LEVELS[Math.floor(points / POINTS_PER_LEVEL)] ?? 'R5';
}

export const exceedsRisk = (product: RiskLevel, investor: RiskLevel): boolean => product > investor;

export const assessmentValidThrough = (assessedOn: BusinessDate): BusinessDate =>
  addDays(assessedOn, ASSESSMENT_VALID_DAYS);

/** An assessment made on or before this day is in its last month, or over. */
export const reminderCutOff = (today: BusinessDate): BusinessDate =>
  addDays(today, REMINDER_DAYS - ASSESSMENT_VALID_DAYS);

export const isAssessmentExpired = (assessedOn: BusinessDate, today: BusinessDate): boolean =>
  today > assessmentValidThrough(assessedOn);
