import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { Investor } from '../sandbox/investor';
import type { Sandbox } from '../sandbox/sandbox';
import type { DemoSize } from '../server/dev-state.queries';
import type { TEST_LOGINS } from '../test-logins';

export const STORY_DAYS = 370;

/** What a step works with. Each test login is here by its name, signed in. */
export interface Demo extends Record<keyof typeof TEST_LOGINS, Investor> {
  sandbox: Sandbox;
  size: DemoSize;
  /** One more person with an open account, such as the author of a post. */
  newInvestor: (riskLevel?: RiskLevel) => Promise<Investor>;
}

export interface DemoStep {
  daysAgo: number;
  take: (demo: Demo) => Promise<unknown>;
}

/** Happens before the cut-off, on the last trading day at least this long before the demo starts. */
export const daysAgo = (days: number, take: DemoStep['take']): DemoStep => ({
  daysAgo: days,
  take,
});

/** For content that must exist before anybody acts. The market's whole history already does. */
export const atFirst = (take: DemoStep['take']): DemoStep => daysAgo(STORY_DAYS, take);

/** Happens at the very time at which the demo starts. */
export const atLast = (take: DemoStep['take']): DemoStep => daysAgo(0, take);
