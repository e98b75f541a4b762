import { RISK_LEVELS, type RiskLevel } from '@hecang/domain/account/risk.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { StepBar } from '../ui/StepBar';
import { Text } from '../ui/Text';

export function RiskLevelCard({ level }: { level: RiskLevel }): ReactNode {
  const { t } = useTranslation(['assessment', 'core']);
  return (
    <Card className="gap-2">
      <Text size="title" tone="primary" strong>
        {t(`core:investorRisk.${level}`)}
      </Text>
      <StepBar labels={RISK_LEVELS} current={RISK_LEVELS.indexOf(level)} />
      <Text size="label" tone="secondary">
        {t(`suits.${level}`)}
      </Text>
      <Caption>{t('validity')}</Caption>
    </Card>
  );
}
