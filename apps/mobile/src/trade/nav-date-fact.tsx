import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayText } from '../core/time/use-day-text';
import { Fact } from '../ui/Fact';

interface NavDateFactProps {
  /** Absent for a trade in several funds. */
  fund?: Pick<FundTerms, 'type'>;
  tradeDate: BusinessDate | undefined;
}

export function NavDateFact({ fund, tradeDate }: NavDateFactProps): ReactNode {
  const { t } = useTranslation('trade');
  const day = useDayText()(tradeDate);
  const value = fund?.type === 'money' ? t('fixedNav') : t('closingNav', { day });
  return <Fact label={t('pricedAt')} value={value} />;
}
