import { useCompareFunds } from '@hecang/api-client/fund';
import type { FundComparison } from '@hecang/domain/fund/fund-history.schema';
import { MAX_COMPARED } from '@hecang/domain/fund/fund-query.schema';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetParams } from '../core/navigation/use-set-params';
import { FundPickerSheet } from '../fund/fund-picker-sheet';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { LegendChart } from '../ui/chart/LegendChart';
import { useChartPeriod } from '../ui/chart/use-chart-period';
import { EmptyState } from '../ui/EmptyState';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ComparedFundsCard } from './compared-funds-card';
import { toneOfCompared } from './compared-tones';
import { ComparisonTables } from './comparison-tables';

interface CompareParams {
  /** Joined by commas. */
  codes?: string;
}

function ComparisonChart({ funds, points }: FundComparison): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'compare' });
  const lines = funds.map(({ name }, place) => ({
    label: name,
    tone: toneOfCompared(place),
    values: points.map(({ returns }) => returns[place]),
  }));
  return (
    <LegendChart
      measure="totalReturn"
      dates={points.map(({ date }) => date)}
      lines={lines}
      renderNote={() => <Caption>{t('since', { date: points[0]?.date })}</Caption>}
    />
  );
}

export function CompareScreen({ codes = '' }: CompareParams): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'compare' });
  const setParams = useSetParams<CompareParams>();
  const [picking, setPicking] = useState(false);
  const { period, periodChips, placeholderData } = useChartPeriod();
  const chosen = codes.split(',').filter(Boolean);
  const choose = (next: string[]): void => setParams({ codes: next.join() || undefined });
  const query = useCompareFunds(
    { codes, period },
    { query: { enabled: chosen.length > 0, placeholderData } },
  );
  const add = { label: t('add'), onPress: () => setPicking(true) };
  return (
    <Screen title={t('title')}>
      {chosen.length === 0 ? (
        <EmptyState
          icon={GitCompare}
          title={t('empty')}
          hint={t('limit', { most: MAX_COMPARED })}
          action={add}
        />
      ) : (
        <QueryView query={query}>
          {(comparison) => (
            <>
              <ComparedFundsCard
                funds={comparison.funds}
                onAdd={add.onPress}
                onRemove={(code) => choose(chosen.filter((other) => other !== code))}
              />
              <Card title={t('trend')}>
                <ComparisonChart {...comparison} />
                {periodChips}
              </Card>
              <ComparisonTables funds={comparison.funds} />
              <PastReturnsNote />
            </>
          )}
        </QueryView>
      )}
      {picking && (
        <FundPickerSheet
          title={t('add')}
          anyFund
          except={chosen}
          onPick={({ code }) => choose([...chosen, code])}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
