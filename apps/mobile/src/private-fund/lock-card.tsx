import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LadderFacts } from '../fund/ladder-facts';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { formatLock } from './private-format';

export function LockCard({ fund }: { fund: FundTerms }): ReactNode {
  const { t } = useTranslation('privateFund', { keyPrefix: 'subscribe' });
  return (
    <Card title={t('exit')} className="pb-2.5">
      <Fact label={t('lock')} value={formatLock(fund)} strong />
      <LadderFacts ladder={fund.redemptionLadder} />
    </Card>
  );
}
