import { exceedsRisk, type RiskLevel } from '@hecang/domain/account/risk.rules';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentReminder } from '../assessment/assessment-reminder';
import { useAssessment } from '../assessment/use-assessment';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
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

/**
 * Sets a product's risk level, once one is chosen, against the investor's. An expired assessment
 * opens a new one over the form.
 */
export function useRiskMatch(
  product: RiskLevel | undefined,
  subject: 'product' | 'riskiestFund' = 'product',
): RiskMatch {
  const { t } = useTranslation(['tradeProof', 'core']);
  const assessment = useAssessment();
  const [accepted, setAccepted] = useState<RiskLevel>();
  const navigation = useAppNavigation();
  const mustRetake = product !== undefined && assessment?.expired;

  useEffect(() => {
    if (mustRetake && navigation.isFocused()) navigation.navigate('Assessment');
  }, [mustRetake, navigation]);

  if (!product || !assessment) return MATCHED;

  if (assessment.expired) {
    const warning = <AssessmentReminder />;
    return { riskConfirmed: false, blockedBy: t('risk.expiredShort'), warning };
  }
  if (!exceedsRisk(product, assessment.level)) return MATCHED;

  const riskConfirmed = accepted === product;
  const levels = {
    product: t(`core:productRisk.${product}`),
    investor: t(`core:investorRisk.${assessment.level}`),
  };
  const warning = (
    <Banner icon={TriangleAlert} text={t(`risk.mismatch.${subject}`, levels)}>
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
