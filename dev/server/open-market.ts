import { DemoFeed } from '../demo/demo-feed';
import { FEATURED_FUNDS } from '../demo/featured-funds';
import { ReplayFeed } from '../replay/replay-feed';
import { createSandbox, type Sandbox, type SandboxOptions } from '../sandbox/sandbox';
import type { MarketDescription } from './dev-state.queries';
import type { MarketFeed } from './market-feed';

/** An initialised sandbox, with the feed that publishes its market. */
export async function openMarket(
  market: MarketDescription,
  options: SandboxOptions,
): Promise<{ sandbox: Sandbox; feed: MarketFeed }> {
  const cashFund = market.kind === 'demo' && { CASH_FUND_CODE: FEATURED_FUNDS.cash.code };
  const sandbox = await createSandbox({ ...options, env: { ...options.env, ...cashFund } });
  await sandbox.app.init();
  const feed =
    market.kind === 'demo'
      ? new DemoFeed(sandbox, market.size, market.origin)
      : new ReplayFeed(sandbox, market.folder);
  return { sandbox, feed };
}
