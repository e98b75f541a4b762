import {
  assessmentValidThrough,
  isAssessmentExpired,
  reminderCutOff,
  type RiskLevel,
} from '@hecang/domain/account/risk.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { useUser } from '../core/session/use-user';
import { useToday } from '../core/time/business-time';

interface Assessment {
  level: RiskLevel;
  assessedOn: BusinessDate;
  validThrough: BusinessDate;
  /** It is in its last month, or has expired. */
  due: boolean;
  expired: boolean;
}

/** Null until there is an account. */
export function useAssessment(): Assessment | null {
  const user = useUser();
  const today = useToday();
  if (!user?.riskLevel || !user.riskAssessedAt) return null;
  const assessedOn = user.riskAssessedAt;
  return {
    level: user.riskLevel,
    assessedOn,
    validThrough: assessmentValidThrough(assessedOn),
    due: assessedOn <= reminderCutOff(today),
    expired: isAssessmentExpired(assessedOn, today),
  };
}
