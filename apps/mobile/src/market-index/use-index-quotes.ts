import { useListIndexQuotes } from '@hecang/api-client/market-index';
import type { Page } from '@hecang/domain/api/page.schema';
import type { IndexQuote } from '@hecang/domain/fund/quote.schema';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

/** Quotes move every few seconds, so a screen follows them only while it shows. */
export const useIndexQuotes = (): UseQueryResult<Page<IndexQuote>, unknown> =>
  useListIndexQuotes<Page<IndexQuote>>({ query: { enabled: useIsFocused() } });
