import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isHeld } from '../assets/is-held';
import { useAssets } from '../assets/use-assets';
import { useToday } from '../core/time/business-time';
import { Columns } from '../ui/Columns';
import { PastReturnsNote } from '../ui/Footnote';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { AllocationCard } from './allocation-card';
import { AssetsCurveCard } from './assets-curve-card';
import { FeeSummaryCard } from './fee-summary-card';
import { ProfitCalendar } from './profit-calendar';
import { RealReturnCard } from './real-return-card';

/** With `fundCode`, it is the calendar of that fund alone. */
export function ProfitScreen({ fundCode }: { fundCode?: string }): ReactNode {
  const { t } = useTranslation('profit');
  const today = useToday();
  const assets = useAssets();
  const fundName = assets.data?.holdings.find((held) => held.fundCode === fundCode)?.fundName;
  return (
    <Screen broad={fundCode === undefined} title={fundName ?? t('title')}>
      <QueryView query={assets}>
        {({ profitDate, totalProfit, holdings }) => {
          const startAt = Big(totalProfit).eq(0) ? today : profitDate;
          const calendar = <ProfitCalendar startAt={startAt} fundCode={fundCode} />;
          if (fundCode !== undefined) return calendar;
          return (
            <Columns>
              {calendar}
              <>
                <RealReturnCard />
                <AssetsCurveCard />
                {holdings.some(isHeld) && <AllocationCard holdings={holdings} />}
                <FeeSummaryCard />
              </>
            </Columns>
          );
        }}
      </QueryView>
      {assets.data && <PastReturnsNote />}
    </Screen>
  );
}
