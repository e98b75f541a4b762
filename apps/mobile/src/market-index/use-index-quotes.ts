import { getListIndexQuotesQueryKey, useListIndexQuotes } from '@hecang/api-client/market-index';
import type { Page } from '@hecang/domain/api/page.schema';
import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useWhileShown } from '../core/api/use-while-shown';

const QUOTES = getListIndexQuotesQueryKey();

/** Quotes move every few seconds, so a screen follows them only while it shows. */
export const useIndexQuotes = (): UseQueryResult<Page<IndexQuote>, unknown> =>
  useListIndexQuotes<Page<IndexQuote>>({ query: useWhileShown(QUOTES) });
