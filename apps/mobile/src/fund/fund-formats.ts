import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import { withThousands, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { t } from 'i18next';
import { formatAmount, UNKNOWN } from '../format/figures';

/** `01-07` */
export const formatNavDate = (date: BusinessDate | null): string => date?.slice(5) ?? '';

/** `36/1,480` */
export const formatRank = (rank: number | null, count: number): string =>
  rank === null ? UNKNOWN : `${withThousands(rank, 0)}/${withThousands(count, 0)}`;

export function formatSize(yuan: Decimal | null): string {
  if (yuan === null) return UNKNOWN;
  return Big(yuan).gte(1e8)
    ? t('fund:profile.hundredMillions', { size: formatAmount(Big(yuan).div(1e8).toFixed()) })
    : t('fund:profile.tenThousands', { size: withThousands(Big(yuan).div(1e4), 0) });
}

export function describeDistribution({ cashPerUnit, splitRatio }: Distribution): string {
  const parts = [
    Big(cashPerUnit).gt(0) && t('fund:distribution.dividend', { cash: cashPerUnit }),
    !Big(splitRatio).eq(1) && t('fund:distribution.split', { ratio: splitRatio }),
  ];
  return parts.filter(Boolean).join(' · ');
}
