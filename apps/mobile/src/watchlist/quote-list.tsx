import { showsEstimates } from '@hecang/domain/fund/estimate.rules';
import type { Fund } from '@hecang/domain/fund/fund.schema';
import { useState, type ReactElement, type ReactNode } from 'react';
import { refresh } from '../core/api/query-client';
import { useNow } from '../core/time/business-time';
import { useTradingCalendar } from '../core/time/use-trading-calendar';
import { FundRow } from '../fund/fund-row';
import { useLiveEstimates } from '../fund/use-live-estimate';
import { CardList } from '../ui/CardList';
import { ChipGroup } from '../ui/Chip';
import { ClosingValue } from './closing-value';
import { ColumnTitles } from './column-titles';
import { EstimatedTotals } from './estimated-totals';
import { sorted, type Sort } from './sorting';
import { useWatchFilter } from './use-watch-filter';

interface QuoteListProps {
  funds: readonly Fund[];
  selectedCode?: string;
  onOpen: (code: string) => void;
  footer: ReactElement;
}

function useEstimating(): boolean {
  const calendar = useTradingCalendar().data;
  const now = useNow();
  return calendar !== undefined && showsEstimates(calendar, now);
}

export function QuoteList({ funds, selectedCode, onOpen, footer }: QuoteListProps): ReactNode {
  const { choice, matching, holdings } = useWatchFilter(funds);
  const estimating = useEstimating();
  const change = estimating ? 'estimate' : 'dayChange';
  const [chosen, setSort] = useState<Sort>(null);
  const sort = chosen?.column === change || chosen?.column === 'year' ? chosen : null;
  // Rows follow their own estimates. The list follows them only while they decide its order.
  const byEstimate = sort?.column === 'estimate';
  const live = useLiveEstimates(byEstimate ? matching : []);

  return (
    <>
      <ChipGroup {...choice} />
      <CardList
        items={sorted(byEstimate ? live : matching, sort)}
        // By place, so that after sorting, a keyboard meets the rows in the order they are shown.
        keyOf={(_fund, index) => String(index)}
        renderRow={(fund) => (
          <FundRow
            fund={fund}
            selected={fund.code === selectedCode}
            middle={estimating ? undefined : <ClosingValue fund={fund} />}
            onPress={() => onOpen(fund.code)}
          />
        )}
        header={estimating ? <EstimatedTotals funds={matching} holdings={holdings} /> : undefined}
        columns={
          <ColumnTitles count={matching.length} change={change} sort={sort} onSort={setSort} />
        }
        footer={footer}
        onRefresh={() => refresh('/')}
      />
    </>
  );
}
