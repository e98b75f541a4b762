import type { Page } from '@hecang/domain/api/page.schema';
import { addMonths, dateOf } from '@hecang/domain/calendar/business-date';
import type { Plan } from '@hecang/domain/plan/plan.schema';
import { daysAgo, type Demo, type DemoStep } from '../demo-step';
import { FEATURED_FUNDS } from '../featured-funds';

const { index, dividend } = FEATURED_FUNDS;

const WEEKLY = { fundCode: index.code, amount: '500', frequency: 'weekly', day: 2, source: 'cash' };
const MONTHLY = {
  fundCode: dividend.code,
  amount: '1000',
  frequency: 'monthly',
  day: 10,
  source: 'bank',
};

async function planFor({ seasoned }: Demo, { fundCode }: { fundCode: string }): Promise<Plan> {
  const { items } = await seasoned.get<Page<Plan>>('/plans');
  return items.find((plan) => plan.fundCode === fundCode) as Plan;
}

export const planSteps: DemoStep[] = [
  daysAgo(368, ({ seasoned }) => seasoned.trade('/plans', MONTHLY)),
  daysAgo(365, ({ seasoned }) => seasoned.trade('/plans', WEEKLY)),
  daysAgo(42, async (demo) => {
    const { id, nextRun } = await planFor(demo, WEEKLY);
    return demo.seasoned.post(`/plans/${id}/skip`, { date: nextRun });
  }),
  daysAgo(15, async (demo) => {
    const { id } = await planFor(demo, MONTHLY);
    const value = addMonths(dateOf(demo.sandbox.clock.now()), 2);
    return demo.seasoned.post(`/plans/${id}/pause`, { resumeRule: { type: 'date', value } });
  }),
];
