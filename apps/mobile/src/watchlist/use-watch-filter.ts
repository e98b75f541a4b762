import { useListHoldings } from '@hecang/api-client/holding';
import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Holding } from '@hecang/domain/holding/holding.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAccount, useUser } from '../core/session/use-user';
import type { ChoiceProps } from '../ui/RadioList';

type Filter = 'all' | 'held' | FundType;

interface WatchFilter {
  choice: ChoiceProps<Filter>;
  matching: Fund[];
  holdings: Holding[];
}

/** Offers only the filters that some watched fund meets. */
export function useWatchFilter(funds: readonly Fund[]): WatchFilter {
  const { t } = useTranslation(['watchlist', 'core']);
  const [chosen, setChosen] = useState<Filter>('all');
  const enabled = hasAccount(useUser());
  const holdings = useListHoldings(undefined, { query: { enabled } }).data?.items ?? [];
  const held = new Set(holdings.map((holding) => holding.fundCode));

  const meeting = (filter: Filter): Fund[] =>
    funds.filter((fund) =>
      filter === 'held' ? held.has(fund.code) : filter === 'all' || fund.type === filter,
    );
  const options = [
    ...(['all', 'held'] as const).map((value) => ({ value, label: t(`filter.${value}`) })),
    ...FUND_TYPES.map((value) => ({ value, label: t(`core:fundType.${value}`) })),
  ].filter((option) => meeting(option.value).length > 0);
  const value = options.find((option) => option.value === chosen)?.value ?? 'all';

  return {
    choice: { label: t('filter.label'), options, value, onChange: setChosen },
    matching: meeting(value),
    holdings,
  };
}
