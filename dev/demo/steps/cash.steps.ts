import type { Investor } from '../../sandbox/investor';
import { atFirst, atLast, daysAgo, type DemoStep } from '../demo-step';

const PAYDAYS = [335, 305, 274, 244, 213, 183, 152, 121, 91, 60, 30];

const topUp = (investor: Investor, amount: string): Promise<unknown> =>
  investor.trade('/cash/top-up', { amount });

const withdrawal = (days: number, amount: string, speed: string): DemoStep =>
  daysAgo(days, ({ seasoned }) => seasoned.trade('/cash/withdraw', { amount, speed }));

export const cashSteps: DemoStep[] = [
  atFirst(({ seasoned }) => topUp(seasoned, '120000')),
  ...PAYDAYS.map((days) => daysAgo(days, ({ seasoned }) => topUp(seasoned, '6000'))),
  withdrawal(250, '3000', 'instant'),
  withdrawal(102, '18000', 'normal'),
  withdrawal(4, '1200', 'instant'),
  // Last, so that no income is added to the round balance.
  atLast(({ saver }) => topUp(saver, '20000')),
];
