import { getAssets, getGetAssetsQueryKey } from '@hecang/api-client/assets';
import type { Assets } from '@hecang/domain/insight/assets.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMoneyQuery } from '../core/api/use-money-query';

export const useAssets = (): UseQueryResult<Assets> =>
  useMoneyQuery(getGetAssetsQueryKey(), getAssets);
