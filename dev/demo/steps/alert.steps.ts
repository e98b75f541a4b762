import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Holding } from '@hecang/domain/holding/holding.schema';
import { larger } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { daysAgo, type Demo, type DemoStep } from '../demo-step';
import { FEATURED_FUNDS } from '../featured-funds';

const { hybrid, equity } = FEATURED_FUNDS;

async function setTarget({ seasoned }: Demo): Promise<void> {
  const { holdingReturn } = await seasoned.get<Holding>(`/holdings/${hybrid.code}`);
  const threshold = larger(holdingReturn ?? 0, 0)
    .plus('0.1')
    .toFixed(2);
  await seasoned.put(`/alerts/${hybrid.code}`, { alerts: [{ kind: 'targetReturn', threshold }] });
}

async function watchForDips({ seasoned }: Demo): Promise<void> {
  const { nav } = await seasoned.get<Fund>(`/funds/${equity.code}`);
  const alerts = [
    {
      kind: 'navBelow',
      threshold: Big(nav ?? 1)
        .times('0.93')
        .toFixed(2),
    },
    { kind: 'dayFall', threshold: '0.02' },
  ];
  await seasoned.put(`/alerts/${equity.code}`, { alerts });
}

export const alertSteps: DemoStep[] = [daysAgo(26, setTarget), daysAgo(26, watchForDips)];
