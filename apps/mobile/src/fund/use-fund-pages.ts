import type { ListFundsParams } from '@hecang/api-client/api.schemas';
import { getListFundsQueryKey, listFunds } from '@hecang/api-client/fund';
import type { FundPage } from '@hecang/domain/fund/fund.schema';
import { usePages, type Pages } from '../core/api/use-pages';

export const useFundPages = (params: ListFundsParams): Pages<FundPage> =>
  usePages(
    getListFundsQueryKey(params),
    (cursor, signal) => listFunds({ ...params, cursor }, undefined, signal),
    { keepWhileLoading: true },
  );
