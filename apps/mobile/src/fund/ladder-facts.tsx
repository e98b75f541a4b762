import type { Ladder } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate } from '../format/figures';
import { Fact } from '../ui/Fact';

/** The redemption fee for each length of holding. */
export function LadderFacts({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation('fund', { keyPrefix: 'ladder' });

  function spanOf(from: number, to: number | undefined): string {
    if (to === undefined) return from === 0 ? t('any') : t('from', { from });
    return from === 0 ? t('under', { to }) : t('between', { from, last: to - 1 });
  }

  return ladder.map(({ fromDays, rate }, step) => (
    <Fact
      key={fromDays}
      label={spanOf(fromDays, ladder[step + 1]?.fromDays)}
      value={formatRate(rate)}
    />
  ));
}
