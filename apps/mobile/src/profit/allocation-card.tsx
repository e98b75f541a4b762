import { RISK_LEVELS, type RiskLevel } from '@hecang/domain/account/risk.rules';
import type { AssetHolding } from '@hecang/domain/insight/assets.schema';
import { sum, type Decimal } from '@hecang/domain/number/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../theme/tokens';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { AllocationBar } from '../ui/chart/AllocationBar';
import { TypeAllocationBar } from '../ui/chart/TypeAllocationBar';

const TONES: Record<RiskLevel, ColorName> = {
  R1: 'chart-grey',
  R2: 'chart-teal',
  R3: 'chart-blue',
  R4: 'chart-gold',
  R5: 'chart-plum',
};

export function AllocationCard({ holdings }: { holdings: readonly AssetHolding[] }): ReactNode {
  const { t } = useTranslation(['profit', 'core']);
  const valueWhere = (matches: (holding: AssetHolding) => boolean): Decimal =>
    sum(holdings.filter(matches).map((holding) => holding.marketValue ?? 0)).toFixed();
  const byType = holdings.map((held) => ({ type: held.fundType, amount: held.marketValue }));
  const byRisk = RISK_LEVELS.map((level) => ({
    label: t(`core:productRisk.${level}`),
    tone: TONES[level],
    amount: valueWhere((holding) => holding.riskLevel === level),
  }));
  return (
    <Card title={t('allocation.title')}>
      <Caption className="mb-2">{t('allocation.byType')}</Caption>
      <TypeAllocationBar parts={byType} />
      <Caption className="mb-2 mt-4">{t('allocation.byRisk')}</Caption>
      <AllocationBar slices={byRisk} />
    </Card>
  );
}
