import { getFeeBill, getGetFeeBillQueryKey } from '@hecang/api-client/fee';
import type { FeeBill } from '@hecang/domain/insight/fee-bill.schema';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMoneyQuery } from '../core/api/use-money-query';

export const useFeeBill = (span: Partial<Span>): UseQueryResult<FeeBill> =>
  useMoneyQuery(getGetFeeBillQueryKey(span), () => getFeeBill(span));
