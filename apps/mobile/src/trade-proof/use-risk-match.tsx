import {
  exceedsRisk,
  isAssessmentExpired,
  type RiskLevel,
} from '@hecang/domain/account/risk.rules';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentReminder } from '../assessment/assessment-reminder';
import { useUser } from '../core/session/use-user';
import { useToday } from '../core/time/business-time';
import { Banner } from '../ui/Banner';
import { Checkbox } from '../ui/Checkbox';

export interface RiskMatch {
  /** For the request's body. */
  riskConfirmed: boolean;
  /** For the footer. */
  blockedBy: string | null;
  /** For the end of the form. */
  warning: ReactNode;
}

const MATCHED: RiskMatch = { riskConfirmed: false, blockedBy: null, warning: null };

/** Sets a product's risk level, once one is chosen, against the investor's. */
export function useRiskMatch(product: RiskLevel | undefined): RiskMatch {
  const { t } = useTranslation(['tradeProof', 'core']);
  const user = useUser();
  const today = useToday();
  const [accepted, setAccepted] = useState<RiskLevel>();
  if (!product || !user?.riskLevel || !user.riskAssessedAt) return MATCHED;

  if (isAssessmentExpired(user.riskAssessedAt, today)) {
    const warning = <AssessmentReminder />;
    return { riskConfirmed: false, blockedBy: t('risk.expiredShort'), warning };
  }
  if (!exceedsRisk(product, user.riskLevel)) return MATCHED;

  const riskConfirmed = accepted === product;
  const levels = {
    product: t(`core:productRisk.${product}`),
    investor: t(`core:investorRisk.${user.riskLevel}`),
  };
  const warning = (
    <Banner icon={TriangleAlert} text={t('risk.mismatch', levels)}>
      <Checkbox
        label={t('risk.accept')}
        tone="gold"
        strong
        value={riskConfirmed}
        onChange={(checked) => setAccepted(checked ? product : undefined)}
      />
    </Banner>
  );
  return { riskConfirmed, blockedBy: riskConfirmed ? null : t('risk.unconfirmed'), warning };
}
