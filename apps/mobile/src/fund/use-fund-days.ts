import { getListFundDaysQueryKey, listFundDays } from '@hecang/api-client/fund';
import type { Page } from '@hecang/domain/api/page.schema';
import type { FundDay } from '@hecang/domain/fund/fund-history.schema';
import { usePages, type Pages } from '../core/api/use-pages';

export const useFundDays = (code: string): Pages<Page<FundDay>> =>
  usePages(getListFundDaysQueryKey(code), (cursor, signal) =>
    listFundDays(code, { cursor }, undefined, signal),
  );
