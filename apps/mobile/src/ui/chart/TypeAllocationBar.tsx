import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import { sum, type Decimal } from '@hecang/domain/number/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/tokens';
import { AllocationBar } from './AllocationBar';

const TONES: Record<FundType, ColorName> = {
  equity: 'primary',
  hybrid: 'chart-blue',
  index: 'chart-teal',
  bond: 'chart-gold',
  money: 'chart-grey',
  qdii: 'chart-plum',
  private: 'ink',
};

interface TypeAllocationBarProps {
  parts: readonly { type: FundType; amount: Decimal | null }[];
}

export function TypeAllocationBar({ parts }: TypeAllocationBarProps): ReactNode {
  const { t } = useTranslation();
  const slices = FUND_TYPES.map((type) => {
    const amounts = parts.filter((part) => part.type === type).map((part) => part.amount ?? 0);
    return { label: t(`fundType.${type}`), tone: TONES[type], amount: sum(amounts).toFixed() };
  });
  return <AllocationBar slices={slices} />;
}
